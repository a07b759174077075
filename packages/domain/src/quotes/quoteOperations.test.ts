import { MemoryStore } from '../../../../test/support/memoryStore';
import type { RecordTransaction } from '../records';
import { acceptQuote, markQuoteSent, rejectQuote, renewQuote } from './quoteStatus';
import { createQuote, type QuoteInput, updateQuote } from './saveQuote';
import type { Quote } from './schemas';

/** 23:00 on 11 January in São Paulo, when it is already the 12th in UTC. */
const NOW = new Date('2027-01-12T02:00:00Z');

const INPUT: QuoteInput = {
  customerId: 'customer',
  origin: 'Campinas',
  destination: 'Curitiba',
  distanceKm: 500,
  weightKg: 20_000,
  cargoValueCents: null,
  tollsCents: null,
  ratePerKm: 4,
  ratePerTon: null,
  adValoremPct: null,
  feesCents: null,
  validUntil: '2027-01-18',
};

let store: MemoryStore;

beforeEach(() => {
  store = new MemoryStore();
  store.add('companies', { id: 'company', quoteValidityDays: 7 });
  store.add('customers', { id: 'customer', name: 'Grãos do Vale' });
});

function runOperation<Result>(work: (transaction: RecordTransaction) => Promise<Result>): Promise<Result> {
  return store.runTransaction(work, NOW);
}

function addQuote(overrides: Partial<Quote> = {}): Quote {
  return store.add('quotes', { id: 'quote', validUntil: '2027-01-18', ...overrides });
}

describe('createQuote', () => {
  test('stores a numbered, priced draft dated in the company’s time zone', async () => {
    await runOperation((transaction) => createQuote(transaction, 'quote', INPUT));
    expect(store.read('quotes', 'quote')).toMatchObject({
      number: 1,
      status: 'draft',
      customerName: 'Grãos do Vale',
      tollsCents: 0,
      totalCents: 200_000,
      quoteDate: '2027-01-11',
    });
  });

  test('a retry takes no second number', async () => {
    await runOperation((transaction) => createQuote(transaction, 'quote', INPUT));
    await runOperation((transaction) => createQuote(transaction, 'quote', INPUT));
    expect(store.list('counters')).toMatchObject([{ lastNumber: 1 }]);
  });

  test('stores a total of exactly R$ 1 billion', async () => {
    await runOperation((transaction) =>
      createQuote(transaction, 'quote', { ...INPUT, feesCents: 99_999_800_000 }),
    );
    expect(store.read('quotes', 'quote').totalCents).toBe(100_000_000_000);
  });

  test.each([
    [{ feesCents: 99_999_800_001 }, 'common.amountTooLarge'],
    [{ validUntil: '2027-01-10' }, 'quotes.validityInPast'],
    [{ distanceKm: 100_000_000, ratePerKm: 100 }, 'common.amountTooLarge'],
    [{ customerId: 'missing' }, 'common.notFound'],
  ])('refuses %j with %s', async (overrides, code) => {
    await expect(
      runOperation((transaction) => createQuote(transaction, 'quote', { ...INPUT, ...overrides })),
    ).rejects.toMatchObject({ code });
  });
});

describe('updateQuote', () => {
  test('keeps a colleague’s edit of another field and prices both', async () => {
    const openedQuote = addQuote();
    addQuote({ tollsCents: 22_000 });
    await runOperation((transaction) =>
      updateQuote(transaction, openedQuote, { ...openedQuote, distanceKm: 600 }),
    );
    expect(store.read('quotes', 'quote')).toMatchObject({
      distanceKm: 600,
      tollsCents: 22_000,
      totalCents: 357_000,
    });
  });

  test('refuses a quote that was accepted meanwhile', async () => {
    const openedQuote = addQuote();
    addQuote({ status: 'accepted', loadId: 'load' });
    await expect(
      runOperation((transaction) => updateQuote(transaction, openedQuote, INPUT)),
    ).rejects.toMatchObject({ code: 'quotes.alreadyAccepted' });
  });
});

describe('acceptQuote', () => {
  test('creates a draft load with the quote’s cargo and price', async () => {
    addQuote();
    await runOperation((transaction) => acceptQuote(transaction, 'quote', 'load'));
    expect(store.read('loads', 'load')).toMatchObject({
      status: 'draft',
      quoteId: 'quote',
      customerId: 'customer',
      weightKg: 20_000,
      cargoValueCents: 10_000_000,
    });
    expect(store.read('loadCharges', 'load').amountCents).toBe(307_000);
  });

  test('a second acceptance returns the first load', async () => {
    addQuote();
    await runOperation((transaction) => acceptQuote(transaction, 'quote', 'first'));
    expect(await runOperation((transaction) => acceptQuote(transaction, 'quote', 'second'))).toBe('first');
    expect(store.list('loads')).toHaveLength(1);
  });

  test('succeeds at 23:00 on the last valid day', async () => {
    addQuote({ validUntil: '2027-01-11' });
    await runOperation((transaction) => acceptQuote(transaction, 'quote', 'load'));
    expect(store.read('quotes', 'quote').status).toBe('accepted');
  });

  test.each([
    [{ validUntil: '2027-01-10' }, 'quotes.expired'],
    [{ status: 'rejected' as const }, 'quotes.alreadyRejected'],
  ])('refuses a quote with %j', async (overrides, code) => {
    addQuote(overrides);
    await expect(
      runOperation((transaction) => acceptQuote(transaction, 'quote', 'load')),
    ).rejects.toMatchObject({ code });
  });
});

test('an expired quote cannot be sent', async () => {
  addQuote({ status: 'draft', validUntil: '2027-01-10' });
  await expect(runOperation((transaction) => markQuoteSent(transaction, 'quote'))).rejects.toMatchObject({
    code: 'quotes.expired',
  });
});

test('an accepted quote cannot be rejected', async () => {
  addQuote({ status: 'accepted', loadId: 'load' });
  await expect(runOperation((transaction) => rejectQuote(transaction, 'quote'))).rejects.toMatchObject({
    code: 'quotes.alreadyAccepted',
  });
});

test('renewing gives an expired quote a new validity period at the same price', async () => {
  addQuote({ status: 'expired', validUntil: '2026-12-01' });
  await runOperation((transaction) => renewQuote(transaction, 'quote'));
  expect(store.read('quotes', 'quote')).toMatchObject({
    status: 'draft',
    validUntil: '2027-01-18',
    totalCents: 307_000,
  });
});
