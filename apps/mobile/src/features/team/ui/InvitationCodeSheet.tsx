import {
  DomainError,
  formatInvitationCode,
  INVITATION_VALIDITY_DAYS,
  type SentInvitation,
} from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { useErrorMessage } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { ButtonRow, Notice, Sheet, SummaryCard, Text } from '@/shared/ui';

/** The only place where a code is shown: the server keeps just its hash. */
export function InvitationCodeSheet({
  invitation: { email, code, message, mailError },
  onDismiss,
}: {
  invitation: SentInvitation;
  onDismiss(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { showMessage } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const formattedCode = formatInvitationCode(code);

  const share = useAction(() => documents.shareText(message));
  const copy = useAction(async () => {
    await documents.copyText(formattedCode);
    showMessage(t('common.copied'));
  });

  return (
    <Sheet
      title={t('team.invitation.codeTitle')}
      onDismiss={onDismiss}
      footer={
        <ButtonRow
          buttons={[
            {
              label: t('common.actions.copy'),
              icon: 'copy-outline',
              variant: 'secondary',
              onPress: copy.run,
            },
            { label: t('common.actions.share'), icon: 'share-outline', onPress: share.run },
          ]}
        />
      }
    >
      <SummaryCard>
        <Text selectable fitsWidth variant="headline" align="center" tabular style={{ letterSpacing: 1.5 }}>
          {formattedCode}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {t('team.invitation.codeHint', { email, dayCount: INVITATION_VALIDITY_DAYS })}
        </Text>
      </SummaryCard>
      {mailError ? (
        <Notice tone="warning" message={getErrorMessage(new DomainError(mailError.code, mailError.params))} />
      ) : (
        <Notice tone="success" message={t('team.invitation.mailed')} />
      )}
    </Sheet>
  );
}
