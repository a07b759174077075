import { isLiveTaxDocument, type Trip, tripCancellationInputSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendTripCommand } from '@/entities/trip';
import { useFeedback } from '@/shared/feedback';
import { FormSheet, SelectField, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useWorkspace } from '@/shared/session';
import { Notice, Text } from '@/shared/ui';

interface CancelTripSheetProps {
  trip: Trip;
  action: 'cancel' | 'abort';
  onDismiss(): void;
}

export function CancelTripSheet({ trip, action, onDismiss }: CancelTripSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const { formatMoney } = useFormatter();
  const hasAdvance = trip.advanceCents > 0;
  const form = useZodForm(tripCancellationInputSchema, {
    reason: '',
    wasAdvancePaid: hasAdvance ? null : false,
  });
  const submit = useSubmit(form, async (input) => {
    await sendTripCommand(workspace, { action, tripId: trip.id, ...input });
    showMessage(t(`trips.${action}.done`));
    onDismiss();
  });

  return (
    <FormSheet
      title={t(`trips.${action}.action`)}
      form={form}
      submit={submit}
      submitLabel={t(`trips.${action}.action`)}
      isDestructive
      onDismiss={onDismiss}
    >
      <Text variant="detail" color="muted">
        {t(`trips.${action}.message`)}
      </Text>
      <TextField control={form.control} name="reason" kind="note" label={t('common.reason')} />
      {hasAdvance && (
        <SelectField
          control={form.control}
          name="wasAdvancePaid"
          label={t('trips.advance.question', { amount: formatMoney(trip.advanceCents) })}
          choices={[
            { value: true, label: t('trips.advance.paid'), description: t('trips.advance.paidHint') },
            { value: false, label: t('trips.advance.unpaid'), description: t('trips.advance.unpaidHint') },
          ]}
        />
      )}
      {isLiveTaxDocument(trip.manifest) && (
        <Notice
          tone={action === 'abort' ? 'info' : 'warning'}
          message={t(action === 'abort' ? 'trips.deliver.manifest' : 'trips.errors.liveManifest')}
        />
      )}
    </FormSheet>
  );
}
