import type { Load } from '@eixo/domain';
import { screen } from 'expo-router/testing-library';

import { TEST_JPEG_BASE64, type FakeCapture } from '../fakes/device/fakeCapture';
import { callFunctionAs } from '../support/callFunctionAs';
import { fillField, openRoute, pressButton, renderApp } from '../support/renderApp';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';

const KEY = buildInvoiceKey(123);
const OTHER_KEY = buildInvoiceKey(871);

async function createDock(loadFields: Partial<Load> = {}) {
  const company = await TestCompany.create();
  const load = await company.add('loads', { status: 'awaitingCheck', invoiceKeys: [KEY], ...loadFields });
  return { company, load, checker: await company.addUser('checker') };
}

async function scanBarcode(capture: FakeCapture, text: string, frameCount = 1) {
  await waitUntil(capture.isScanning);
  for (let frame = 0; frame < frameCount; frame++) capture.scanBarcode(text);
}

test('acceptance 6: 9 of 10 volumes counted offline save as an unsynced discrepancy, and sync on reconnect', async () => {
  const { company, load, checker } = await createDock();
  const { connectivity } = await renderApp(checker, '/conference');
  connectivity.setOnline(false);
  await pressButton(/L-0900/);
  await screen.findByText('Offline. Your check will sync later.');
  await fillField('Volumes counted', '9');
  await pressButton('Save discrepancy');
  await pressButton('Confirm discrepancy');

  await screen.findByText('The check found a discrepancy');
  expect(screen.getByText('Not synced')).toBeOnTheScreen();
  expect(await company.list('conferences')).toEqual([]);

  connectivity.setOnline(true);

  await screen.findByText('Synced');
  expect(await company.list('conferences')).toMatchObject([
    { result: 'discrepancy', volumesCounted: 9, note: 'Counted 9 of 10 volumes. 1 invoice was not scanned.' },
  ]);
  expect(await company.read('loads', load.id)).toMatchObject({ status: 'discrepancy' });
});

test('acceptance 7: a scanned key that is not on the load is flagged, and the result cannot be OK', async () => {
  const { company, load, checker } = await createDock();
  await company.add('loads', { number: 1047, customerName: 'Grãos do Vale', invoiceKeys: [OTHER_KEY] });
  const { capture } = await renderApp(checker, `/conference/${load.id}`);
  await fillField('Volumes counted', '10');

  await scanBarcode(capture, OTHER_KEY);

  await screen.findByText('Invoice 871 is not in this load');
  await screen.findByText('It belongs to L-1047 · Grãos do Vale');
  await pressButton('OK');
  await screen.findByText('It cannot be OK. 1 invoice is not in this load.');
  expect(screen.queryByRole('button', { name: 'Save OK' })).toBeNull();
  expect(await company.list('conferences')).toEqual([]);
});

test('scanning an invoice opens its load, and each barcode in view gives one haptic', async () => {
  const { checker } = await createDock({ invoiceKeys: [KEY, OTHER_KEY] });
  const { capture } = await renderApp(checker, '/conference');
  await pressButton('Scan an invoice');
  await scanBarcode(capture, KEY, 30);
  await screen.findByText('Invoices · 1 of 2');

  for (const text of [KEY, OTHER_KEY, '7891234567895']) await scanBarcode(capture, text, 30);

  await screen.findByText('This barcode is not an invoice key');
  expect(screen.getByText('Invoices · 2 of 2')).toBeOnTheScreen();
  expect(capture.playedHaptics).toEqual(['matched', 'repeated', 'matched', 'notAKey']);
});

test('with the camera blocked, a delivery check is typed and photos give way to a settings link', async () => {
  const trip = { id: 'trip', number: 1, plate: 'RKT4B27', status: 'started' } as const;
  const { company, load, checker } = await createDock({
    status: 'inTransit',
    trip,
    invoiceKeys: [KEY, OTHER_KEY],
  });
  const { capture, openAppSettings } = await renderApp(checker);
  capture.setCameraPermission('blocked');
  openRoute(`/conference/${load.id}?stage=delivery`);
  await pressButton('Open settings');
  expect(openAppSettings).toHaveBeenCalled();
  expect(screen.queryByRole('button', { name: 'Photos 0/10' })).toBeNull();

  await pressButton('Type the key');
  await fillField('Invoice key', KEY);
  await pressButton('Add key');
  await pressButton('Done');
  await fillField('Volumes counted', '10');
  await fillField('Received by', 'Ana Prado');
  await pressButton('Save OK');
  await screen.findByText('1 invoice was not scanned');
  await pressButton('Save anyway');

  await screen.findByText('Synced');
  expect(await company.list('conferences')).toMatchObject([
    {
      stage: 'delivery',
      result: 'ok',
      receiverName: 'Ana Prado',
      scannedKeys: [KEY],
      unscannedKeys: [OTHER_KEY],
    },
  ]);
});

test('a check takes at most 10 photos', async () => {
  const { load, checker } = await createDock();
  await renderApp(checker, `/conference/${load.id}`);
  await pressButton('Photos 0/10');

  for (let photoCount = 1; photoCount <= 10; photoCount++) {
    await pressButton('Take photo');
    await screen.findAllByText(`Photos ${photoCount}/10`);
  }

  await screen.findByText('The limit is 10 photos.');
  expect(screen.queryByRole('button', { name: /^(Take|Add) photo$/ })).toBeNull();
});

test('a dispatcher opens a check from its load and shares a PDF with its differences and photo', async () => {
  const { company, load, checker } = await createDock({ status: 'discrepancy' });
  const [id, photoId] = [`${load.id}-check`, `${load.id}-photo`];
  await callFunctionAs(checker, 'uploadPhoto', {
    id: photoId,
    parentCollection: 'conferences',
    parentId: id,
    jpegBase64: TEST_JPEG_BASE64,
  });
  await company.add('conferences', {
    id,
    loadId: load.id,
    result: 'discrepancy',
    volumesCounted: 9,
    note: 'Box <b>3</b> is wet',
    photoPaths: [`photos/${photoId}`],
  });
  const { documents } = await renderApp(await company.addUser('dispatcher'), `/loads/${load.id}`);

  await pressButton(/Counted 9 of 10 volumes/);
  await pressButton('Share PDF');

  const { fileName, content } = await waitUntil(() => documents.sharedFiles[0]);
  expect(fileName).toBe('check-L-0900.pdf');
  for (const text of ['Counted 9 of 10 volumes.', 'Box &lt;b&gt;3&lt;/b&gt; is wet', TEST_JPEG_BASE64])
    expect(content).toContain(text);
});
