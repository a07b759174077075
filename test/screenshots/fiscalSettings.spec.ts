import { chooseFiles } from '../e2e/support/chooseFiles';
import {
  buildPkcs12File,
  CERTIFICATE_PASSWORD,
  createCompanyIdentity,
  createRootIdentity,
} from '../fixtures/certificates';
import { captureScreens } from './captureScreens';

captureScreens('fiscal set-up', 'emptyCompany', async ({ app, texts: { sefaz, common }, capture }) => {
  await capture('fiscal-setup-empty', '/company/fiscal');

  const root = createRootIdentity();
  const file = buildPkcs12File(createCompanyIdentity(root, { validDayCount: 12 }), root);
  await capture('fiscal-certificate-empty', '/company/fiscal/certificate');
  await chooseFiles(app, sefaz.certificate.file, { 'serra-azul.pfx': file });
  await app.fill(sefaz.certificate.password, CERTIFICATE_PASSWORD);
  await app.press(sefaz.certificate.upload);
  await app.findText(sefaz.certificate.uploaded).waitFor({ timeout: 30_000 });

  await app.open('/company/fiscal/registration');
  await app.fill(sefaz.fields.legalName, 'Serra Azul Cargas Ltda');
  await app.fill(sefaz.fields.stateRegistration, '110.042.490.114');
  await app.fill(sefaz.fields.rntrc, '87654321');
  await app.fill(common.address.street, 'Rodovia Anhanguera');
  await app.fill(common.address.district, 'Boa Vista');
  await app.press(common.address.city);
  await app.fill(common.actions.search, 'campinas sp');
  await app.press('Campinas, SP');
  await capture('fiscal-registration');
  await app.press(common.actions.save);
  await app.findText(sefaz.saved).waitFor({ timeout: 30_000 });
  await app.findText(sefaz.saved).waitFor({ state: 'hidden' });
  await app.press(sefaz.overview.testConnection);
  await app.findText(sefaz.overview.available).waitFor({ timeout: 30_000 });
  await capture('fiscal-setup');

  for (const section of ['certificate', 'insurance', 'numbering', 'contact', 'taxes'])
    await capture(`fiscal-${section}`, `/company/fiscal/${section}`);
  await app.press(common.actions.add);
  await app.findText(sefaz.taxes.removeRate).scrollIntoViewIfNeeded();
  await capture('fiscal-taxes-other-state');
  await app.press(sefaz.taxes.removeRate);

  for (const regime of ['simples', 'simplesRegular'] as const) {
    await app.press(new RegExp(`^${sefaz.fields.taxRegime}`));
    if (regime === 'simples') await capture('fiscal-regimes');
    await app.findText(sefaz.regimeHints[regime]).click();
    await capture(`fiscal-taxes-${regime}`);
  }
});
