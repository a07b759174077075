import { type DeleteRecordRequest, hasErrorCode } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { goBack } from '@/shared/navigation';
import { useWorkspace } from '@/shared/session';
import type { MenuAction } from '@/shared/ui';

type ArchivableCollection = 'customers' | 'aggregates' | 'drivers' | 'vehicles';

/** The menu entry that deletes a record after a confirmation. `onReferenced` replaces the refusal's message. */
export function useDeleteAction(
  request: DeleteRecordRequest,
  recordName: string,
  { onDeleted = goBack, onReferenced }: { onDeleted?(): void; onReferenced?(): Promise<void> } = {},
): MenuAction {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();
  const label = t('common.actions.delete');

  const action = useAction(async () => {
    const title = t('common.removal.deleteTitle', { name: recordName });
    if (
      !(await confirm({
        title,
        message: t('common.removal.deleteMessage'),
        confirmLabel: label,
        isDestructive: true,
      }))
    )
      return;
    try {
      await workspace.call('deleteRecord', request);
    } catch (error) {
      if (onReferenced && hasErrorCode(error, 'common.referenced')) return onReferenced();
      throw error;
    }
    showMessage(t('common.removal.deleted', { name: recordName }));
    onDeleted();
  });
  return { label, icon: 'trash-outline', isDestructive: true, onPress: action.run };
}

/** The Archive or Restore entry and the Delete entry, which offers archiving for a referenced record. */
export function useRemovalActions(
  collection: ArchivableCollection,
  { id, archived }: { id: string; archived: boolean },
  recordName: string,
): MenuAction[] {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();

  const toggleArchived = useAction(async () => {
    await workspace.write((transaction) => transaction.update(collection, id, { archived: !archived }));
    showMessage(t(archived ? 'common.removal.restored' : 'common.removal.archived', { name: recordName }));
  });

  async function offerArchiving(): Promise<void> {
    const title = t('common.removal.referencedTitle', { name: recordName });
    if (
      await confirm({
        title,
        message: t('common.removal.referencedMessage'),
        confirmLabel: t('common.actions.archive'),
      })
    )
      await toggleArchived.run();
  }

  return [
    {
      label: t(archived ? 'common.actions.restore' : 'common.actions.archive'),
      icon: 'archive-outline',
      onPress: toggleArchived.run,
    },
    useDeleteAction({ collection, id }, recordName, { onReferenced: archived ? undefined : offerArchiving }),
  ];
}
