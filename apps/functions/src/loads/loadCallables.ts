import * as domain from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';

const roles = domain.PERMISSIONS.loads.write;

/** Edits a load that has a trip, a check, a live transport document or a receivable. */
export const updateLoad = defineMemberCallable(
  { roles, requestSchema: domain.updateLoadRequestSchema },
  ({ runTransaction }, request) => runTransaction((transaction) => domain.updateLoad(transaction, request)),
);

/** A callable because the rules let a client transaction take only one number. */
export const importLoads = defineMemberCallable(
  { roles, requestSchema: domain.importLoadsRequestSchema },
  ({ runTransaction }, request) => runTransaction((transaction) => domain.importLoads(transaction, request)),
);

export const cancelLoad = defineMemberCallable(
  { roles, requestSchema: domain.cancelLoadRequestSchema },
  ({ runTransaction }, { loadId }) => runTransaction((transaction) => domain.cancelLoad(transaction, loadId)),
);
