import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';

import { TEST_PASSWORD } from '../../support/testCompany';

/** Drives the preview as a user does. Covered screens stay in the page, so every locator takes the last visible match. */
export class AppDriver {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      // The browser itself logs each refused or offline request.
      const isNetworkLog = /Failed to load resource|Could not reach Cloud Firestore/.test(message.text());
      if (message.type() === 'error' && !isNetworkLog) this.consoleErrors.push(message.text());
    });
  }

  /** Resolves when the first sync is complete. */
  async signIn(user: { email: string }, password = TEST_PASSWORD): Promise<void> {
    await this.submitSignIn(user, password);
    await this.page.getByTestId('tab-bar').waitFor({ timeout: 60_000 });
    await this.findText(/^(Loading history|Carregando histórico)/).waitFor({
      state: 'hidden',
      timeout: 120_000,
    });
  }

  /** Works in either language, and does not wait for the first sync. */
  async submitSignIn(user: { email: string }, password = TEST_PASSWORD): Promise<void> {
    await this.page.goto('/');
    await this.fill('E-mail', user.email);
    await this.page.locator('input[type=password]').fill(password);
    await this.page.keyboard.press('Enter');
  }

  /** Opens `href` as a deep link does, without reloading the app. */
  async open(href: string): Promise<void> {
    await this.page.evaluate((target) => window.openRoute(target), href);
  }

  press(name: string | RegExp, role: 'button' | 'tab' | 'switch' = 'button'): Promise<void> {
    return this.page.getByRole(role, { name, exact: true }).last().click();
  }

  fill(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  async pickDate(label: string, date: string): Promise<void> {
    await this.press(new RegExp(`^${label}`));
    await this.page.getByLabel('Date picker').fill(date);
    await this.press('Done');
  }

  /** Stops the sync first, because the emulator evaluates a closed page's listeners on every later write. */
  async close(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.evaluate(() => window.standIns?.setOnline(false));
    await this.page.waitForTimeout(300);
    await this.page.close();
  }

  /** The number of taps that the page receives while `run` is in progress. */
  async countTaps(run: () => Promise<void>): Promise<number> {
    const counter = await this.page.evaluateHandle(() => {
      const taps = { count: 0 };
      window.addEventListener('pointerdown', () => taps.count++, { capture: true });
      return taps;
    });
    await run();
    return counter.evaluate(({ count }) => count);
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  expectText(text: string | RegExp): Promise<void> {
    return expect(this.findText(text)).toBeVisible();
  }
}

/** Each test gets an `app`, and fails when the page logs an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provideFixture, testInfo) => {
    const app = new AppDriver(page);
    await provideFixture(app);
    expect(app.consoleErrors).toEqual([]);
    if (testInfo.status === 'passed') await app.close();
  },
});

export { expect };
