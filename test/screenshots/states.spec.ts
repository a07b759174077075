import type { Page } from '@playwright/test';

import { adminFirestore } from '../../dev/admin';
import { DEMO_PASSWORD } from '../../dev/seed/seedDemoCompany';
import { scanBarcode, setDatabaseFault, setOnline } from '../e2e/support/standIns';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

const TOKEN_URL = /securetoken\.googleapis\.com/;
const TRANSACTION_READ_URL = /documents:batchGet/;
const REQUEST_TIMEOUT_MS = 15_000;

/** Leaves requests to `url` unanswered, and returns the function that lets them through. */
async function holdRequests(page: Page, url: RegExp): Promise<() => void> {
  let releaseRequests: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

captureScreens('states of the first sync', 'signedOut', async ({ app, texts: { common }, captureNow }) => {
  const { page } = app;
  const company = await TestCompany.create();
  await page.clock.install();
  const releaseRequests = await holdRequests(page, TOKEN_URL);
  await app.submitSignIn(company.manager);
  await app.expectText(common.states.firstSyncTitle);
  await captureNow('state-first-sync');

  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await app.expectText(common.errors.timeout);
  await captureNow('state-first-sync-timeout');

  await setOnline(page, false);
  await app.expectText(common.errors.offline);
  await captureNow('state-first-sync-offline');

  releaseRequests();
  await setOnline(page, true);
  await page.getByTestId('tab-bar').waitFor();
});

captureScreens('states of the history', 'signedOut', async ({ app, demo, texts, captureNow }) => {
  await app.submitSignIn(demo.users.manager, DEMO_PASSWORD);
  await app.expectText(`${texts.common.states.loadingHistory} · `);
  await captureNow('state-loading-history');
});

captureScreens('states of a list', 'signedOut', async ({ app, texts: { common }, capture, captureNow }) => {
  const { page } = app;
  const company = await TestCompany.create();
  const customer = await company.add('customers');
  await page.clock.install();
  await app.signIn(company.manager);
  await capture('state-empty', '/drivers');

  await setDatabaseFault(page, 'hang');
  await app.open('/customers');
  await page.getByRole('progressbar').last().waitFor();
  await captureNow('state-loading');
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await app.expectText(common.states.slowTitle);
  await capture('state-slow');
  await app.press(common.actions.back);

  await setDatabaseFault(page, 'fail');
  await app.open('/customers');
  await app.expectText(common.states.errorTitle);
  await capture('state-error');
  await setDatabaseFault(page, null);
  await app.press(common.actions.retry);
  await app.expectText(customer.name);

  await setOnline(page, false);
  await capture('state-offline');
  await page.route(TOKEN_URL, (route) => route.abort());
  await setOnline(page, true);
  await app.expectText(common.states.syncFailed);
  await capture('state-server-unreachable');

  await app.press(common.actions.search);
  await app.fill(common.actions.search, 'xyz');
  await capture('state-no-results');
  await capture('state-record-not-found', '/customers/missing');
  await capture('state-route-not-found', '/missing');
});

captureScreens('states of a form', 'signedOut', async ({ app, texts: { common, customers }, capture }) => {
  const { page } = app;
  await page.clock.install();
  await app.signIn((await TestCompany.create()).manager);
  await app.open('/customers/new');
  await app.fill(customers.fields.taxId, '123');
  await app.press(customers.save);
  await capture('state-invalid-fields');

  await app.fill(customers.fields.name, 'Grãos do Vale');
  await app.fill(customers.fields.city, 'Uberaba, MG');
  await app.fill(customers.fields.taxId, '12.345.678/0001-00');
  await app.press(customers.save);
  await capture('state-wrong-check-digits');
  await app.press(common.taxIdWarning.cancel);
  await app.fill(customers.fields.taxId, '12.345.678/0001-95');
  await app.press(common.actions.back);
  await capture('state-discard');
  await app.press(common.discard.cancel);

  await setOnline(page, false);
  await app.press(customers.save);
  await capture('state-connect-to-continue');
  await setOnline(page, true);

  await page.route(TRANSACTION_READ_URL, (route) =>
    route.fulfill({ status: 403, json: { error: { status: 'PERMISSION_DENIED', message: 'Denied.' } } }),
  );
  await app.press(customers.save);
  await app.expectText(common.errors.permissionDenied);
  await capture('state-save-refused');
  await page.unroute(TRANSACTION_READ_URL);

  const releaseRequests = await holdRequests(page, TRANSACTION_READ_URL);
  await app.press(customers.save);
  await capture('state-saving');
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await app.expectText(common.errors.timeout);
  await capture('state-save-timeout');

  releaseRequests();
  await app.press(common.actions.retry);
  await app.expectText(customers.saved);
  await capture('state-saved');
});

captureScreens('states of an unsent check', 'signedOut', async ({ app, texts, capture }) => {
  const { page } = app;
  const company = await TestCompany.create();
  const invoiceKey = buildInvoiceKey(1);
  const load = await company.add('loads', { status: 'awaitingCheck', invoiceKeys: [invoiceKey] });
  await app.signIn(await company.addUser('checker'));
  await page.evaluate(() => window.standIns.setCameraPermission('blocked'));
  await capture('state-camera-denied', `/conference/${load.id}?stage=loading`);

  await page.evaluate(() => window.standIns.setCameraPermission('granted'));
  await setOnline(page, false);
  await scanBarcode(page, invoiceKey);
  await app.fill(texts.conferences.volumes.counted, '9');
  await app.press(texts.conferences.check.saveDiscrepancy);
  await app.press(texts.conferences.check.confirmDiscrepancy);
  await app.expectText(texts.conferences.syncStates.pending);
  await capture('state-not-synced');
  await capture('state-not-synced-home', '/');
  await app.open('/settings');
  await app.press(new RegExp(`${texts.common.actions.signOut}$`));
  await capture('state-not-synced-sign-out');
});

captureScreens('states of a render error', 'signedOut', async ({ app, texts: { common }, capture }) => {
  const company = await TestCompany.create();
  const customer = await company.add('customers');
  // React cannot render an object as text.
  await adminFirestore.doc(`customers/${customer.id}`).update({ email: {} });
  await app.signIn(company.manager);
  await app.open(`/customers/${customer.id}`);
  await app.expectText(common.states.crashTitle);
  await capture('state-render-error');
  app.consoleErrors.length = 0;

  await app.press(common.actions.goHome);
  await app.page.getByTestId('tab-bar').waitFor();
});
