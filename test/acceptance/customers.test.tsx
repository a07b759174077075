import { screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { fillField, pressButton, renderApp } from '../support/renderApp';
import { TestCompany } from '../support/testCompany';

async function fillCustomerForm() {
  await fillField('Name', 'Grãos do Vale');
  await fillField('Tax ID', '12.345.678/0001-95');
  await fillField('City', 'Uberaba, MG');
}

test('a save that fails offline keeps the form, and succeeds after a reconnect', async () => {
  const company = await TestCompany.create();
  const { connectivity } = await renderApp(company.manager, '/customers/new');
  await fillCustomerForm();
  connectivity.setOnline(false);
  await pressButton('Save customer');
  await screen.findByText('Connect to continue.');

  connectivity.setOnline(true);
  await pressButton('Retry');

  await screen.findByText('Open balance');
  expect(await company.list('customers')).toMatchObject([{ name: 'Grãos do Vale', taxId: '12345678000195' }]);
});

test('a name of 201 characters is refused beside its field, until it is shortened to 200', async () => {
  const company = await TestCompany.create();
  await renderApp(company.manager, '/customers/new');
  await fillCustomerForm();
  await fillField('Name', 'a'.repeat(201));
  await pressButton('Save customer');
  await screen.findByText('Use at most 200 characters.');
  await screen.findByText('Check the marked fields.');

  await fillField('Name', 'a'.repeat(200));

  await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));
  expect(screen.queryByText('Check the marked fields.')).toBeNull();
});

test("a driver's phone number opens the dialer", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const company = await TestCompany.create();
  const driver = await company.add('drivers', { phone: '(19) 99555-0101' });
  await renderApp(company.manager, `/drivers/${driver.id}`);

  await pressButton(/99555-0101/);

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('tel:19995550101'));
});

test('a stored tax id is shown with its punctuation', async () => {
  const company = await TestCompany.create();
  const customer = await company.add('customers', { taxId: '12345678000195' });

  await renderApp(company.manager, `/customers/${customer.id}/edit`);

  expect(await screen.findByLabelText('Tax ID')).toHaveDisplayValue('12.345.678/0001-95');
});

test('leaving a changed form asks first', async () => {
  const company = await TestCompany.create();
  await renderApp(company.manager, '/customers/new');
  await fillCustomerForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('deleting a customer with a load offers archiving', async () => {
  const company = await TestCompany.create();
  const customer = await company.add('customers');
  await company.add('loads', { customerId: customer.id });
  await renderApp(company.manager, `/customers/${customer.id}`);
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete Móveis Aurora?');
  await pressButton('Delete');

  await screen.findByText('Móveis Aurora is in use');
  await pressButton('Archive');

  await screen.findByText('Móveis Aurora archived');
  expect(await company.read('customers', customer.id)).toMatchObject({ archived: true });
});
