import { COMPLETE_SETTINGS, RECIPIENT, SENDER } from '../fixtures/fiscalSubjects';
import { callFunctionAs } from '../support/callFunctionAs';
import {
  addIssuableLoad,
  addManifestableTrip,
  buildIssueRequest,
  setFiscalReply,
} from '../support/fiscalScenario';
import { TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

captureScreens('tax documents', 'manager', async ({ app, demo, texts, capture }) => {
  const { inTransit, rejected } = demo.examples.loads;
  await capture('tax-document-list', '/tax-documents');
  await app.press(texts.fiscal.archive.action);
  await app.expectText(/^\d+ document/);
  await capture('tax-document-archive');
  await app.press(texts.common.actions.close);
  await capture('tax-document-rejected', `/tax-documents/${rejected.taxDocument.id}`);
  await app.open(`/tax-documents/${inTransit.taxDocument.id}`);
  await app.expectText(/^R\$/);
  await capture('tax-document-detail');
  await app.press(texts.common.actions.more);
  await app.press(texts.fiscal.transport.cancel);
  await capture('tax-document-cancel');
});

captureScreens('tax document sections', 'signedOut', async ({ app, texts, capture }) => {
  const { fiscal } = texts;
  const company = await TestCompany.create();
  const incompleteLoad = await addIssuableLoad(company, {
    cargoValueCents: null,
    invoiceKeys: ['1'.repeat(43)],
  });
  const { trip, load } = await addManifestableTrip(company);
  await app.signIn(company.manager);

  async function captureSection(name: string, lastText: string): Promise<void> {
    await app.findText(lastText).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(name);
  }

  await capture('tax-document-list-empty', '/tax-documents');
  await app.open(`/loads/${incompleteLoad.id}`);
  await app.press(fiscal.transport.issue);
  await captureSection('tax-document-section-blocked', fiscal.errors.cargoValueMissing);

  await setFiscalReply(company, 'loseReply');
  await app.open(`/loads/${load.id}`);
  await app.press(fiscal.transport.issue);
  await captureSection('tax-document-section-pending', fiscal.notices.waiting);
  await setFiscalReply(company, 'authorize');
  await app.press(texts.common.actions.retry);
  await captureSection('tax-document-section-authorized', fiscal.transport.print);

  await app.open(`/trips/${trip.id}`);
  await app.press(fiscal.manifest.issue);
  await captureSection('manifest-section', fiscal.manifest.print);
  await app.press(fiscal.closing.action);
  await capture('manifest-close');
});

captureScreens('missing fiscal data', 'signedOut', async ({ app, texts, capture }) => {
  const { fiscal, sefaz } = texts;
  const company = await TestCompany.create();
  const incompleteLoad = await addIssuableLoad(company);
  const { trip, load } = await addManifestableTrip(company);
  const sender = { ...SENDER, address: { ...SENDER.address, postalCode: '' } };
  await company.add('loads', { ...load, sender, recipient: RECIPIENT });
  await callFunctionAs(company.manager, 'issueTaxDocument', buildIssueRequest('transport', load));
  await company.add('fiscalSettings', {
    ...COMPLETE_SETTINGS,
    id: company.id,
    environment: 'production',
    cbsPct: null,
  });
  await setFiscalReply(company, 'checkFields');
  await app.signIn(company.manager);

  async function captureMissingFields(name: string, href: string, issueLabel: string, fieldText: string) {
    await app.open(href);
    await app.press(issueLabel);
    await app.findText(fieldText).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await capture(name);
  }

  await captureMissingFields(
    'tax-document-missing-fields',
    `/loads/${incompleteLoad.id}`,
    fiscal.transport.issue,
    sefaz.missingFields.senderAddress,
  );
  await app.press(new RegExp(sefaz.missingFields.senderAddress));
  await capture('load-form-fiscal');

  await captureMissingFields(
    'manifest-missing-fields',
    `/trips/${trip.id}`,
    fiscal.manifest.issue,
    sefaz.missingFields.productCode,
  );
  await app.press(new RegExp(sefaz.missingFields.productCode));
  await capture('load-form-manifest');

  const cancelledLoad = await company.add('loads', { status: 'cancelled' });
  const document = await company.add('taxDocuments', {
    loadId: cancelledLoad.id,
    status: 'rejected',
    reason: '427: Rejeição: IE do destinatário não vinculada ao CNPJ',
    protocol: null,
    issuedAt: null,
    issuedDate: null,
  });
  await app.open(`/tax-documents/${document.id}`);
  await app.expectText(fiscal.detail.unusedNumber);
  await capture('tax-document-abandoned');
});
