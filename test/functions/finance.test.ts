import { randomUUID } from 'node:crypto';

import {
  LIMITS,
  MAX_DEDUCTION_COUNT,
  MAX_ENTRIES_PER_REQUEST,
  MAX_INSTALMENT_COUNT,
  sumAmountCents,
  toEntryInput,
} from '@eixo/domain';

import { buildRecord } from '../../dev/seed/recordBuilders';
import { writeRecords } from '../../dev/seed/writeRecords';
import { callFunctionAs } from '../support/callFunctionAs';
import { getRelativeDate, TestCompany } from '../support/testCompany';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

const callAsManager = (name, request) => callFunctionAs(company.manager, name, request);

function buildTransfer(entries: { id: string }[], amountCents: number) {
  const entryIds = entries.map(({ id }) => id);
  return {
    transferId: randomUUID(),
    entryIds,
    amountCents,
    paymentDate: getRelativeDate(),
    note: '',
    allowsOverpayment: false,
  };
}

async function addEntries(length: number) {
  const financeEntries = Array.from({ length }, () =>
    buildRecord('financeEntries', company.id, { customerId: 'customer' }),
  );
  await writeRecords({ financeEntries });
  return financeEntries;
}

async function buildManualBilling(instalmentCount = 1) {
  const { id: customerId } = await company.add('customers');
  const { id: loadId } = await company.add('loads', { customerId });
  await company.add('loadCharges', { id: loadId });
  const input = toEntryInput(buildRecord('financeEntries', company.id, { customerId, loadId }));
  return { entryId: randomUUID(), newEntry: { ...input, instalmentCount } };
}

async function buildSettlement(tripOverrides = {}) {
  const trip = await company.add('trips', {
    status: 'closed',
    aggregateId: 'aggregate',
    aggregateName: 'Paulo Teixeira',
    agreedFreightCents: 500_000,
    ...tripOverrides,
  });
  return {
    tripId: trip.id,
    settlementId: randomUUID(),
    agreedFreightCents: 500_000,
    advanceCents: 0,
    deductions: [],
    withholdingCents: 0,
    dueDate: getRelativeDate(),
  };
}

describe('recordTransfer', () => {
  test('pays entries in order until the amount runs out', async () => {
    const entries = await addEntries(3);
    await callAsManager('recordTransfer', buildTransfer(entries, 150_000));
    expect(await Promise.all(entries.map(({ id }) => company.read('financeEntries', id)))).toMatchObject([
      { status: 'paid', paidCents: 100_000 },
      { status: 'partial', paidCents: 50_000 },
      { status: 'open', paidCents: 0 },
    ]);
  });

  test('a retry pays nothing twice', async () => {
    const request = buildTransfer(await addEntries(3), 150_000);
    await callAsManager('recordTransfer', request);
    await callAsManager('recordTransfer', request);
    expect(sumAmountCents(await company.list('payments'))).toBe(150_000);
  });

  test('a payment date after today is refused', async () => {
    const request = { ...buildTransfer(await addEntries(1), 100), paymentDate: getRelativeDate(2) };
    await expect(callAsManager('recordTransfer', request)).rejects.toMatchObject({
      code: 'finance.futurePaymentDate',
    });
  });

  test('an entry that is listed twice counts once', async () => {
    const [entry] = await addEntries(1);
    await expect(
      callAsManager('recordTransfer', buildTransfer([entry, entry], 200_000)),
    ).rejects.toMatchObject({
      code: 'finance.exceedsBalance',
    });
  });

  test.each([{ customerId: 'other' }, { customerId: 'customer', kind: 'payable' }])(
    'refuses to mix in an entry with %j',
    async (overrides) => {
      const entries = [...(await addEntries(1)), await company.add('financeEntries', overrides)];
      await expect(callAsManager('recordTransfer', buildTransfer(entries, 100))).rejects.toMatchObject({
        code: 'finance.mixedParties',
      });
    },
  );
});

describe('payAggregate', () => {
  test('two managers settling at once create one payable', async () => {
    const request = await buildSettlement();
    const colleague = await company.add('users');
    await Promise.allSettled([
      callAsManager('payAggregate', request),
      callFunctionAs(colleague, 'payAggregate', { ...request, settlementId: randomUUID() }),
    ]);
    expect(await company.list('financeEntries')).toMatchObject([{ amountCents: 500_000 }]);
  });

  test('a corrected freight and advance replace the recorded ones', async () => {
    const advance = await company.add('financeEntries', {
      kind: 'payable',
      source: 'advance',
      status: 'paid',
      amountCents: 200_000,
      paidCents: 200_000,
    });
    await company.add('payments', { entryId: advance.id, kind: 'payable', amountCents: 200_000 });
    const request = await buildSettlement({ advanceCents: 200_000, advanceEntryId: advance.id });

    await callAsManager('payAggregate', { ...request, agreedFreightCents: 520_000, advanceCents: 150_000 });

    const trip = await company.read('trips', request.tripId);
    expect(trip).toMatchObject({ agreedFreightCents: 520_000, settlement: { balanceCents: 370_000 } });
    expect(await company.read('financeEntries', advance.id)).toMatchObject({
      status: 'cancelled',
      paidCents: 0,
    });
    expect(await company.read('financeEntries', trip.advanceEntryId)).toMatchObject({ paidCents: 150_000 });
    expect(sumAmountCents(await company.list('payments'))).toBe(150_000);
  });
});

test('billing a load by hand while a colleague presses "Bill now" creates one receivable', async () => {
  const request = await buildManualBilling();
  await Promise.allSettled([
    callAsManager('billLoadManually', request),
    callAsManager('billLoad', { loadId: request.newEntry.loadId, receivableId: randomUUID() }),
  ]);
  expect(await company.list('financeEntries')).toMatchObject([{ source: 'load' }]);
});

test.each([
  ['billLoadManually', MAX_INSTALMENT_COUNT, 'finance.tooManyInstalments', buildManualBilling],
  [
    'recordTransfer',
    MAX_ENTRIES_PER_REQUEST,
    'finance.tooManyEntries',
    async (entryCount) => buildTransfer(await addEntries(entryCount), entryCount * 100_000),
  ],
  [
    'markReminded',
    MAX_ENTRIES_PER_REQUEST,
    'finance.tooManyEntries',
    async (entryCount) => ({ entryIds: (await addEntries(entryCount)).map(({ id }) => id) }),
  ],
  [
    'payAggregate',
    MAX_DEDUCTION_COUNT,
    'finance.tooManyDeductions',
    async (length) => ({
      ...(await buildSettlement()),
      deductions: Array.from({ length }, () => ({ description: 'Diesel', amountCents: 1 })),
    }),
  ],
  [
    'payAggregate',
    LIMITS.amountCents,
    'common.amountTooLarge',
    async (agreedFreightCents) => ({ ...(await buildSettlement()), agreedFreightCents }),
  ],
])('%s accepts %d and refuses one more with %s', async (name, limit, code, buildRequest) => {
  await callAsManager(name, await buildRequest(limit));
  await expect(callAsManager(name, await buildRequest(limit + 1))).rejects.toMatchObject({ code });
});

describe('cancelAutomaticEntry', () => {
  test.each([
    ['load', 'loadId', 'loadCharges', 'receivableId'],
    ['service', 'serviceRecordId', 'serviceRecords', 'payableId'],
  ])('clears the link of a %s', async (source, entryField, collection, linkField) => {
    const entry = await company.add('financeEntries', { source, [entryField]: randomUUID() });
    await company.add(collection, { id: entry[entryField], [linkField]: entry.id });
    await callAsManager('cancelAutomaticEntry', { entryId: entry.id });
    expect((await company.read(collection, entry[entryField]))[linkField]).toBeNull();
  });

  test('cancelling the balance clears the trip’s settlement', async () => {
    const request = await buildSettlement();
    await callAsManager('payAggregate', request);
    const [balance] = await company.list('financeEntries');
    await callAsManager('cancelAutomaticEntry', { entryId: balance.id });
    expect(await company.read('trips', request.tripId)).toMatchObject({ settledAt: null, settlement: null });
  });
});

test('cancelSettlement reopens a trip that was settled with a zero balance', async () => {
  const request = { ...(await buildSettlement()), agreedFreightCents: 0 };
  await callAsManager('payAggregate', request);
  await callAsManager('cancelSettlement', request);
  expect((await company.read('trips', request.tripId)).settledAt).toBeNull();
});

describe.each([
  ['recordTransfer', async () => buildTransfer(await addEntries(1), 100)],
  ['billLoadManually', () => buildManualBilling()],
  ['payAggregate', buildSettlement],
  ['cancelSettlement', buildSettlement],
  ['cancelAutomaticEntry', async () => ({ entryId: (await addEntries(1))[0].id })],
  [
    'sendReminder',
    async () => ({ reminderId: randomUUID(), locale: 'en', entryIds: [(await addEntries(1))[0].id] }),
  ],
])('%s', (name, buildRequest) => {
  test('refuses a dispatcher', async () => {
    const dispatcher = await company.add('users', { role: 'dispatcher' });
    await expect(callFunctionAs(dispatcher, name, await buildRequest())).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test('does not find the records for another company’s manager', async () => {
    const outsider = await company.add('users', { companyId: randomUUID() });
    await expect(callFunctionAs(outsider, name, await buildRequest())).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });
});
