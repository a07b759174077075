import type { Role } from '@eixo/domain';

import * as english from '@/shared/i18n/locales/en';
import * as portuguese from '@/shared/i18n/locales/pt-BR';

import { DEMO_PASSWORD, type DemoCompany, seedDemoCompany } from '../../dev/seed/seedDemoCompany';
import { type AppDriver, expect, test } from '../e2e/support/AppDriver';
import { TestCompany } from '../support/testCompany';
import { findAccessibilityProblems } from './findAccessibilityProblems';

/** Between them, the variants cover both themes, both languages and the narrowest and widest phones. */
const VARIANTS = [
  { name: 'light-en-390', colorScheme: 'light', locale: 'en-US', width: 390, height: 844 },
  { name: 'dark-pt-360', colorScheme: 'dark', locale: 'pt-BR', width: 360, height: 780 },
  { name: 'light-pt-360', colorScheme: 'light', locale: 'pt-BR', width: 360, height: 780 },
  { name: 'dark-en-430', colorScheme: 'dark', locale: 'en-US', width: 430, height: 932 },
] as const;

export interface CaptureContext {
  app: AppDriver;
  demo: DemoCompany;
  /** The texts of the variant's language, for pressing a button: `texts.common.actions.more`. */
  texts: typeof english;
  /** Opens `href` when it is given, waits for the screen's data, saves `<name>.png` and checks its accessibility. */
  capture(name: string, href?: string): Promise<void>;
}

let seeding: Promise<DemoCompany> | undefined;

/** Defines one test per variant. `login` is a role of the demo company, an empty company's manager, or nobody. */
export function captureScreens(
  title: string,
  login: Role | 'emptyCompany' | 'signedOut',
  run: (context: CaptureContext) => Promise<void>,
): void {
  for (const { name: variantName, colorScheme, locale, width, height } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ colorScheme, locale, viewport: { width, height } });

      test(title, async ({ app, page }) => {
        const demo = await (seeding ??= seedDemoCompany({ isUnique: true }));
        if (login === 'signedOut') await page.goto('/');
        else if (login === 'emptyCompany') await app.signIn((await TestCompany.create()).manager);
        else await app.signIn(demo.users[login], DEMO_PASSWORD);

        await run({
          app,
          demo,
          texts: locale === 'pt-BR' ? portuguese : english,
          capture: async (name, href) => {
            if (href) await app.open(href);
            await page.waitForTimeout(500);
            await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
            await page.screenshot({ path: `output/screenshots/${variantName}/${name}.png` });
            expect.soft(await findAccessibilityProblems(page), `accessibility of ${name}`).toEqual([]);
          },
        });
      });
    });
  }
}
