import {
  AGING_BUCKETS,
  type FinanceEntry,
  QUOTE_OUTCOMES,
  REPORT_BASES,
  type ReportBasis,
  type ReportFigure,
} from '@eixo/domain';

import { type CacheDatabase, sql } from '@/shared/database';

import { generateCompany } from '../../../../../dev/seed/generateCompany';
import { buildRecord, getRelativeDate } from '../../../../../dev/seed/recordBuilders';
import { createTestCache } from '../../../../../test/support/testCache';
import { getFigureTotal, listFigureLines } from './figureQueries';
import { getCompanyCostPerKm, getReports, listVehicleCosts } from './queries';

const today = getRelativeDate();
const period = { startDate: getRelativeDate(-130), endDate: getRelativeDate(12) };
const { records, examples } = generateCompany({
  companyId: 'company',
  seed: 7,
  dayCount: 200,
  tripsPerDay: 3,
  truckCount: 8,
  customerCount: 12,
  emailDomain: 'eixo.test',
});
const { financeEntries, payments, trips, quotes, vehicles, customers } = records;

function addEntry(fields: Partial<FinanceEntry>, paymentDayOffsets?: [paid: number, reversed: number]): void {
  const entry = buildRecord('financeEntries', 'company', fields);
  financeEntries.push(entry);
  paymentDayOffsets?.forEach((dayOffset, index) =>
    payments.push(
      buildRecord('payments', 'company', {
        entryId: entry.id,
        kind: entry.kind,
        amountCents: index === 0 ? 33_301 : -33_301,
        paymentDate: getRelativeDate(dayOffset),
      }),
    ),
  );
}

// The generator makes no cancelled, reversed or unlinked record, and none on purpose at a boundary.
for (const kind of ['receivable', 'payable'] as const) {
  const links = { kind, customerId: examples.customer.id, vehicleId: examples.vehicle.id };
  addEntry({ ...links, status: 'cancelled', dueDate: getRelativeDate(-20) }, [-60, -5]);
  addEntry({ ...links, dueDate: getRelativeDate(-40) }, [-140, -45]);
  for (const dayOffset of [-131, -130, -91, -90, -89, -61, -60, -31, -30, -1, 0, 12, 13]) {
    addEntry({ kind, dueDate: getRelativeDate(dayOffset), amountCents: 70_000 + dayOffset }, [-50, -10]);
  }
}
addEntry({ kind: 'payable', vehicleId: examples.vehicle.id, tripId: examples.trips.unsettled.id });
trips.push(buildRecord('trips', 'company', { status: 'cancelled', startedDate: getRelativeDate(-9) }));
quotes.push(
  buildRecord('quotes', 'company', { status: 'sent', validUntil: getRelativeDate(-1) }),
  buildRecord('quotes', 'company', { status: 'sent', validUntil: today }),
);

let cache: CacheDatabase;
beforeAll(async () => {
  cache = await createTestCache({ financeEntries, payments, trips, quotes, vehicles, customers });
});

const runReports = (basis: ReportBasis = 'dueDate') =>
  getReports.run(cache, { scope: { ...period, basis }, today });
const isWithin = (date: string | null, { startDate, endDate } = period) =>
  date !== null && date >= startDate && date <= endDate;
const sumAmounts = (rows: { amount: number }[]) => rows.reduce((sum, { amount }) => sum + amount, 0);

function listExpectedLines(kind: FinanceEntry['kind'], basis: ReportBasis, range = period) {
  return financeEntries
    .filter((entry) => entry.kind === kind && entry.status !== 'cancelled')
    .flatMap((entry) =>
      basis === 'dueDate'
        ? [{ entry, date: entry.dueDate, amount: entry.amountCents }]
        : payments
            .filter(({ entryId }) => entryId === entry.id)
            .map((payment) => ({ entry, date: payment.paymentDate, amount: payment.amountCents })),
    )
    .filter(({ date }) => isWithin(date, range));
}

const getVehicleId = (entry: FinanceEntry) =>
  entry.vehicleId ?? trips.find(({ id }) => id === entry.tripId)?.vehicleId;

function listDeliveredLegs(range = period) {
  return trips
    .filter((trip) => isWithin(trip.deliveredDate, range))
    .flatMap(({ vehicleId, stops }) => stops.map(({ legKm }) => ({ vehicleId, amount: legKm })));
}

describe.each(REPORT_BASES)('by %s', (basis) => {
  test('revenue and costs equal an independent sum for each month', async () => {
    const [revenues, costs] = [listExpectedLines('receivable', basis), listExpectedLines('payable', basis)];
    const monthKeys = [
      ...new Set([...revenues.map(({ date }) => date), period.endDate].map((date) => date.slice(0, 7))),
    ].sort();
    const sumMonth = (lines: typeof costs, key: string) =>
      sumAmounts(lines.filter(({ date }) => date.startsWith(key)));

    expect((await runReports(basis)).months).toMatchObject(
      monthKeys.map((key) => ({ revenueCents: sumMonth(revenues, key), costCents: sumMonth(costs, key) })),
    );
  });

  test('cost per km equals an independent sum for each vehicle', async () => {
    const costs = listExpectedLines('payable', basis);
    const expected = vehicles.map(({ id, plate }) => {
      const costCents = sumAmounts(costs.filter(({ entry }) => getVehicleId(entry) === id));
      const distanceKm = sumAmounts(listDeliveredLegs().filter(({ vehicleId }) => vehicleId === id));
      return { vehicleId: id, plate, costCents, distanceKm, centsPerKm: Math.round(costCents / distanceKm) };
    });

    expect(new Set((await runReports(basis)).vehicles)).toEqual(new Set(expected));
  });

  test('revenue equals an independent sum for each customer, highest first', async () => {
    const revenues = listExpectedLines('receivable', basis);
    const expected = [...customers, { id: null, name: null }]
      .map(({ id, name }) => ({
        customerId: id,
        customerName: name,
        revenueCents: sumAmounts(revenues.filter(({ entry }) => entry.customerId === id)),
      }))
      .sort((first, second) => second.revenueCents - first.revenueCents);

    expect((await runReports(basis)).customers).toEqual(expected);
  });

  test('the records behind each figure add up to it', async () => {
    const { scope, ...reports } = await runReports(basis);
    const figures: (readonly [ReportFigure, number])[] = [
      ...reports.months.flatMap(({ revenueCents, costCents, ...month }) => [
        [{ figure: 'revenue', basis, ...month }, revenueCents] as const,
        [{ figure: 'costs', basis, ...month }, costCents] as const,
      ]),
      ...reports.vehicles.flatMap(({ vehicleId, costCents, distanceKm }) => [
        [{ figure: 'vehicleCosts', vehicleId, ...scope }, costCents] as const,
        [{ figure: 'vehicleDistance', vehicleId, ...scope }, distanceKm] as const,
      ]),
      ...reports.customers.map(
        ({ customerId, revenueCents }) =>
          [
            { figure: customerId ? 'customerRevenue' : 'unlinkedRevenue', customerId, ...scope },
            revenueCents,
          ] as const,
      ),
      ...reports.aging.map(
        ({ bucket, balanceCents }) => [{ figure: 'aging', bucket }, balanceCents] as const,
      ),
      ...reports.quotes.map(
        ({ outcome, totalCents }) => [{ figure: 'quotes', outcome, ...period }, totalCents] as const,
      ),
    ];

    for (const [target, total] of figures) {
      const lines = await listFigureLines.run(cache, { target, today, limit: 10_000 });
      expect({ target, total: sumAmounts(lines) }).toEqual({ target, total });
      expect(await getFigureTotal.run(cache, { target, today })).toMatchObject({
        total,
        rowCount: lines.length,
      });
    }
  });
});

test('trips per day equal an independent count, with every day up to today', async () => {
  const expected = Array.from({ length: 131 }, (_, index) => getRelativeDate(index - 130)).map((date) => ({
    date,
    tripCount: trips.filter((trip) => trip.startedDate === date && trip.status !== 'cancelled').length,
  }));

  expect((await runReports()).days).toEqual(expected);
});

test('aging equals an independent sum of open balances', async () => {
  const balances = financeEntries
    .filter(
      (entry) =>
        entry.kind === 'receivable' && entry.status !== 'cancelled' && entry.paidCents < entry.amountCents,
    )
    .map((entry) => ({
      amount: entry.amountCents - entry.paidCents,
      lateDayCount: (Date.parse(today) - Date.parse(entry.dueDate)) / 86_400_000,
    }));
  const expected = AGING_BUCKETS.map((bucket, index) => {
    const rows = balances.filter(
      ({ lateDayCount }) => Math.min(4, Math.max(0, Math.ceil(lateDayCount / 30))) === index,
    );
    return { bucket, entryCount: rows.length, balanceCents: sumAmounts(rows) };
  });

  expect((await runReports()).aging).toEqual(expected);
});

test('quote outcomes equal an independent count', async () => {
  const outcomes = quotes
    .filter((quote) => isWithin(quote.quoteDate))
    .map(({ status, validUntil, totalCents }) => {
      const undecidedOutcome = validUntil < today ? 'expired' : 'open';
      return {
        outcome: status === 'draft' || status === 'sent' ? undecidedOutcome : status,
        amount: totalCents,
      };
    });
  const expected = QUOTE_OUTCOMES.map((outcome) => {
    const rows = outcomes.filter((row) => row.outcome === outcome);
    return { outcome, quoteCount: rows.length, totalCents: sumAmounts(rows) };
  });

  expect((await runReports()).quotes).toEqual(expected);
});

test('the company cost per km equals an independent sum over 90 days', async () => {
  const range = { startDate: getRelativeDate(-89), endDate: today };
  const costCents = sumAmounts(
    listExpectedLines('payable', 'dueDate', range).filter(({ entry }) => getVehicleId(entry)),
  );

  expect(await getCompanyCostPerKm.run(cache, { today })).toBe(
    Math.round(costCents / sumAmounts(listDeliveredLegs(range))),
  );
});

test('a vehicle with costs and no distance has no cost per km', async () => {
  const parkedCache = await createTestCache({
    vehicles: [examples.vehicle],
    financeEntries: [
      buildRecord('financeEntries', 'company', { kind: 'payable', vehicleId: examples.vehicle.id }),
    ],
  });

  expect(await listVehicleCosts.run(parkedCache, { ...period, basis: 'dueDate' })).toMatchObject([
    { costCents: 100_000, centsPerKm: null },
  ]);
});

describe.each(REPORT_BASES)('a paid cost of a trip, by %s', (basis) => {
  const trip = buildRecord('trips', 'company', { vehicleId: 'first' });
  const entry = buildRecord('financeEntries', 'company', {
    kind: 'payable',
    tripId: trip.id,
    amountCents: 500,
    dueDate: today,
  });
  const payment = buildRecord('payments', 'company', {
    kind: 'payable',
    entryId: entry.id,
    amountCents: 500,
    paymentDate: today,
  });
  const recordsByCollection = { trips: [trip], financeEntries: [entry], payments: [payment] };

  const createCostCache = (collections = Object.keys(recordsByCollection)) =>
    createTestCache({
      vehicles: ['first', 'second'].map((id) => buildRecord('vehicles', 'company', { id })),
      ...Object.fromEntries(collections.map((collection) => [collection, recordsByCollection[collection]])),
    });

  async function listCosts(costCache: CacheDatabase) {
    const costs = await listVehicleCosts.run(costCache, { ...period, basis });
    return costs.map(({ vehicleId, costCents }) => [vehicleId, costCents]);
  }

  test.each([
    ['trips', 'financeEntries', 'payments'],
    ['trips', 'payments', 'financeEntries'],
    ['financeEntries', 'trips', 'payments'],
    ['financeEntries', 'payments', 'trips'],
    ['payments', 'trips', 'financeEntries'],
    ['payments', 'financeEntries', 'trips'],
  ])('counts for the trip’s vehicle after a sync of %s, %s, %s', async (...collections) => {
    expect(await listCosts(await createCostCache(collections))).toEqual([['first', 500]]);
  });

  test.each([
    ['the trip changes its vehicle', 'trips', { ...trip, vehicleId: 'second' }, [['second', 500]]],
    ['the entry names a vehicle', 'financeEntries', { ...entry, vehicleId: 'second' }, [['second', 500]]],
    ['the entry leaves the trip', 'financeEntries', { ...entry, tripId: null }, []],
    ['the entry is cancelled', 'financeEntries', { ...entry, status: 'cancelled' }, []],
  ] as const)('is recounted when %s', async (_change, collection, data, expectedCosts) => {
    const costCache = await createCostCache();
    await costCache.storeDocuments(collection, [{ version: 2, data }]);
    expect(await listCosts(costCache)).toEqual(expectedCosts);
  });
});

test.each(REPORT_BASES)(
  'reports by %s read only a date range of covering indexes, without a sort',
  async (basis) => {
    const selectRows = jest.spyOn(cache, 'selectRows');
    await runReports(basis);
    const queries = selectRows.mock.calls.map(([query]) => query);
    selectRows.mockRestore();
    const plans = await Promise.all(
      queries.map((query) => cache.selectRows(sql`EXPLAIN QUERY PLAN ${query}`)),
    );
    const steps = plans.flat().map(({ detail }) => detail);

    const dateRangePattern = /USING COVERING INDEX .*_date>\? AND \w+_date<\?\)$/;
    expect(
      steps.filter((step) => /^(SEARCH|SCAN|USE TEMP)/.test(step) && !dateRangePattern.test(step)),
    ).toEqual([expect.stringMatching(/^SCAN vehicles/), 'SCAN customers', 'SCAN CONSTANT ROW']);
  },
);

describe('a trip with two trailers', () => {
  const scope = { ...period, basis: 'dueDate' } as const;
  const createTrailerCache = () =>
    createTestCache({
      vehicles: ['tractor', 'trailer', 'trailer2'].map((id) => buildRecord('vehicles', 'company', { id })),
      trips: [['trailer', 'trailer2'], ['trailer2'], []].map((trailerIds) =>
        buildRecord('trips', 'company', { vehicleId: 'tractor', trailerIds, deliveredDate: today }),
      ),
      financeEntries: [
        buildRecord('financeEntries', 'company', {
          kind: 'payable',
          vehicleId: 'trailer',
          amountCents: 150_000,
          dueDate: today,
        }),
      ],
    });

  test('gives its km to each of them', async () => {
    const costs = await listVehicleCosts.run(await createTrailerCache(), scope);
    expect(Object.fromEntries(costs.map(({ vehicleId, distanceKm }) => [vehicleId, distanceKm]))).toEqual({
      tractor: 1_500,
      trailer: 500,
      trailer2: 1_000,
    });
  });

  test('is listed behind a trailer’s distance', async () => {
    const target = { figure: 'vehicleDistance', vehicleId: 'trailer', ...scope } as const;
    expect(await getFigureTotal.run(await createTrailerCache(), { target, today })).toMatchObject({
      total: 500,
    });
  });

  test('counts once in the company cost per km', async () => {
    expect(await getCompanyCostPerKm.run(await createTrailerCache(), { today })).toBe(100);
  });
});
