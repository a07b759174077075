import { getRelativeDate, TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

const LONG_NAME = 'Cooperativa Agroindustrial dos Produtores de Grãos do Alto Paranaíba e Triângulo Mineiro';
const LONG_PLACE = 'Vila Bela da Santíssima Trindade, MT';
const LARGE_CENTS = 98_765_432_100;

captureScreens('long names and large amounts', 'signedOut', async ({ app, capture }) => {
  const company = await TestCompany.create({ name: LONG_NAME });
  const customer = await company.add('customers', { name: LONG_NAME, city: LONG_PLACE });
  const freight = {
    customerId: customer.id,
    customerName: LONG_NAME,
    origin: LONG_PLACE,
    destination: LONG_PLACE,
    cargoValueCents: LARGE_CENTS,
  };
  const quote = await company.add('quotes', { ...freight, feesCents: LARGE_CENTS, totalCents: LARGE_CENTS });
  const load = await company.add('loads', { ...freight, description: LONG_NAME });
  const entryFields = { partyName: LONG_NAME, customerId: customer.id, amountCents: LARGE_CENTS };
  const entry = await company.add('financeEntries', {
    ...entryFields,
    status: 'partial',
    paidCents: 12_345_678_900,
    dueDate: getRelativeDate(-120),
  });
  await company.add('financeEntries', entryFields);
  await company.add('financeEntries', { ...entryFields, kind: 'payable' });
  await app.signIn(company.manager);

  await capture('large-home');
  await capture('large-quote-list', '/quotes');
  await capture('large-finance', '/finance');
  await capture('large-quote', `/quotes/${quote.id}`);
  await capture('large-quote-form', `/quotes/${quote.id}/edit`);
  await capture('large-load', `/loads/${load.id}`);
  await capture('large-entry', `/finance/${entry.id}`);
  await capture('large-reports', '/reports');
});
