import { payAggregateRequestSchema, PERMISSIONS, settleAggregateTrip } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import { queryAdvancePayments } from './queryAdvancePayments';

export const payAggregate = defineMemberCallable(
  { roles: PERMISSIONS.financeEntries.write, requestSchema: payAggregateRequestSchema },
  ({ runTransaction }, request) =>
    runTransaction(async (transaction) => {
      const trip = await transaction.get('trips', request.tripId);
      await settleAggregateTrip(transaction, request, await queryAdvancePayments(transaction, trip));
    }),
);
