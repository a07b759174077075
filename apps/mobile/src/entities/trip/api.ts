import type { TripCommand } from '@eixo/domain';

import type { Workspace } from '@/shared/session';

export async function sendTripCommand(workspace: Workspace, command: TripCommand): Promise<void> {
  await workspace.call('runTripCommand', command);
}
