import {
  addCalendarDays,
  type CalendarDate,
  canRead,
  canWrite,
  type Conference,
  type Load,
  type MaintenancePlan,
  type Quote,
  type Role,
  type TaxDocument,
  type Trip,
  type User,
  type Vehicle,
} from '@eixo/domain';

import { listDeliveryDiscrepancies, listLoadsWithLateDiscrepancy } from '@/entities/conference/queries';
import { listUnsettledTrips } from '@/entities/financeEntry/queries';
import { listLoads } from '@/entities/load/queries';
import { listBlockedTrips } from '@/entities/trip/queries';
import { listUsersAwaitingDeletion } from '@/entities/user/queries';
import { listDuePlans } from '@/entities/vehicle/queries';
import { type CacheDatabase, defineQuery, type PageParams, sql } from '@/shared/database';

type AttentionSubject =
  | { kind: 'discrepancy' | 'unbilledDelivery' | 'awaitingCheck'; load: Load }
  | { kind: 'rejectedDocument' | 'pendingDocument'; document: TaxDocument }
  | { kind: 'deliveryDiscrepancy'; conference: Conference }
  | { kind: 'blockedTrip'; trip: Trip; blockerCount: number }
  | { kind: 'unpaidAggregate'; trip: Trip }
  | { kind: 'expiringQuote'; quote: Quote }
  | { kind: 'dueMaintenance'; plan: MaintenancePlan; vehicle: Vehicle }
  | { kind: 'deletionRequest'; user: User };

export type AttentionItem = AttentionSubject & { id: string };

export interface AttentionParams extends PageParams {
  role: Role;
  today: CalendarDate;
  isHistoryLoading?: boolean;
}

interface AttentionSource {
  isShownTo(role: Role): boolean;
  /** It reports that a record is missing, which holds only for a complete cache. */
  needsHistory?: true;
  listItems(cache: CacheDatabase, params: AttentionParams): Promise<AttentionItem[]>;
}

/** Most urgent first. */
const SOURCES: AttentionSource[] = [
  {
    isShownTo: (role) => canRead(role, 'trips'),
    listItems: async (cache) => {
      const dockLoads = await cache.listRecords('loads', sql`WHERE status = 'discrepancy'`);
      const loads = [
        ...dockLoads.filter(({ check }) => !check?.acceptance),
        ...(await listLoadsWithLateDiscrepancy.run(cache)),
      ];
      return loads.map((load) => ({ kind: 'discrepancy', id: `discrepancy-${load.id}`, load }));
    },
  },
  {
    isShownTo: (role) => canRead(role, 'trips'),
    listItems: async (cache, params) => {
      const conferences = await listDeliveryDiscrepancies.run(cache, params);
      return conferences.map((conference) => ({
        kind: 'deliveryDiscrepancy',
        id: conference.id,
        conference,
      }));
    },
  },
  {
    isShownTo: (role) => canRead(role, 'taxDocuments'),
    needsHistory: true,
    listItems: async (cache, { limit }) => {
      // A rejection is resolved once its load or trip has a later document or is cancelled.
      const documents = await cache.listRecords(
        'taxDocuments',
        sql`WHERE is_waiting = 1 OR (status = 'rejected'
          AND NOT EXISTS (SELECT 1 FROM taxDocuments AS later
            WHERE (later.load_id = taxDocuments.load_id OR later.trip_id = taxDocuments.trip_id)
              AND +later.created_at > taxDocuments.created_at)
          AND NOT EXISTS (SELECT 1 FROM loads WHERE loads.id = load_id AND loads.status = 'cancelled')
          AND NOT EXISTS (SELECT 1 FROM trips WHERE trips.id = trip_id AND trips.status IN ('closed', 'cancelled')))
        ORDER BY +created_at DESC LIMIT ${limit}`,
      );
      return documents.map((document) => ({
        kind: document.status === 'rejected' ? 'rejectedDocument' : 'pendingDocument',
        id: document.id,
        document,
      }));
    },
  },
  {
    isShownTo: (role) => canRead(role, 'trips'),
    listItems: async (cache, params) =>
      (await listBlockedTrips.run(cache, params)).map((item) => ({ kind: 'blockedTrip', ...item })),
  },
  {
    isShownTo: (role) => canWrite(role, 'financeEntries'),
    listItems: async (cache, params) =>
      (await listUnsettledTrips.run(cache, params)).map((trip) => ({
        kind: 'unpaidAggregate',
        id: trip.id,
        trip,
      })),
  },
  {
    isShownTo: (role) => canWrite(role, 'financeEntries'),
    needsHistory: true,
    listItems: async (cache, { limit }) =>
      (await listLoads.run(cache, { filter: 'unbilled', search: '', limit })).map((load) => ({
        kind: 'unbilledDelivery',
        id: load.id,
        load,
      })),
  },
  {
    isShownTo: (role) => canRead(role, 'quotes'),
    listItems: async (cache, { today, limit }) => {
      const quotes = await cache.listRecords(
        'quotes',
        sql`WHERE status = 'sent' AND valid_until BETWEEN ${today} AND ${addCalendarDays(today, 1)} ORDER BY +valid_until, number LIMIT ${limit}`,
      );
      return quotes.map((quote) => ({ kind: 'expiringQuote', id: quote.id, quote }));
    },
  },
  {
    isShownTo: (role) => canRead(role, 'maintenancePlans'),
    listItems: async (cache, params) =>
      (await listDuePlans.run(cache, params)).map((item) => ({
        kind: 'dueMaintenance',
        id: item.plan.id,
        ...item,
      })),
  },
  {
    isShownTo: (role) => canWrite(role, 'deletionRequests'),
    listItems: async (cache) =>
      (await listUsersAwaitingDeletion.run(cache)).map((user) => ({
        kind: 'deletionRequest',
        id: user.id,
        user,
      })),
  },
  {
    isShownTo: (role) => role === 'checker',
    listItems: async (cache, { limit }) =>
      (await listLoads.run(cache, { filter: 'awaitingCheck', search: '', limit })).map((load) => ({
        kind: 'awaitingCheck',
        id: load.id,
        load,
      })),
  },
];

export const listAttentionItems = defineQuery(
  'listAttentionItems',
  [
    ...listBlockedTrips.collections,
    'loads',
    'loadCharges',
    'conferences',
    'taxDocuments',
    'quotes',
    'vehicles',
    'maintenancePlans',
    'users',
    'deletionRequests',
  ],
  async (cache, params: AttentionParams) => {
    const items: AttentionItem[] = [];
    for (const source of SOURCES) {
      if (source.needsHistory && params.isHistoryLoading) continue;
      if (items.length < params.limit && source.isShownTo(params.role))
        items.push(...(await source.listItems(cache, params)));
    }
    return items.slice(0, params.limit);
  },
);
