import { addIssuableLoad, addManifestableTrip, setFiscalReply } from '../support/fiscalScenario';
import { TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

captureScreens('tax documents', 'manager', async ({ app, demo, texts, capture }) => {
  const { inTransit, rejected } = demo.examples.loads;
  await capture('tax-document-list', '/tax-documents');
  await app.press(texts.fiscal.archive.action);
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
