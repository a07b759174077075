import { buildInvoiceKey, TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';
import { scanBarcode, setOnline } from './support/standIns';

const INVOICE_KEYS = [buildInvoiceKey(123), buildInvoiceKey(124)];

async function createDock() {
  const company = await TestCompany.create();
  const load = await company.add('loads', { status: 'awaitingCheck', invoiceKeys: INVOICE_KEYS });
  return { company, load, checker: await company.addUser('checker') };
}

test('a check with a photo survives a restart, is saved offline and syncs', async ({ app, page }) => {
  const { company, load, checker } = await createDock();
  await app.signIn(checker);
  await app.press('Conference', 'tab');
  await app.press('Scan an invoice');
  await scanBarcode(page, INVOICE_KEYS[0]);
  await app.expectText('Invoices · 1 of 2');
  await app.press('Photos 0/10');
  await app.press('Take photo');
  await app.expectText('Photos 1/10');
  // The preview's database reaches IndexedDB 100 ms after a write.
  await page.waitForTimeout(1_000);

  await page.reload();
  await app.expectText('Invoices · 1 of 2');
  await setOnline(page, false);
  await scanBarcode(page, INVOICE_KEYS[1]);
  await app.fill('Volumes counted', '9');
  await app.press('One more volume');
  await app.press('Save OK');
  await app.expectText('Not synced');
  await setOnline(page, true);

  await app.expectText(/^Synced$/);
  expect(await company.read('loads', load.id)).toMatchObject({ status: 'checked' });
  await app.press('Photo 1 of 1');
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalHeight', 1600);
  expect(await company.list('photos')).toHaveLength(1);
});

test('a barcode reader needs no tap, also after the volumes were typed', async ({ app, page }) => {
  const { load, checker } = await createDock();
  await app.signIn(checker);
  await app.open(`/conference/${load.id}`);
  await expect(page.getByTestId('barcode-reader')).toBeFocused();
  await page.keyboard.type(`7891234567895\n${INVOICE_KEYS[0]}\n`);
  await app.expectText('Invoices · 1 of 2');

  await page.getByLabel('Volumes counted').click();
  await page.keyboard.type('9\n', { delay: 400 });
  await app.press('One more volume');
  await expect(page.getByTestId('barcode-reader')).toBeFocused();
  await page.keyboard.type(`${INVOICE_KEYS[1]}\n`);

  await app.expectText('Invoices · 2 of 2');
  await app.expectText('All 10 counted');
});

test('the key field takes several barcodes from a reader in a row', async ({ app, page }) => {
  const { load, checker } = await createDock();
  await app.signIn(checker);
  await app.open(`/conference/${load.id}`);
  await app.press('Type the key');
  await expect(page.getByRole('textbox', { name: 'Invoice key' })).toBeFocused();

  await page.keyboard.type(`${INVOICE_KEYS[0]}\n7891234567895\n${INVOICE_KEYS[1]}\n`);

  await app.expectText('Invoices · 2 of 2');
});

test('the developer panel scans a key on a wide window', async ({ app, page }) => {
  const { load, checker } = await createDock();
  await page.setViewportSize({ width: 1100, height: 844 });
  await app.signIn(checker);
  await app.open(`/conference/${load.id}`);
  await app.expectText('Invoices · 0 of 2');

  await page.getByLabel('Barcode in front of the camera').fill(INVOICE_KEYS[0]);
  await app.press('Scan');

  await app.expectText('Invoices · 1 of 2');
});
