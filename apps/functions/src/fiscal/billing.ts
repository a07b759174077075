import { billLoadNow, billLoadRequestSchema, PERMISSIONS } from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

export const billLoad = defineMemberCallable(
  { roles: PERMISSIONS.financeEntries.write, requestSchema: billLoadRequestSchema },
  ({ runTransaction }, request) => runTransaction((transaction) => billLoadNow(transaction, request)),
);
