import { manualBillingRequestSchema, PERMISSIONS, recordManualBilling } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

/** A callable because only the server writes `loadCharges.receivableId`. */
export const billLoadManually = defineMemberCallable(
  { roles: PERMISSIONS.financeEntries.write, requestSchema: manualBillingRequestSchema },
  ({ runTransaction }, request) => runTransaction((transaction) => recordManualBilling(transaction, request)),
);
