import {
  cancelEntry,
  cancelEntryRequestSchema,
  cancelSettlementRequestSchema,
  cancelTripSettlement,
  PERMISSIONS,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

const roles = PERMISSIONS.financeEntries.write;

/** A callable because it also clears a server-only field of the entry's source. */
export const cancelAutomaticEntry = defineMemberCallable(
  { roles, requestSchema: cancelEntryRequestSchema },
  ({ runTransaction }, { entryId }) => runTransaction((transaction) => cancelEntry(transaction, entryId)),
);

/** Also reopens a settlement that has a zero balance, and so no payable to cancel. */
export const cancelSettlement = defineMemberCallable(
  { roles, requestSchema: cancelSettlementRequestSchema },
  ({ runTransaction }, request) =>
    runTransaction((transaction) => cancelTripSettlement(transaction, request)),
);
