import { TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

const LONG_NAME = 'Cooperativa Agroindustrial dos Produtores de Grãos do Alto Paranaíba e Triângulo Mineiro';

captureScreens('customers', 'manager', async ({ app, demo, texts, capture }) => {
  await capture('customer-list', '/customers');
  await capture('customer-detail', `/customers/${demo.examples.customer.id}`);
  await app.findText(texts.customers.detail.recentLoads).scrollIntoViewIfNeeded();
  await capture('customer-detail-end');
  await app.press(texts.common.actions.more);
  await app.press(texts.common.actions.delete);
  await capture('customer-delete');
  await app.press(texts.common.actions.close);
  await capture('customer-form', '/customers/new');
  await app.press(texts.common.address.city);
  await app.fill(texts.common.actions.search, 'sao jose');
  await capture('city-picker');
});

captureScreens(
  'customers with long names',
  'signedOut',
  async ({ app, texts: { common, team }, capture }) => {
    const company = await TestCompany.create({ name: LONG_NAME });
    const email = 'maria.aparecida.albuquerque@transportesserraazul.com.br';
    const personName = 'Maria Aparecida dos Santos Albuquerque de Vasconcelos';
    const manager = await company.addUser('manager', {
      name: personName,
      email: `${company.id.slice(0, 4)}.${email}`,
    });
    const driver = await company.add('drivers', {
      name: personName,
      phone: '(19) 99555-0101',
      archived: true,
    });
    await app.signIn(manager);
    await capture('customer-list-empty', '/customers');

    const customer = await company.add('customers', { name: LONG_NAME, email, phone: '(34) 5555-0101' });
    await company.add('financeEntries', { customerId: customer.id, amountCents: 98_765_432_100 });
    await app.expectText(LONG_NAME);
    await capture('large-customer-list');
    await capture('large-customer', `/customers/${customer.id}`);
    await app.findText(common.contact.write).scrollIntoViewIfNeeded();
    await capture('large-customer-contact');
    await capture('large-settings', '/settings');
    await capture('large-user', `/company/users/${manager.id}`);
    await capture('large-driver', `/drivers/${driver.id}`);
    await app.press(common.actions.more);
    await capture('driver-actions');
    await app.press(new RegExp(`${team.anonymization.action}$`));
    await capture('driver-anonymize');
  },
);
