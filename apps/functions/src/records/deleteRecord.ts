import {
  canWrite,
  type CollectionName,
  type DeleteRecordRequest,
  deleteRecordRequestSchema,
  DomainError,
  getPlateReservationId,
  ROLES,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import type { ServerTransaction } from '../core/transaction';

type Reference = [collection: CollectionName, field: string, operator?: 'array-contains'];

/** The fields through which other records refer to a record of each collection. */
const REFERENCES: Record<DeleteRecordRequest['collection'], Reference[]> = {
  customers: [
    ['quotes', 'customerId'],
    ['loads', 'customerId'],
    ['financeEntries', 'customerId'],
    ['collectionNotes', 'customerId'],
  ],
  aggregates: [
    ['trips', 'aggregateId'],
    ['financeEntries', 'aggregateId'],
  ],
  drivers: [['trips', 'driverId']],
  vehicles: [
    ['trips', 'vehicleId'],
    ['trips', 'trailerIds', 'array-contains'],
    ['aggregates', 'vehicleId'],
    ['serviceRecords', 'vehicleId'],
    ['financeEntries', 'vehicleId'],
  ],
  maintenancePlans: [],
  quotes: [['loads', 'quoteId']],
  loads: [
    ['quotes', 'loadId'],
    ['trips', 'loadIds', 'array-contains'],
    ['conferences', 'loadId'],
    ['taxDocuments', 'loadId'],
    ['financeEntries', 'loadId'],
  ],
};

/** Deletes a record that nothing refers to, with the records that exist only for it. */
export const deleteRecord = defineMemberCallable(
  { roles: ROLES, requestSchema: deleteRecordRequestSchema },
  async ({ user, runTransaction }, { collection, id }) => {
    if (!canWrite(user.role, collection)) throw new DomainError('common.permissionDenied');

    await runTransaction(async (transaction) => {
      if (!(await transaction.find(collection, id))) return;
      for (const [referringCollection, field, operator = '==' as const] of REFERENCES[collection]) {
        const referrers = await transaction.query(referringCollection, (query) =>
          query.where(field, operator, id).limit(1),
        );
        if (referrers.length > 0) throw new DomainError('common.referenced', { referringCollection });
      }
      await deleteDependents(transaction, { collection, id });
      await transaction.delete(collection, id);
    });
  },
);

async function deleteDependents(
  transaction: ServerTransaction,
  { collection, id }: DeleteRecordRequest,
): Promise<void> {
  if (collection === 'loads') await transaction.delete('loadCharges', id);
  if (collection === 'aggregates') await transaction.delete('aggregateBankAccounts', id);
  if (collection !== 'vehicles') return;

  const { plateKey } = await transaction.get('vehicles', id);
  await transaction.upsert('plateReservations', getPlateReservationId(transaction, plateKey), {
    vehicleId: null,
  });
  for (const plan of await transaction.query('maintenancePlans', (query) =>
    query.where('vehicleId', '==', id),
  )) {
    await transaction.delete('maintenancePlans', plan.id);
  }
}
