import { payAggregateRequestSchema, PERMISSIONS, settleAggregateTrip } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

export const payAggregate = defineMemberCallable(
  { roles: PERMISSIONS.financeEntries.write, requestSchema: payAggregateRequestSchema },
  ({ runTransaction }, request) =>
    runTransaction(async (transaction) => {
      const { advanceEntryId } = await transaction.get('trips', request.tripId);
      const advancePayments = advanceEntryId
        ? await transaction.query('payments', (query) => query.where('entryId', '==', advanceEntryId))
        : [];
      await settleAggregateTrip(transaction, request, advancePayments);
    }),
);
