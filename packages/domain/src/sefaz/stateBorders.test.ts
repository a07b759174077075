import { isContiguousRoute, NEIGHBOURING_STATES } from './stateBorders';

test('every border is listed from both sides', () => {
  for (const [state, neighbours] of Object.entries(NEIGHBOURING_STATES)) {
    for (const neighbour of neighbours) expect(NEIGHBOURING_STATES[neighbour]).toContain(state);
  }
});

test.each([
  ['SP', [], 'SP', true],
  ['SP', [], 'PR', true],
  ['SP', ['PR', 'SC'], 'RS', true],
  ['SP', ['SC', 'PR'], 'RS', false],
  ['SP', [], 'BA', false],
  ['SP', ['PR'], 'PR', false],
])('isContiguousRoute(%s, %j, %s) is %s', (origin, crossedStates, destination, expected) => {
  expect(isContiguousRoute(origin, crossedStates, destination)).toBe(expected);
});
