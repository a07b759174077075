import { formatReference, tripDeliveryInputSchema } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getLoadTitle } from '@/entities/load';
import { sendTripCommand, type TripOverview } from '@/entities/trip';
import { useFeedback } from '@/shared/feedback';
import { FormSheet, SwitchRow, useSubmit, useZodForm } from '@/shared/form';
import { useWorkspace } from '@/shared/session';
import { Notice, RowGroup, Text } from '@/shared/ui';

export function DeliverTripSheet({
  overview: { trip, loads },
  onDismiss,
}: {
  overview: TripOverview;
  onDismiss(): void;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const form = useZodForm(tripDeliveryInputSchema, { refusedLoadIds: [] });
  const { value: refusedLoadIds, onChange } = useController({
    control: form.control,
    name: 'refusedLoadIds',
  }).field;
  const submit = useSubmit(form, async (input) => {
    await sendTripCommand(workspace, { action: 'deliver', tripId: trip.id, ...input });
    showMessage(t('trips.deliver.done'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('trips.deliver.title', { reference: formatReference('trips', trip.number) })}
      form={form}
      submit={submit}
      submitLabel={t('trips.deliver.submit')}
      onDismiss={onDismiss}
    >
      <Text variant="detail" color="muted">
        {t(loads.length > 0 ? 'trips.deliver.message' : 'trips.deliver.messageWithoutLoads')}
      </Text>
      {loads.length > 0 && (
        <RowGroup>
          {loads.map((load) => {
            const isRefused = refusedLoadIds.includes(load.id);
            return (
              <SwitchRow
                key={load.id}
                label={getLoadTitle(load)}
                hint={t(isRefused ? 'trips.deliver.loadRefused' : 'trips.deliver.loadDelivered')}
                value={!isRefused}
                onChange={(isDelivered) =>
                  onChange(
                    isDelivered
                      ? refusedLoadIds.filter((id) => id !== load.id)
                      : [...refusedLoadIds, load.id],
                  )
                }
              />
            );
          })}
        </RowGroup>
      )}
      {trip.manifest?.status === 'authorized' && <Notice tone="info" message={t('trips.deliver.manifest')} />}
    </FormSheet>
  );
}
