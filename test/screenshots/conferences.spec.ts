import { touchTargets } from '@eixo/design-tokens';
import type { Page } from '@playwright/test';

import { adminFirestore } from '../../dev/admin';
import { buildInvoiceKey, buildRecord } from '../../dev/seed/recordBuilders';
import { writeRecords } from '../../dev/seed/writeRecords';
import { scanBarcode, setOnline } from '../e2e/support/standIns';
import { TestCompany } from '../support/testCompany';
import { captureScreens } from './captureScreens';

const GLOVED = { minimumTargetSize: touchTargets.gloved };

async function addLoad(companyId: string, number: number, invoiceCount: number) {
  const invoiceKeys = Array.from({ length: invoiceCount }, (_, index) =>
    buildInvoiceKey(number * 10 + index),
  );
  const load = buildRecord('loads', companyId, { number, status: 'awaitingCheck', invoiceKeys });
  await writeRecords({ loads: [load] });
  return load;
}

function waitForMessages(page: Page): Promise<void> {
  return page.waitForTimeout(4_200);
}

captureScreens(
  'dock check',
  'checker',
  async ({ app, demo, texts, capture }) => {
    const { page } = app;
    const { conferences, common } = texts;
    const load = await addLoad(demo.users.checker.companyId, 1042, 2);
    await capture('conference-list', '/conference');
    await app.press(conferences.list.scan);
    await scanBarcode(page, '7891234567895');
    await capture('conference-find-load');
    await app.press(common.actions.close);

    await capture('check-start', `/conference/${load.id}?stage=loading`);
    await setOnline(page, false);
    for (const key of [...load.invoiceKeys, demo.examples.loads.ready.invoiceKeys[0]])
      await scanBarcode(page, key);
    await capture('check-flagged');
    await app.press(conferences.scanner.typeKey);
    await app.fill(conferences.scanner.keyLabel, load.invoiceKeys[0].slice(1));
    await app.press(conferences.scanner.addKey);
    await capture('check-type-key');
    await app.press(common.actions.done);

    await app.press(/ 0\/10$/);
    await app.press(conferences.photos.take);
    await app.expectText(/ 1\/10$/);
    await app.press(conferences.photos.take);
    await app.expectText(/ 2\/10$/);
    await capture('check-camera');
    await app.press(common.actions.done);
    await capture('check-photos');
    await app.press(/^(Ph|F)oto 1/);
    await capture('photo-viewer');
    await app.press(common.actions.close);
    await app.press(common.actions.done);
    await app.fill(conferences.volumes.counted, '9');
    await page.keyboard.press('Enter');
    await capture('check');
    await app.press(conferences.check.saveDiscrepancy);
    await capture('check-discrepancy');
    await app.press(conferences.check.confirmDiscrepancy);
    await waitForMessages(page);
    await capture('check-detail');
    await capture('outbox-pending', '/outbox');

    await adminFirestore.doc(`loads/${load.id}`).delete();
    await setOnline(page, true);
    await app.expectText(conferences.syncStates.refused);
    await capture('outbox-refused');
    await app.press(common.actions.back);
    await app.press(common.actions.back);
    await app.press(conferences.list.filters.recent, 'tab');
    await capture('conference-recent');

    const largeLoad = await addLoad(demo.users.checker.companyId, 1043, 40);
    await app.open(`/conference/${largeLoad.id}`);
    await scanBarcode(page, largeLoad.invoiceKeys[7]);
    await waitForMessages(page);
    await capture('check-many-invoices');
    await app.press(conferences.invoices.seeAll.replace('{{total}}', '40'));
    await capture('check-all-invoices');
    await app.press(common.actions.close);
    await app.press(conferences.check.note);
    await capture('check-note');
    await app.press(common.actions.done);
    await app.fill(conferences.volumes.counted, '12500');
    await page.keyboard.press('Enter');
    await capture('check-large-count');
    await app.fill(conferences.volumes.counted, '10');
    await app.press(conferences.check.saveOk);
    await capture('check-unscanned');
    await app.press(conferences.check.keepScanning);
    await app.press(common.actions.back);
    await app.press(new RegExp(`^${conferences.list.filters.delivery}`), 'tab');
    await capture('conference-in-transit');
    await page.evaluate(() => window.standIns.setCameraPermission('blocked'));
    await capture(
      'check-delivery-camera-blocked',
      `/conference/${demo.examples.loads.inTransit.id}?stage=delivery`,
    );
  },
  GLOVED,
);

captureScreens('checks on a load', 'manager', async ({ app, demo, capture }) => {
  await app.open(`/loads/${demo.examples.loads.discrepancy.id}`);
  await app.findText(demo.examples.discrepantCheck.note).scrollIntoViewIfNeeded();
  await capture('load-checks');
});

captureScreens(
  'saved check',
  'manager',
  async ({ demo, capture }) => {
    await capture('check-detail-synced', `/checks/${demo.examples.discrepantCheck.id}`);
    await capture('check-unavailable', `/conference/${demo.examples.loads.draft.id}`);
  },
  GLOVED,
);

captureScreens(
  'dock check empty',
  'signedOut',
  async ({ app, capture }) => {
    await app.signIn(await (await TestCompany.create()).addUser('checker'));
    await capture('conference-list-empty', '/conference');
    await capture('outbox-empty', '/outbox');
  },
  GLOVED,
);
