import { randomUUID } from 'node:crypto';

import { screen, waitFor, within } from 'expo-router/testing-library';

import { callFunctionAs } from '../support/callFunctionAs';
import { fillField, openRoute, pressButton, renderApp } from '../support/renderApp';
import { TEST_PASSWORD, TestCompany } from '../support/testCompany';

function listTabNames() {
  return within(screen.getByTestId('tab-bar'))
    .getAllByRole('tab')
    .map(({ props }) => props.accessibilityLabel);
}

test('acceptance 11: a checker who signs in sees only the Home and Conference tabs', async () => {
  const checker = await (await TestCompany.create()).addUser('checker');
  await renderApp(null);
  await fillField('E-mail', checker.email);
  await fillField('Password', TEST_PASSWORD);

  await pressButton('Sign in');

  await screen.findByTestId('tab-bar');
  expect(listTabNames()).toEqual(['Home', 'Conference']);
});

test("a checker's deep links to other roles' screens lead to Home", async () => {
  const company = await TestCompany.create();
  await renderApp(await company.addUser('checker'));

  for (const href of [
    '/finance',
    '/trips',
    '/customers/new',
    '/company/rates',
    `/company/users/${company.manager.id}`,
  ]) {
    openRoute(href);
    await waitFor(() => expect(screen).toHavePathname('/'));
  }
});

test('a role change replaces the tabs of an open phone', async () => {
  const company = await TestCompany.create();
  const user = await company.addUser('dispatcher');
  await renderApp(user, '/trips');

  await callFunctionAs(company.manager, 'updateMember', { userId: user.id, changes: { role: 'fleet' } });

  await waitFor(() => expect(listTabNames()).toEqual(['Home', 'Fleet']));
});

test("saving company details keeps a colleague's change to another field", async () => {
  const company = await TestCompany.create();
  await renderApp(company.manager, '/company/details');
  await fillField('Pix key', '11.222.333/0001-81');
  await pressButton('Require a CIOT on every trip', 'switch');
  await company.add('companies', { id: company.id, city: 'Santos, SP' });

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await company.read('companies', company.id)).toMatchObject({
    city: 'Santos, SP',
    requireCiot: true,
    pixKey: { kind: 'cnpj', value: '11222333000181' },
  });
});

test('a manager sees a deletion request and confirms it', async () => {
  const company = await TestCompany.create();
  const checker = await company.addUser('checker', { name: 'Carlos Nunes' });
  await callFunctionAs(checker, 'requestDeletion', {});
  await renderApp(company.manager, '/company/users');

  await pressButton(/Waiting for your confirmation/);
  await pressButton('Confirm deletion');
  await pressButton('Erase for good');

  await screen.findByText('Personal data erased');
  expect(await company.read('users', checker.id)).toMatchObject({ name: '', email: '', active: false });
});

test('a new user creates an account and a company, and reaches the tabs', async () => {
  await renderApp(null);
  await pressButton('Create an account');
  await screen.findByText('Create your account');
  await fillField('E-mail', `${randomUUID()}@eixo.test`);
  await fillField('Password', 'a-long-password');
  await pressButton('Create account');

  await fillField('Your name', 'Marina Alves');
  await fillField('Company name', 'Serra Azul Cargas');
  await fillField('Tax ID (CNPJ)', '11.222.333/0001-81');
  await pressButton('Create company');

  expect(await screen.findByRole('tab', { name: 'Finance' })).toBeOnTheScreen();
});

test('a wrong password shows the reason and keeps the form filled', async () => {
  const { manager } = await TestCompany.create();
  await renderApp(null);
  await fillField('E-mail', manager.email);
  await fillField('Password', 'wrong-password');
  await pressButton('Sign in');

  expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(manager.email);
});
