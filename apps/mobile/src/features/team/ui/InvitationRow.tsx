import { type Invitation, isInvitationExpired } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addEmailBreaks } from '@/entities/person';
import { useServices } from '@/shared/services';
import { Badge, Row } from '@/shared/ui';

export function InvitationRow({
  invitation,
  onPress,
}: {
  invitation: Invitation;
  onPress?(): void;
}): ReactNode {
  const { t } = useTranslation();
  const isExpired = isInvitationExpired(invitation, useServices().clock.now());
  return (
    <Row
      icon="mail-outline"
      title={addEmailBreaks(invitation.email)}
      subtitle={t(`common.roles.${invitation.role}`)}
      badge={isExpired ? <Badge label={t('team.invitation.expired')} tone="warning" /> : undefined}
      onPress={onPress}
    />
  );
}
