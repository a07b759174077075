import {
  type CollectionName,
  type RecordFields,
  type RecordOf,
  SYSTEM_USER_ID,
  type TripStatus,
} from '@eixo/domain';
import { FieldPath, type Query } from 'firebase-admin/firestore';

import type { Dependencies } from '../core/dependencies';
import { runRecordTransaction, type ServerTransaction } from '../core/transaction';
import { disableAccount } from './deletion';
import { defineRecordTrigger } from './recordTrigger';

/** The most values that an `in` filter takes. */
const PAGE_SIZE = 30;

const OPEN_TRIP_STATUSES: TripStatus[] = ['planned', 'started', 'delivered'];

interface NameCopy<Source extends CollectionName, Target extends CollectionName> {
  collection: Target;
  selectRecords(query: Query): Query;
  getFields(source: RecordOf<Source>): Partial<RecordFields<Target>>;
  /** Updates the records that show the name through `page`. */
  updateDependents?(
    transaction: ServerTransaction,
    page: RecordOf<Target>[],
    source: RecordOf<Source>,
  ): Promise<void>;
}

/** Each page's transaction rereads the source, so a late or repeated event never writes an old name. */
async function copyName<Source extends CollectionName, Target extends CollectionName>(
  dependencies: Dependencies,
  sourceCollection: Source,
  { id: sourceId, companyId }: RecordOf<Source>,
  { collection, selectRecords, getFields, updateDependents }: NameCopy<Source, Target>,
): Promise<void> {
  const copyPage = (cursorId: string | undefined): Promise<string | undefined> =>
    runRecordTransaction(dependencies, { userId: SYSTEM_USER_ID, companyId }, async (transaction) => {
      const source = await transaction.find(sourceCollection, sourceId);
      if (!source) return undefined;
      const page = await transaction.query(collection, (query) => {
        const pageQuery = selectRecords(query).orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
        return cursorId ? pageQuery.startAfter(cursorId) : pageQuery;
      });
      await Promise.all(page.map(({ id }) => transaction.update(collection, id, getFields(source))));
      if (page.length > 0) await updateDependents?.(transaction, page, source);
      return page[PAGE_SIZE - 1]?.id;
    });

  let cursorId: string | undefined;
  do cursorId = await copyPage(cursorId);
  while (cursorId);
}

function selectOpenTrips(field: 'vehicleId' | 'driverId', id: string): (query: Query) => Query {
  return (query) => query.where(field, '==', id).where('status', 'in', OPEN_TRIP_STATUSES);
}

export const copyCustomerName = defineRecordTrigger(
  'customers',
  'updated',
  async (dependencies, { before, after }) => {
    if (before?.name === after.name) return;
    const selectRecords = (query: Query): Query => query.where('customerId', '==', after.id);

    await copyName(dependencies, 'customers', after, {
      collection: 'quotes',
      selectRecords,
      getFields: ({ name }) => ({ customerName: name }),
    });
    await copyName(dependencies, 'customers', after, {
      collection: 'loads',
      selectRecords,
      getFields: ({ name }) => ({ customerName: name }),
      updateDependents: async (transaction, loads, { name }) => {
        const loadIds = loads.map((load) => load.id);
        const conferences = await transaction.query('conferences', (query) =>
          query.where('loadId', 'in', loadIds),
        );
        await Promise.all(
          conferences.map(({ id }) => transaction.update('conferences', id, { customerName: name })),
        );
      },
    });
    await copyName(dependencies, 'customers', after, {
      collection: 'financeEntries',
      selectRecords,
      getFields: ({ name }) => ({ partyName: name }),
    });
  },
);

/** Also completes an erasure whose callable failed after its transaction. */
export const copyUserName = defineRecordTrigger(
  'users',
  'updated',
  async (dependencies, { before, after }) => {
    if (before?.name === after.name) return;
    await copyName(dependencies, 'users', after, {
      collection: 'conferences',
      selectRecords: (query) => query.where('checkerId', '==', after.id),
      getFields: ({ name }) => ({ checkerName: name }),
    });
    if (after.erasedAt) await disableAccount(dependencies, after.id);
  },
);

export const copyVehiclePlate = defineRecordTrigger(
  'vehicles',
  'updated',
  async (dependencies, { before, after }) => {
    if (before?.plate === after.plate) return;
    await copyName(dependencies, 'vehicles', after, {
      collection: 'trips',
      selectRecords: selectOpenTrips('vehicleId', after.id),
      getFields: ({ plate }) => ({ vehiclePlate: plate }),
      updateDependents: async (transaction, trips, { plate }) => {
        const tripIds = trips.map((trip) => trip.id);
        const loads = await transaction.query('loads', (query) => query.where('trip.id', 'in', tripIds));
        await Promise.all(
          loads.map(({ id, trip }) => transaction.update('loads', id, { trip: trip && { ...trip, plate } })),
        );
      },
    });
  },
);

export const copyDriverName = defineRecordTrigger(
  'drivers',
  'updated',
  async (dependencies, { before, after }) => {
    if (before?.name === after.name) return;
    await copyName(dependencies, 'drivers', after, {
      collection: 'trips',
      selectRecords: selectOpenTrips('driverId', after.id),
      getFields: ({ name }) => ({ driverName: name }),
    });
  },
);

export const copyAggregateName = defineRecordTrigger(
  'aggregates',
  'updated',
  async (dependencies, { before, after }) => {
    if (before?.name === after.name) return;
    await copyName(dependencies, 'aggregates', after, {
      collection: 'trips',
      // A closed trip is included until it is settled, since its payable and receipt take the name from it.
      selectRecords: (query) => query.where('aggregateId', '==', after.id).where('settledAt', '==', null),
      getFields: ({ name }) => ({ aggregateName: name }),
    });
    await copyName(dependencies, 'aggregates', after, {
      collection: 'financeEntries',
      selectRecords: (query) => query.where('aggregateId', '==', after.id),
      getFields: ({ name }) => ({ partyName: name }),
    });
  },
);
