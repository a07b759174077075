import { discrepancyAcceptanceInputSchema, DomainError, formatReference, type Load } from '@eixo/domain';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sendTripCommand } from '@/entities/trip';
import { useFeedback } from '@/shared/feedback';
import { ReasonSheet } from '@/shared/form';
import { useRecord, useWorkspace } from '@/shared/session';
import { Card, Text, TextButton, ValueRow } from '@/shared/ui';

/** Shows the load's latest check and takes a manager's reason for letting the load go as it is. */
export function AcceptDiscrepancySheet({ load, onDismiss }: { load: Load; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const [reviewedCheck] = useState(load.check);
  const conference = useRecord('conferences', reviewedCheck?.conferenceId ?? null).data;
  const reference = formatReference('loads', load.number);

  async function accept(reason: string): Promise<void> {
    if (!reviewedCheck) throw new DomainError('trips.checkChanged');
    const { conferenceId } = reviewedCheck;
    await sendTripCommand(workspace, { action: 'acceptDiscrepancy', loadId: load.id, conferenceId, reason });
    showMessage(t('trips.discrepancy.accepted', { reference }));
  }

  return (
    <ReasonSheet
      title={t('trips.discrepancy.title', { reference })}
      schema={discrepancyAcceptanceInputSchema}
      hint={t('trips.discrepancy.hint')}
      onSubmit={accept}
      submitLabel={t('trips.discrepancy.accept')}
      onDismiss={onDismiss}
    >
      {conference && (
        <Card>
          <ValueRow
            label={t('trips.discrepancy.volumes')}
            value={t('trips.discrepancy.volumeRatio', {
              counted: conference.volumesCounted,
              expected: conference.volumesExpected,
            })}
            color={conference.volumesCounted === conference.volumesExpected ? 'text' : 'danger'}
          />
          {conference.flaggedKeys.length > 0 && (
            <ValueRow
              label={t('trips.discrepancy.flaggedKeys')}
              value={String(conference.flaggedKeys.length)}
              color="danger"
            />
          )}
          <ValueRow
            label={t('trips.discrepancy.checker')}
            value={conference.checkerName || t('common.deletedUser')}
          />
          {conference.note !== '' && <Text variant="detail">{conference.note}</Text>}
          <TextButton
            label={t('trips.discrepancy.openCheck')}
            onPress={() => {
              onDismiss();
              router.push(`/checks/${conference.id}`);
            }}
          />
        </Card>
      )}
    </ReasonSheet>
  );
}
