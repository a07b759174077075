import { randomUUID } from 'node:crypto';

import type { FinanceEntry } from '@eixo/domain';

import { buildRecord } from '../../dev/seed/recordBuilders';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { commitAs, isAllowed, type RawWrite } from './rulesSupport';

let company: TestCompany;

beforeAll(async () => {
  company = await TestCompany.create();
});

const canCommit = (...writes: RawWrite[]) => isAllowed(commitAs(company.manager, ...writes));

/** The two writes of a valid payment of 400.00 on an entry of 1,000.00, with the given changes. */
function buildPaymentWrites(entry: FinanceEntry, paymentChanges = {}, entryChanges = {}): RawWrite[] {
  const payment = buildRecord('payments', company.id, {
    entryId: entry.id,
    amountCents: 40_000,
    ...paymentChanges,
  });
  const entryFields = {
    paidCents: 40_000,
    status: 'partial',
    lastPaymentId: payment.id,
    lastPaymentDate: payment.paymentDate,
  };
  return [
    ['set', `payments/${payment.id}`, payment],
    ['update', `financeEntries/${entry.id}`, { ...entryFields, ...entryChanges }],
  ];
}

async function addPartialEntry() {
  const lastPaymentId = randomUUID();
  const entry = await company.add('financeEntries', {
    paidCents: 40_000,
    status: 'partial',
    lastPaymentId,
    lastPaymentDate: getRelativeDate(),
  });
  return { entry, payment: await company.add('payments', { id: lastPaymentId, entryId: entry.id }) };
}

describe('a payment', () => {
  test('is allowed together with the entry’s new paidCents and status', async () => {
    expect(await canCommit(...buildPaymentWrites(await company.add('financeEntries')))).toBe(true);
  });

  test.each([
    ['the payment', 0],
    ['the entry', 1],
  ])('is denied when the transaction writes only %s', async (_, index) => {
    expect(await canCommit(buildPaymentWrites(await company.add('financeEntries'))[index])).toBe(false);
  });

  test.each([
    ['paidCents that differ from the payment', {}, { paidCents: 40_001 }],
    ['a status that paidCents does not give', {}, { status: 'paid' }],
    ['a change of the amount', {}, { amountCents: 50_000 }],
    ['a zero amount', { amountCents: 0 }, { paidCents: 0, status: 'open' }],
    ['a fraction of a cent', { amountCents: 0.5 }, { paidCents: 0.5 }],
    ['the other kind', { kind: 'payable' }, {}],
  ])('is denied with %s', async (_, paymentChanges, entryChanges) => {
    const entry = await company.add('financeEntries');
    expect(await canCommit(...buildPaymentWrites(entry, paymentChanges, entryChanges))).toBe(false);
  });

  test('is denied on a cancelled entry', async () => {
    const entry = await company.add('financeEntries', { status: 'cancelled' });
    expect(await canCommit(...buildPaymentWrites(entry))).toBe(false);
  });

  test('is denied on another company’s entry', async () => {
    const entry = await company.add('financeEntries', { companyId: randomUUID() });
    expect(await canCommit(...buildPaymentWrites(entry))).toBe(false);
  });

  test('cannot raise a second entry', async () => {
    const [paymentWrite, entryWrite] = buildPaymentWrites(await company.add('financeEntries'));
    const secondEntry = await company.add('financeEntries');
    const secondWrite: RawWrite = ['update', `financeEntries/${secondEntry.id}`, entryWrite[2]];
    expect(await canCommit(paymentWrite, entryWrite, secondWrite)).toBe(false);
  });

  test('cannot be counted again in a later transaction', async () => {
    const { entry } = await addPartialEntry();
    const { id } = await company.add('payments', { entryId: entry.id });
    const changes = { paidCents: 80_000, lastPaymentId: id };
    expect(await canCommit(['update', `financeEntries/${entry.id}`, changes])).toBe(false);
  });

  test('cannot be changed', async () => {
    const { payment } = await addPartialEntry();
    expect(await canCommit(['update', `payments/${payment.id}`, { amountCents: 1 }])).toBe(false);
  });
});

test.each([
  ['negates its payment', true, {}, {}],
  ['has an id that would let it be repeated', false, { id: randomUUID() }, {}],
  ['negates part of its payment', false, { amountCents: -10_000 }, { paidCents: 30_000, status: 'partial' }],
  ['has another date than its payment', false, { paymentDate: getRelativeDate(-1) }, {}],
  ['names no payment', false, { reversedPaymentId: null }, {}],
])('a reversal that %s is allowed: %s', async (_, expected, paymentChanges, entryChanges) => {
  const { entry, payment } = await addPartialEntry();
  const writes = buildPaymentWrites(
    entry,
    { id: `${payment.id}-reversal`, reversedPaymentId: payment.id, amountCents: -40_000, ...paymentChanges },
    { paidCents: 0, status: 'open', ...entryChanges },
  );
  expect(await canCommit(...writes)).toBe(expected);
});

const WRITE_OFF = { status: 'paid', amountCents: 40_000, writtenOffCents: 60_000, writeOffReason: 'Damage' };

test.each([
  ['a write-off of the balance', true, WRITE_OFF],
  ['a write-off without a reason', false, { ...WRITE_OFF, writeOffReason: '' }],
  ['a write-off that understates its amount', false, { ...WRITE_OFF, writtenOffCents: 1 }],
  [
    'a write-off with a reason of 2,000 characters',
    true,
    { ...WRITE_OFF, writeOffReason: 'a'.repeat(2_000) },
  ],
  [
    'a write-off with a reason of 2,001 characters',
    false,
    { ...WRITE_OFF, writeOffReason: 'a'.repeat(2_001) },
  ],
  ['an amount equal to what was paid', true, { amountCents: 40_000, status: 'paid' }],
  ['an amount below what was paid', false, { amountCents: 39_999, status: 'paid' }],
  ['a change of the status alone', false, { status: 'paid' }],
  ['a change of paidCents alone', false, { paidCents: 50_000 }],
  ['a cancellation', false, { status: 'cancelled' }],
])('on a partly paid entry, %s is allowed: %s', async (_, expected, changes) => {
  const { entry } = await addPartialEntry();
  expect(await canCommit(['update', `financeEntries/${entry.id}`, changes])).toBe(expected);
});

test.each([
  ['manual', { status: 'cancelled' }, true],
  ['settlement', { status: 'cancelled' }, false],
  ['manual', { amountCents: 1 }, true],
  ['manual', { amountCents: 0, status: 'paid' }, false],
  ['load', { amountCents: 1 }, false],
  ['load', { dueDate: '2030-01-01' }, true],
])('on an unpaid %s entry, the change %j is allowed: %s', async (source, changes, expected) => {
  const entry = await company.add('financeEntries', { source });
  expect(await canCommit(['update', `financeEntries/${entry.id}`, changes])).toBe(expected);
});

test.each([{ paidCents: 100_000, status: 'paid' }, { source: 'load' }])(
  'a new entry cannot have %j',
  async (overrides) => {
    const entry = buildRecord('financeEntries', company.id, overrides);
    expect(await canCommit(['set', `financeEntries/${entry.id}`, entry])).toBe(false);
  },
);
