import type { User } from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/shared/session';
import { Avatar, Badge, memoizeRow, Row } from '@/shared/ui';

export const MemberRow = memoizeRow(function MemberRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const isCurrentUser = useCurrentUser().id === user.id;
  return (
    <Row
      leading={<Avatar name={user.name} />}
      title={isCurrentUser ? t('team.users.you', { name: user.name }) : user.name}
      subtitle={t(`common.roles.${user.role}`)}
      badge={user.active ? undefined : <Badge label={t('team.member.inactive')} tone="neutral" />}
      onPress={() => router.push(`/company/users/${user.id}`)}
    />
  );
});
