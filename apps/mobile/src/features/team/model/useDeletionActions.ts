import type { User } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { type Action, useAction, useFeedback } from '@/shared/feedback';
import { goBack } from '@/shared/navigation';
import { useWorkspace } from '@/shared/session';

/** The signed-in user's actions on their own deletion request. */
export function useDeletionRequestActions(): { request: Action; withdraw: Action } {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();

  return {
    request: useAction(async () => {
      const isConfirmed = await confirm({
        title: t('team.deletion.requestTitle'),
        message: t('team.deletion.requestMessage'),
        confirmLabel: t('team.deletion.requestConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await workspace.call('requestDeletion', {});
      showMessage(t('team.deletion.requested'));
    }),
    withdraw: useAction(async () => {
      await workspace.call('withdrawDeletion', {});
      showMessage(t('team.deletion.withdrawn'));
    }),
  };
}

/** A manager's confirmation, which erases `user`. */
export function useEraseAction({ id, name }: User): Action {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();

  return useAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.deletion.confirmTitle', { name }),
      message: t('team.deletion.confirmMessage'),
      confirmLabel: t('team.deletion.confirmLabel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.call('confirmDeletion', { userId: id });
    showMessage(t('team.deletion.done'));
    // Erasing oneself closes the workspace and every screen in it.
    if (id !== workspace.actor.userId) goBack();
  });
}
