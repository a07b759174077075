import { markEntriesReminded, markRemindedRequestSchema, PERMISSIONS } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

/** A callable because a client transaction sends one request per entry that it reads. */
export const markReminded = defineMemberCallable(
  { roles: PERMISSIONS.financeEntries.write, requestSchema: markRemindedRequestSchema },
  ({ runTransaction }, { entryIds }) =>
    runTransaction((transaction) => markEntriesReminded(transaction, entryIds)),
);
