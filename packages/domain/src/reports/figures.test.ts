import { calculateTrailingMean, calculateWinRate } from '.';

test('the win rate leaves out open quotes', () => {
  expect(
    calculateWinRate([
      { outcome: 'accepted', quoteCount: 3 },
      { outcome: 'rejected', quoteCount: 2 },
      { outcome: 'expired', quoteCount: 1 },
      { outcome: 'open', quoteCount: 9 },
    ]),
  ).toBe(0.5);
});

test('there is no win rate while every quote is open', () => {
  expect(calculateWinRate([{ outcome: 'open', quoteCount: 9 }])).toBeNull();
});

test.each([
  [1, 5],
  [7, 1],
])('the trailing mean at index %i is %i', (index, expected) => {
  expect(calculateTrailingMean([9, 1, 1, 1, 1, 1, 1, 1], index)).toBe(expected);
});
