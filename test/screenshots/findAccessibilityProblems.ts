import { touchTargets } from '@eixo/design-tokens';
import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** The axe rules that also hold on a phone. The rest concern web page structure. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
];

/** Unlabelled controls, low contrast and small touch targets on the visible screen. */
export async function findAccessibilityProblems(
  page: Page,
  minimumTargetSize: number = touchTargets.standard,
): Promise<string[]> {
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axe.source);

  return page.evaluate(
    async ({ rules, minimumSize }) => {
      const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
      const { violations } = await window.axe.run(scope, { runOnly: rules, resultTypes: ['violations'] });
      const axeProblems = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)}`),
      );

      const smallTargets = [
        ...scope.querySelectorAll(
          '[role=button], [role=tab], [role=switch], [role=checkbox], input, textarea',
        ),
      ]
        .filter((control) => !control.closest('[aria-hidden=true]'))
        .flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isTooSmall = width > 0 && Math.round(Math.min(width, height)) < minimumSize;
          return isTooSmall
            ? [`target-size ${width}x${height}: ${control.ariaLabel ?? control.textContent}`]
            : [];
        });
      return [...axeProblems, ...smallTargets];
    },
    { rules: AXE_RULES, minimumSize: minimumTargetSize },
  );
}
