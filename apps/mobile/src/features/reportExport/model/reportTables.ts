import { calculateWinRate, type CalendarDate, type Formatter } from '@eixo/domain';
import type { TFunction } from 'i18next';

import type { LedgerScope } from '@/entities/report/ledger';
import {
  listAgingTotals,
  listCustomerRevenues,
  listDayTripCounts,
  listMonthResults,
  listQuoteOutcomeTotals,
  listVehicleCosts,
} from '@/entities/report/queries';
import type { CsvCell } from '@/shared/csv';
import type { CacheDatabase } from '@/shared/database';

export const REPORT_NAMES = ['result', 'trips', 'vehicles', 'aging', 'customers', 'quotes'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

interface TableContext {
  cache: CacheDatabase;
  scope: LedgerScope & { today: CalendarDate };
  t: TFunction;
  formatter: Formatter;
}

const toReais = (cents: number): number => cents / 100;

/** Each returns a header row, then the report's rows. Amounts are in reais. */
export const REPORT_TABLE_BUILDERS: Record<ReportName, (context: TableContext) => Promise<CsvCell[][]>> = {
  result: async ({ cache, scope, t, formatter: { formatDate } }) => [
    [
      t('reports.period.startDate'),
      t('reports.period.endDate'),
      t('reports.columns.revenue'),
      t('reports.columns.costs'),
      t('reports.columns.result'),
    ],
    ...(await listMonthResults.run(cache, scope)).map(({ startDate, endDate, revenueCents, costCents }) => [
      formatDate(startDate),
      formatDate(endDate),
      toReais(revenueCents),
      toReais(costCents),
      toReais(revenueCents - costCents),
    ]),
  ],
  trips: async ({ cache, scope, t, formatter }) => [
    [t('reports.columns.date'), t('reports.columns.trips')],
    ...(await listDayTripCounts.run(cache, scope)).map(({ date, tripCount }) => [
      formatter.formatDate(date),
      tripCount,
    ]),
  ],
  vehicles: async ({ cache, scope, t }) => [
    [
      t('reports.columns.plate'),
      t('reports.columns.costs'),
      t('reports.columns.distance'),
      t('reports.columns.costPerKm'),
    ],
    ...(await listVehicleCosts.run(cache, scope)).map(({ plate, costCents, distanceKm, centsPerKm }) => [
      plate,
      toReais(costCents),
      distanceKm,
      centsPerKm === null ? null : toReais(centsPerKm),
    ]),
  ],
  aging: async ({ cache, scope, t }) => [
    [t('reports.columns.bucket'), t('reports.columns.entries'), t('reports.columns.balance')],
    ...(await listAgingTotals.run(cache, scope)).map(({ bucket, entryCount, balanceCents }) => [
      t(`reports.aging.buckets.${bucket}`),
      entryCount,
      toReais(balanceCents),
    ]),
  ],
  customers: async ({ cache, scope, t }) => [
    [t('reports.columns.customer'), t('reports.columns.revenue')],
    ...(await listCustomerRevenues.run(cache, scope)).map(({ customerName, revenueCents }) => [
      customerName ?? t('reports.customers.unlinked'),
      toReais(revenueCents),
    ]),
  ],
  quotes: async ({ cache, scope, t }) => {
    const totals = await listQuoteOutcomeTotals.run(cache, scope);
    const winRate = calculateWinRate(totals);
    return [
      [
        t('reports.columns.outcome'),
        t('reports.columns.quotes'),
        t('reports.columns.value'),
        t('reports.columns.winRate'),
      ],
      ...totals.map(({ outcome, quoteCount, totalCents }) => [
        t(`reports.quotes.outcomes.${outcome}`),
        quoteCount,
        toReais(totalCents),
        outcome === 'accepted' && winRate !== null ? Math.round(winRate * 1000) / 10 : null,
      ]),
    ];
  },
};
