import { screen } from 'expo-router/testing-library';
import { strFromU8, unzipSync } from 'fflate';

import { COMPLETE_SETTINGS, RECIPIENT, SENDER } from '../fixtures/fiscalSubjects';
import { callFunctionAs } from '../support/callFunctionAs';
import {
  addIssuableLoad,
  addManifestableTrip,
  buildIssueRequest,
  CANCELLATION_REASON,
  setFiscalReply,
} from '../support/fiscalScenario';
import { fillField, openRoute, pressButton, renderApp } from '../support/renderApp';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';

async function issueDocument(company: TestCompany, kind, subject) {
  return (await callFunctionAs(company.manager, 'issueTaxDocument', buildIssueRequest(kind, subject)))
    .document;
}

test('acceptance 3: a load with a 43-digit key is blocked with a key-length error', async () => {
  const company = await TestCompany.create();
  const load = await addIssuableLoad(company, { invoiceKeys: [buildInvoiceKey(1).slice(0, 43)] });
  await renderApp(company.manager, `/loads/${load.id}`);

  await pressButton('Issue CT-e');

  expect(await screen.findByText('Invoice key 1 has 43 digits. It must have exactly 44.')).toBeOnTheScreen();
  expect(await company.list('taxDocuments')).toEqual([]);
});

test('acceptance 4: a rejection shows the rejected status with its reason', async () => {
  const company = await TestCompany.create();
  const load = await addIssuableLoad(company);
  await setFiscalReply(company, 'reject');
  await renderApp(company.manager, `/loads/${load.id}`);

  await pressButton('Issue CT-e');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(screen.getByText('invalid taxId')).toBeOnTheScreen();
  expect(await company.list('taxDocuments')).toMatchObject([{ status: 'rejected', reason: 'invalid taxId' }]);
});

test('issuing offline asks for a connection, and a lost reply is recovered with Retry', async () => {
  const company = await TestCompany.create();
  const load = await addIssuableLoad(company);
  await setFiscalReply(company, 'loseReply');
  const { connectivity } = await renderApp(company.manager, `/loads/${load.id}`);
  await screen.findByRole('button', { name: 'Issue CT-e' });
  connectivity.setOnline(false);
  await pressButton('Issue CT-e');
  await screen.findByText('Connect to continue.');
  connectivity.setOnline(true);
  await pressButton('Retry');
  await screen.findByText('Pending');

  await pressButton('Retry');

  expect(await screen.findByText('Authorized')).toBeOnTheScreen();
});

test('a cancelled document prints with its mark', async () => {
  const company = await TestCompany.create();
  const { id } = await issueDocument(company, 'transport', await addIssuableLoad(company));
  const { documents } = await renderApp(company.manager, `/tax-documents/${id}`);
  await screen.findByText('R$ 3,070.00');
  await pressButton('More actions');
  await pressButton('Cancel CT-e');
  await fillField('Reason for cancelling', CANCELLATION_REASON);
  await pressButton('Cancel CT-e');
  await screen.findByText('CT-e 1 cancelled');

  await pressButton('Share DACTE');

  expect(await waitUntil(() => documents.sharedFiles[0])).toMatchObject({
    fileName: 'DACTE-1.pdf',
    content: expect.stringContaining('DOCUMENTO CANCELADO'),
  });
});

test('the XML is shared unchanged, singly and in the month’s zip', async () => {
  const company = await TestCompany.create();
  const { id, accessKey } = await issueDocument(company, 'transport', await addIssuableLoad(company));
  const { xml } = await company.read('taxDocumentContents', id);
  const { documents } = await renderApp(company.manager, `/tax-documents/${id}`);

  await pressButton('Share XML');
  const file = await waitUntil(() => documents.sharedFiles[0]);
  openRoute('/tax-documents');
  await pressButton('Export a month');
  await pressButton(/1 document/);
  const archive = await waitUntil(() => documents.sharedFiles[1]);

  expect(file).toMatchObject({ fileName: `${accessKey}-cte.xml`, content: xml });
  expect(Object.entries(unzipSync(archive.content)).map(([path, bytes]) => [path, strFromU8(bytes)])).toEqual(
    [[`cte/${accessKey}-cte.xml`, xml]],
  );
});

test('the month’s zip holds the event XML of a cancelled CT-e and of a closed MDF-e', async () => {
  const company = await TestCompany.create();
  const transport = await issueDocument(company, 'transport', await addIssuableLoad(company));
  const manifest = await issueDocument(company, 'manifest', (await addManifestableTrip(company)).trip);
  await callFunctionAs(company.manager, 'cancelTaxDocument', {
    documentId: transport.id,
    reason: CANCELLATION_REASON,
  });
  await callFunctionAs(company.manager, 'closeManifest', { documentId: manifest.id });
  const { documents } = await renderApp(company.manager, '/tax-documents');

  await pressButton('Export a month');
  await pressButton(/2 documents/);

  const files = unzipSync((await waitUntil(() => documents.sharedFiles[0])).content);
  expect(Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]))).toEqual({
    [`cte-cancelados/${transport.accessKey}-cte.xml`]: expect.stringContaining('<cteProc'),
    [`cte-cancelados/${transport.accessKey}-cte-cancelamento.xml`]: expect.stringContaining('<procEventoCTe'),
    [`mdfe/${manifest.accessKey}-mdfe.xml`]: expect.stringContaining('<mdfeProc'),
    [`mdfe/${manifest.accessKey}-mdfe-encerramento.xml`]: expect.stringContaining('<procEventoMDFe'),
  });
});

test('a postcode that the MDF-e lacks is entered from its link, although the CT-e is authorized', async () => {
  const company = await TestCompany.create();
  const { trip, load } = await addManifestableTrip(company);
  const sender = { ...SENDER, address: { ...SENDER.address, postalCode: '' } };
  await company.add('loads', { ...load, sender, recipient: RECIPIENT });
  await issueDocument(company, 'transport', load);
  await company.add('fiscalSettings', { ...COMPLETE_SETTINGS, id: company.id, environment: 'production' });
  await setFiscalReply(company, 'checkFields');
  await renderApp(company.manager, `/trips/${trip.id}`);
  await pressButton('Issue MDF-e');
  await pressButton(/Sender’s postcode/);

  await fillField('Sender’s postcode', '13010-000');
  await fillField('NCM of the main product', '9403.30.00');
  await pressButton('Save load');

  await screen.findByText('Load saved');
  expect(await company.read('loads', load.id)).toMatchObject({
    productCode: '94033000',
    sender: { address: { postalCode: '13010000' } },
  });
});

test('a dispatcher issues and prints the manifest, and is not offered the CT-e', async () => {
  const company = await TestCompany.create();
  const { trip, load } = await addManifestableTrip(company);
  const { documents } = await renderApp(await company.addUser('dispatcher'), `/trips/${trip.id}`);

  await pressButton('Issue MDF-e');
  await pressButton('Share DAMDFE');
  const file = await waitUntil(() => documents.sharedFiles[0]);
  openRoute(`/loads/${load.id}`);

  expect(file).toMatchObject({ fileName: 'DAMDFE-1.pdf', content: expect.stringContaining('RKT4B27') });
  expect(await screen.findByText('A manager issues it.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Issue CT-e' })).toBeNull();
});
