import { screen } from 'expo-router/testing-library';

import {
  buildPkcs12File,
  CERTIFICATE_PASSWORD,
  createCompanyIdentity,
  createRootIdentity,
} from '../fixtures/certificates';
import { buildInvoiceXml, OTHER_ROUTE } from '../fixtures/invoiceXml';
import { fillField, pressButton, renderApp } from '../support/renderApp';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';

async function pickInvoices(company: TestCompany, href: string, files: Record<string, string>) {
  const { documents } = await renderApp(company.manager, href);
  documents.filesToPick = Object.entries(files).map(([fileName, text]) => ({
    fileName,
    bytes: Buffer.from(text),
  }));
  await pressButton('Choose XML files');
}

test('invoices of two routes become two loads, although another file is damaged', async () => {
  const company = await TestCompany.create();
  const knownCustomer = await company.add('customers');
  await pickInvoices(company, '/invoices/import', {
    'first.xml': buildInvoiceXml(1),
    'cut.xml': buildInvoiceXml(2).slice(0, 400),
    'second.xml': buildInvoiceXml(3, OTHER_ROUTE),
  });
  await screen.findByText('cut.xml');
  await screen.findByText('Already a customer');

  await pressButton('Create 2 loads');

  await screen.findByText('2 loads created');
  expect((await company.list('loads')).sort((first, second) => first.number - second.number)).toMatchObject([
    { status: 'ready', customerId: knownCustomer.id, weightKg: 36.5, invoiceKeys: [buildInvoiceKey(1)] },
    {
      status: 'draft',
      customerName: 'Distribuidora Triângulo',
      weightKg: null,
      destination: 'Uberlândia, MG',
    },
  ]);
});

test('an existing load takes a new invoice, but not one that another load has', async () => {
  const company = await TestCompany.create();
  const customer = await company.add('customers');
  const load = await company.add('loads', { customerId: customer.id });
  await company.add('loads', { number: 77, invoiceKeys: [buildInvoiceKey(2)] });
  await pickInvoices(company, `/invoices/import?loadId=${load.id}`, {
    'new.xml': buildInvoiceXml(1),
    'taken.xml': buildInvoiceXml(2),
  });
  await screen.findByText('NF-e 2 is already on L-0077.');
  await screen.findByText('6,236.5 kg');

  await pressButton('Add to load');

  await screen.findByText('Invoices added to L-0900');
  expect(await company.read('loads', load.id)).toMatchObject({
    invoiceKeys: [...load.invoiceKeys, buildInvoiceKey(1)],
    volumeCount: 16,
    recipient: { name: 'Lojas Paraná S.A.' },
  });
});

test('a certificate is saved once its password is corrected', async () => {
  const company = await TestCompany.create();
  const root = createRootIdentity();
  const { documents } = await renderApp(company.manager, '/company/fiscal');
  documents.filesToPick = [
    { fileName: 'empresa.pfx', bytes: buildPkcs12File(createCompanyIdentity(root), root) },
  ];
  await screen.findByText('4 steps before you can issue');
  await pressButton(/A1 certificate/);
  await pressButton('Certificate file');
  await screen.findByText('empresa.pfx');
  await fillField('Certificate password', 'wrong');
  await pressButton('Save certificate');
  await screen.findByText('The password does not open this certificate.');

  await fillField('Certificate password', CERTIFICATE_PASSWORD);
  await pressButton('Save certificate');

  expect(await screen.findByText('3 steps before you can issue')).toBeOnTheScreen();
});

test('switching to production asks first', async () => {
  const company = await TestCompany.create();
  await renderApp(company.manager, '/company/fiscal/numbering');
  await fillField('CT-e starts at', '1501');
  await screen.findByText('Next number: 1501');
  await pressButton('Environment: Test environment');
  await pressButton(/^Production/);
  await pressButton('Save');
  await screen.findByText('Switch to production?');

  await pressButton('Switch');

  await screen.findByText('Fiscal set-up saved');
  expect(await company.read('fiscalSettings', company.id)).toMatchObject({
    environment: 'production',
    transportFirstNumber: 1501,
  });
});
