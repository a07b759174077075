import { type Invitation, INVITATION_VALIDITY_DAYS, type SentInvitation } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionError, useFeedback, useInlineAction } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useWorkspace } from '@/shared/session';
import { Button, Sheet, Text, ValueRow } from '@/shared/ui';

import { useSendInvitation } from '../model/useSendInvitation';
import { InvitationRow } from './InvitationRow';

interface InvitationSheetProps {
  invitation: Invitation;
  onSent(invitation: SentInvitation): void;
  onDismiss(): void;
}

/** Resends or revokes a pending invitation. */
export function InvitationSheet({ invitation, onSent, onDismiss }: InvitationSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { formatDateTime } = useFormatter();
  const { confirm, showMessage } = useFeedback();
  const sendInvitation = useSendInvitation();

  const resend = useInlineAction(async () => onSent(await sendInvitation(invitation.id, invitation)));
  const revoke = useInlineAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.invitation.revokeTitle'),
      message: t('team.invitation.revokeMessage', { email: invitation.email }),
      confirmLabel: t('team.invitation.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await workspace.call('revokeInvitation', { id: invitation.id });
    showMessage(t('team.invitation.revoked'));
    onDismiss();
  });

  return (
    <Sheet
      title={t('team.invitation.title')}
      onDismiss={onDismiss}
      footer={
        <>
          <ActionError action={resend.error ? resend : revoke} />
          <Button label={t('team.invitation.resend')} isLoading={resend.isRunning} onPress={resend.run} />
          <Button
            label={t('team.invitation.revoke')}
            variant="danger"
            isLoading={revoke.isRunning}
            onPress={revoke.run}
          />
        </>
      }
    >
      <InvitationRow invitation={invitation} />
      <ValueRow label={t('team.invitation.validUntil')} value={formatDateTime(invitation.expiresAt)} />
      <Text variant="detail" color="muted">
        {t('team.invitation.resendHint', { dayCount: INVITATION_VALIDITY_DAYS })}
      </Text>
    </Sheet>
  );
}
