import type { Page } from '@playwright/test';

/** Shows the barcode `text` to the preview's camera for one frame, once a scanner is on screen. */
export async function scanBarcode(page: Page, text: string): Promise<void> {
  await page.waitForFunction(() => window.standIns.isScanning());
  await page.evaluate((barcode) => window.standIns.scanBarcode(barcode), text);
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return page.evaluate((value) => window.standIns.setOnline(value), isOnline);
}

/** Makes the local database's statements wait or fail, until it is called with `null`. */
export function setDatabaseFault(page: Page, fault: 'hang' | 'fail' | null): Promise<void> {
  return page.evaluate((value) => window.standIns.setDatabaseFault(value), fault);
}
