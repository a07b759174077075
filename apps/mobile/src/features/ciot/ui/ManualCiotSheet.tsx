import { manualCiotInputSchema, type Trip } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendTripCommand } from '@/entities/trip';
import { useFeedback } from '@/shared/feedback';
import { FormSheet, TextField, useSubmit, useZodForm } from '@/shared/form';
import { useWorkspace } from '@/shared/session';

export function ManualCiotSheet({ trip, onDismiss }: { trip: Trip; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const form = useZodForm(manualCiotInputSchema, { ciotCode: trip.ciotCode ?? '' });
  const submit = useSubmit(form, async ({ ciotCode }) => {
    await sendTripCommand(workspace, { action: 'recordCiot', tripId: trip.id, ciotCode });
    showMessage(t('trips.ciot.recorded'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('trips.ciot.enter')}
      form={form}
      submit={submit}
      submitLabel={t('trips.ciot.save')}
      onDismiss={onDismiss}
    >
      <TextField
        control={form.control}
        name="ciotCode"
        kind="code"
        label={t('trips.ciot.code')}
        hint={t('trips.ciot.codeHint')}
      />
    </FormSheet>
  );
}
