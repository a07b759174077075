import { SYSTEM_USER_ID } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useRecord } from '@/shared/session';

/** The name to show for the author `userId`, or `''` while it loads. Only managers read their colleagues. */
export function useUserName(userId: string): string {
  const { t } = useTranslation();
  const isSystem = userId === SYSTEM_USER_ID;
  const user = useRecord('users', isSystem ? null : userId).data;
  if (isSystem) return t('team.activity.automatic');
  if (user === undefined) return '';
  return user?.name || t('common.deletedUser');
}
