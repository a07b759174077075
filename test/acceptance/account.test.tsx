import { randomUUID } from 'node:crypto';

import { screen } from 'expo-router/testing-library';

import { fillField, pressButton, renderApp } from '../support/renderApp';
import { TestCompany } from '../support/testCompany';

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
