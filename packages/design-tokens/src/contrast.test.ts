import { commons } from 'axe-core';

import { darkPalette, lightPalette, summaryColors } from '.';

function getContrast(foreground: string, background: string): number {
  const parseColor = (hex) => new commons.color.Color().parseString(hex);
  return commons.color.getContrast(parseColor(background), parseColor(foreground));
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  const { border, ...summaryTextColors } = summaryColors;
  const tones = Object.values(palette.tones);
  const textColors = [palette.text, palette.mutedText, palette.primary, ...tones.map((tone) => tone.text)];

  test.each([
    ...textColors.flatMap((color) => [
      [color, palette.background],
      [color, palette.surface],
    ]),
    ...tones.map((tone) => [tone.text, tone.background]),
    ...Object.values(summaryTextColors).map((color) => [color, palette.summary]),
    [palette.onPrimary, palette.primary],
    [palette.mutedText, palette.border],
  ])('gives %s on %s a contrast of at least 4.5', (foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  });
});
