import { type AnonymizableCollection, anonymizeRecord, canWrite } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';
import type { MenuAction } from '@/shared/ui';

/** The menu entry that erases an archived record's contact and bank details, or `false` when it does not apply. */
export function useAnonymizeAction(
  collection: AnonymizableCollection,
  { id, name, archived }: { id: string; name: string; archived: boolean },
): MenuAction | false {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { confirm, showMessage } = useFeedback();

  const action = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.anonymization.title', { name }),
      message: t(`team.anonymization.${collection}`),
      confirmLabel: t('team.anonymization.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.write((transaction) => anonymizeRecord(transaction, collection, id));
    showMessage(t('team.anonymization.done'));
  });

  return (
    archived &&
    canWrite(workspace.role, collection) && {
      label: t('team.anonymization.action'),
      icon: 'eye-off-outline',
      isDestructive: true,
      onPress: action.run,
    }
  );
}
