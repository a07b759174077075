import { isClientEditableLoad, updateLoad, type UpdateLoadRequest } from '@eixo/domain';

import type { Workspace } from '@/shared/session';

/** Saves in a client transaction where the rules allow it, and otherwise through the `updateLoad` callable. */
export async function saveLoadChanges(workspace: Workspace, request: UpdateLoadRequest): Promise<void> {
  const isSaved = await workspace.write(async (transaction) => {
    if (!(await isClientEditableLoad(transaction, request.loadId))) return false;
    await updateLoad(transaction, request);
    return true;
  });
  if (!isSaved) await workspace.call('updateLoad', request);
}
