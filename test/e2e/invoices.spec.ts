import { buildInvoiceXml } from '../fixtures/invoiceXml';
import { TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';
import { chooseFiles } from './support/chooseFiles';

test('a Latin-1 invoice becomes a load of a new customer', async ({ app }) => {
  const company = await TestCompany.create();
  const xml = `<?xml version="1.0" encoding="ISO-8859-1"?>${buildInvoiceXml(4821)}`;
  await app.signIn(company.manager);
  await app.open('/invoices/import');

  await chooseFiles(app, 'Choose XML files', { 'nota.xml': Buffer.from(xml, 'latin1') });
  await app.expectText('São José dos Pinhais, PR');
  await app.press('Create load');

  await app.expectText('L-0001');
  expect(await company.list('loads')).toMatchObject([
    { customerName: 'Móveis Aurora Ltda', cargoValueCents: 125_050, weightKg: 36.5, volumeCount: 6 },
  ]);
});
