import type { Page } from '@playwright/test';

/** A longer word, such as an access key or an e-mail address, may break across lines. */
const MAX_UNBROKEN_WORD_LENGTH = 22;

function listTexts(texts: object): string[] {
  return Object.values(texts).flatMap((value) => (typeof value === 'string' ? value : listTexts(value)));
}

/**
 * Text that is truncated, broken inside a word or drawn outside its container, on the whole screen including what
 * is scrolled out of view. Users' text may end in an ellipsis; an amount or one of `translations` may not.
 */
export function findLayoutProblems(page: Page, translations: object): Promise<string[]> {
  return page.evaluate(
    ({ labels, maxWordLength }) => {
      const TOLERANCE = 1.5;
      const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
      const labelSet = new Set(labels);

      function findMatches(element: Element, pattern: RegExp): { text: string; rectangles: DOMRect[] }[] {
        return [...element.childNodes]
          .filter((node) => node instanceof Text)
          .flatMap((node) =>
            [...node.data.matchAll(pattern)].map(({ 0: text, index }) => {
              const range = new Range();
              range.setStart(node, index);
              range.setEnd(node, index + text.length);
              return { text, rectangles: [...range.getClientRects()] };
            }),
          );
      }

      function isTruncated(element: Element): boolean {
        const { overflowX, fontSize } = getComputedStyle(element);
        const hiddenHeight = element.scrollHeight - element.clientHeight;
        return (
          overflowX !== 'visible' &&
          (element.scrollWidth > element.clientWidth || hiddenHeight > parseFloat(fontSize) / 2)
        );
      }

      function hasTruncatedAmount(element: Element): boolean {
        const { right, bottom } = element.getBoundingClientRect();
        return findMatches(element, /R\$\s[\d.,]*\d/g).some(({ rectangles }) =>
          rectangles.some((rectangle) => rectangle.right > right || rectangle.top >= bottom),
        );
      }

      function hasBrokenWord(element: Element): boolean {
        return findMatches(element, /R\$\s[\d.,]*\d|[^\s\-–/]+/g).some(
          ({ text, rectangles }) =>
            text.length <= maxWordLength && rectangles.some(({ top }) => top > rectangles[0].top + TOLERANCE),
        );
      }

      /** A negative margin, an absolute position and a scroll view each allow content outside the parent. */
      function isOutsideContainer(element: Element): boolean {
        const box = element.getBoundingClientRect();
        let checksHeight = true;
        for (let child = element; child !== scope; child = child.parentElement) {
          const { position, marginTop, marginLeft, marginRight } = getComputedStyle(child);
          const { overflowX, overflowY, display } = getComputedStyle(child.parentElement);
          if (position === 'absolute' || ['auto', 'scroll'].includes(overflowX)) return false;
          if (['auto', 'scroll'].includes(overflowY)) checksHeight = false;
          const hasNegativeMargin = [marginTop, marginLeft, marginRight].some(
            (margin) => parseFloat(margin) < 0,
          );
          if (hasNegativeMargin) checksHeight = false;
          if (hasNegativeMargin || display === 'contents') continue;
          const container = child.parentElement.getBoundingClientRect();
          const horizontalExcess = Math.max(container.left - box.left, box.right - container.right);
          const verticalExcess = Math.max(container.top - box.top, box.bottom - container.bottom);
          if (Math.max(horizontalExcess, checksHeight ? verticalExcess : 0) > TOLERANCE) return true;
        }
        return false;
      }

      function findProblem(element: Element): string | false {
        if (element instanceof HTMLInputElement)
          return (
            element.inputMode === 'decimal' && isTruncated(element) && `truncated input: ${element.value}`
          );
        const text = element.textContent;
        if (isTruncated(element) && text.split(' · ').every((part) => labelSet.has(part)))
          return `truncated label: ${text}`;
        if (isTruncated(element) && hasTruncatedAmount(element)) return `truncated amount: ${text}`;
        if (hasBrokenWord(element)) return `broken word: ${text}`;
        return text !== '' && isOutsideContainer(element) && `outside its container: ${text}`;
      }

      const problems = [...scope.querySelectorAll('div[dir=auto], h1, input')]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
        .map(findProblem)
        .filter((problem) => problem !== false);
      return [...new Set(problems)];
    },
    { labels: listTexts(translations), maxWordLength: MAX_UNBROKEN_WORD_LENGTH },
  );
}
