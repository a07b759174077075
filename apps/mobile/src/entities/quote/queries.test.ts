import { buildRecord } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { countOpenQuotes, findLastRouteQuote, listQuotes, type QuoteFilter } from './queries';

const today = '2027-01-11';

function createQuoteCache() {
  const quotes = (
    [
      { status: 'expired', validUntil: '2027-01-01' },
      { status: 'accepted', validUntil: '2027-01-01', origin: 'São Paulo, SP' },
      { status: 'sent', validUntil: '2027-01-10' },
      { status: 'sent', validUntil: today },
      { status: 'draft', validUntil: '2027-01-20', origin: 'São Paulo, SP' },
    ] as const
  ).map((fields, index) =>
    buildRecord('quotes', 'company', { ...fields, id: `quote-${index + 1}`, number: index + 1 }),
  );
  return createTestCache({ quotes });
}

test.each<[QuoteFilter, string, number[]]>([
  ['all', '', [5, 4, 3, 2, 1]],
  ['open', '', [5, 4]],
  ['sent', '', [4]],
  ['accepted', '', [2]],
  ['expired', '', [3, 1]],
  ['all', 'sao paulo', [5, 2]],
  ['all', 'Q-0004', [4]],
])('the filter %s with the search %p lists %j', async (filter, search, expected) => {
  const quotes = await listQuotes.run(await createQuoteCache(), { filter, search, today, limit: 30 });
  expect(quotes.map(({ number }) => number)).toEqual(expected);
});

test('a quote past its validity is counted as lapsed, not as open', async () => {
  expect(await countOpenQuotes.run(await createQuoteCache(), { today })).toEqual({
    open: 2,
    draft: 1,
    sent: 1,
    lapsed: 1,
  });
});

describe('findLastRouteQuote', () => {
  const params = {
    customerId: 'customer',
    origin: 'sao paulo sp',
    destination: 'CURITIBA, PR',
    excludedId: 'new',
  };

  test('ignores drafts, case and accents', async () => {
    expect(await findLastRouteQuote.run(await createQuoteCache(), params)).toMatchObject({ number: 2 });
  });

  test.each([{ customerId: 'other' }, { destination: 'Santos' }, { excludedId: 'quote-2' }])(
    'finds nothing with %j',
    async (overrides) => {
      expect(await findLastRouteQuote.run(await createQuoteCache(), { ...params, ...overrides })).toBeNull();
    },
  );
});
