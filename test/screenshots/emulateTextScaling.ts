import type { Page } from '@playwright/test';

/**
 * Emulates what React Native does with text and react-native-web ignores: the system's `fontScale`, limited by
 * `allowFontScaling` and `maxFontSizeMultiplier`, and `adjustsFontSizeToFit`. Call it before the page loads.
 */
export async function emulateTextScaling(page: Page, fontScale: number): Promise<void> {
  // react-native-web's `Dimensions` reports a constant `fontScale` and has no setter in a browser.
  if (fontScale !== 1)
    await page.route('**/static/js/web/*.js', async (route) => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${fontScale},`);
      await route.fulfill({ response, body });
    });

  await page.addInitScript((systemScale) => {
    const TEXT_SELECTOR = 'div[dir=auto], h1, div[dir=auto] span, h1 span, input, textarea';
    const styleSheet = new CSSStyleSheet();
    const fontKeys = new Set<string>();
    document.adoptedStyleSheets = [styleSheet];

    /** The props of the components that rendered `element`. react-native-web passes none of them to the DOM. */
    function getTextProps(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      let props = {};
      for (
        let fiber = element[fiberKey]?.return;
        fiber && typeof fiber.type !== 'string';
        fiber = fiber.return
      )
        props = { ...fiber.memoizedProps, ...props };
      return props as {
        allowFontScaling?: boolean;
        maxFontSizeMultiplier?: number;
        adjustsFontSizeToFit?: boolean;
      };
    }

    function getFont(element: Element) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { size: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    }

    /** Uses a style sheet, because React owns the inline style. */
    function setFont(element: HTMLElement, size: number, lineHeight: number): void {
      const font = `font-size:${size.toFixed(1)}px!important;line-height:${lineHeight ? `${lineHeight.toFixed(1)}px` : 'normal'}!important`;
      if (!fontKeys.has(font)) styleSheet.insertRule(`[data-font="${font}"]{${font}}`);
      fontKeys.add(font);
      element.dataset.font = font;
    }

    function scaleTexts(elements: HTMLElement[]): void {
      for (const element of elements) delete element.dataset.font;
      const texts = elements.map((element) => ({ element, ...getFont(element), ...getTextProps(element) }));
      for (const {
        element,
        size,
        lineHeight,
        allowFontScaling,
        maxFontSizeMultiplier,
        adjustsFontSizeToFit,
      } of texts) {
        const scale =
          allowFontScaling === false ? 1 : Math.min(systemScale, maxFontSizeMultiplier || Infinity);
        if (scale !== 1) setFont(element, size * scale, lineHeight * scale);
        element.toggleAttribute('data-fits-width', Boolean(adjustsFontSizeToFit));
      }
    }

    function shrinkTextsToFit(): void {
      for (const element of document.querySelectorAll<HTMLElement>('[data-fits-width]')) {
        if (element.scrollWidth <= element.clientWidth) continue;
        const { size, lineHeight } = getFont(element);
        setFont(element, (size * (element.clientWidth - 2)) / element.scrollWidth, lineHeight);
      }
    }

    new MutationObserver((mutations) => {
      const changedElements = mutations.flatMap(({ target, addedNodes }) => [
        target instanceof Element ? target : target.parentElement,
        ...[...addedNodes].flatMap((node) =>
          node instanceof Element ? [node, ...node.querySelectorAll(TEXT_SELECTOR)] : [],
        ),
      ]);
      scaleTexts(
        [...new Set(changedElements)].filter(
          (element): element is HTMLElement => element?.isConnected && element.matches(TEXT_SELECTOR),
        ),
      );
      shrinkTextsToFit();
    }).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
      attributeFilter: ['class', 'style'],
    });
  }, fontScale);
}
