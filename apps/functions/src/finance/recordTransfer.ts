import { applyTransfer, PERMISSIONS, transferRequestSchema } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

/** A callable because the rules allow 20 lookups per transaction, and each payment needs several. */
export const recordTransfer = defineMemberCallable(
  { roles: PERMISSIONS.payments.write, requestSchema: transferRequestSchema },
  ({ runTransaction }, request) =>
    runTransaction(async (transaction) => {
      const storedPayments = await transaction.query('payments', (query) =>
        query.where('transferId', '==', request.transferId),
      );
      await applyTransfer(transaction, request, storedPayments);
    }),
);
