import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Role } from '@eixo/domain';
import type { Page, TestInfo } from '@playwright/test';

import * as english from '@/shared/i18n/locales/en';
import * as portuguese from '@/shared/i18n/locales/pt-BR';

import { DEMO_PASSWORD, type DemoCompany, seedDemoCompany } from '../../dev/seed/seedDemoCompany';
import { type AppDriver, expect, test } from '../e2e/support/AppDriver';
import { TestCompany } from '../support/testCompany';
import { emulateTextScaling } from './emulateTextScaling';
import { findAccessibilityProblems } from './findAccessibilityProblems';
import { findLayoutProblems } from './findLayoutProblems';

/** Between them, the variants cover both themes, both languages, the narrowest and widest phones and large text. */
const VARIANTS = [
  { name: 'light-en-390', colorScheme: 'light', locale: 'en-US', width: 390, height: 844, fontScale: 1 },
  { name: 'dark-pt-360', colorScheme: 'dark', locale: 'pt-BR', width: 360, height: 780, fontScale: 1 },
  {
    name: 'light-pt-360-130',
    colorScheme: 'light',
    locale: 'pt-BR',
    width: 360,
    height: 780,
    fontScale: 1.3,
  },
  { name: 'dark-en-430', colorScheme: 'dark', locale: 'en-US', width: 430, height: 932, fontScale: 1 },
] as const;

export interface CaptureContext {
  app: AppDriver;
  demo: DemoCompany;
  /** The texts of the variant's language, for pressing a button: `texts.common.actions.more`. */
  texts: typeof english;
  /** Opens `href` when it is given, waits for the screen's data, and calls `captureNow`. */
  capture(name: string, href?: string): Promise<void>;
  /** Saves `<name>.png` and checks its accessibility and layout, also while the screen is loading. */
  captureNow(name: string): Promise<void>;
}

/** Seeds once per run. The file outlives the worker process, which Playwright replaces after a failed test. */
async function loadDemoCompany({ project }: TestInfo): Promise<DemoCompany> {
  const filePath = path.join(project.outputDir, 'demoCompany.json');
  if (existsSync(filePath)) return JSON.parse(readFileSync(filePath, 'utf8'));
  const demo = await seedDemoCompany({ isUnique: true });
  writeFileSync(filePath, JSON.stringify(demo));
  return demo;
}

/** Resolves once the DOM has not changed for `idleMs`, or after `timeoutMs` on a screen that animates. */
function waitForIdleDom(page: Page): Promise<void> {
  return page.evaluate(
    ({ idleMs, timeoutMs }) =>
      new Promise<void>((resolve) => {
        let idleTimer = setTimeout(finish, idleMs);
        const observer = new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(finish, idleMs);
        });
        function finish(): void {
          observer.disconnect();
          resolve();
        }
        observer.observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
        setTimeout(finish, timeoutMs);
      }),
    { idleMs: 200, timeoutMs: 1_500 },
  );
}

/** Defines one test per variant. `login` is a role of the demo company, an empty company's manager, or nobody. */
export function captureScreens(
  title: string,
  login: Role | 'emptyCompany' | 'signedOut',
  run: (context: CaptureContext) => Promise<void>,
  { minimumTargetSize }: { minimumTargetSize?: number } = {},
): void {
  for (const { name: variantName, colorScheme, locale, width, height, fontScale } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ colorScheme, locale, viewport: { width, height } });

      test(title, async ({ app, page }, testInfo) => {
        const texts = locale === 'pt-BR' ? portuguese : english;
        const demo = await loadDemoCompany(testInfo);
        await emulateTextScaling(page, fontScale);
        if (login === 'signedOut') await page.goto('/');
        else if (login === 'emptyCompany') await app.signIn((await TestCompany.create()).manager);
        else await app.signIn(demo.users[login], DEMO_PASSWORD);

        async function captureNow(name: string): Promise<void> {
          await page.screenshot({ path: `output/screenshots/${variantName}/${name}.png` });
          const problems = [
            ...(await findAccessibilityProblems(page, minimumTargetSize)),
            ...(await findLayoutProblems(page, texts)),
          ];
          expect.soft(problems, `problems of ${name}`).toEqual([]);
        }

        async function capture(name: string, href?: string): Promise<void> {
          if (href) await app.open(href);
          await waitForIdleDom(page);
          const progressBar = page.getByRole('progressbar').first();
          if (await progressBar.isVisible()) {
            await progressBar.waitFor({ state: 'hidden' });
            await waitForIdleDom(page);
          }
          await captureNow(name);
        }

        await run({ app, demo, texts, capture, captureNow });
      });
    });
  }
}
