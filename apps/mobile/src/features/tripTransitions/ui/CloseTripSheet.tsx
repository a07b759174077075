import {
  estimateEndOdometerKm,
  formatReference,
  getRouteKm,
  type Trip,
  tripClosingInputSchema,
  type Vehicle,
} from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sendTripCommand } from '@/entities/trip';
import { useReadingConfirmation } from '@/entities/vehicle';
import { useFeedback } from '@/shared/feedback';
import { FormSheet, NumberField, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useToday, useWorkspace } from '@/shared/session';
import { Text } from '@/shared/ui';

export function CloseTripSheet({
  trip,
  vehicle,
  onDismiss,
}: {
  trip: Trip;
  vehicle: Vehicle;
  onDismiss(): void;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  const { formatDistance } = useFormatter();
  const today = useToday();
  const confirmReading = useReadingConfirmation(vehicle);
  const form = useZodForm(tripClosingInputSchema, { endOdometerKm: estimateEndOdometerKm(trip, vehicle) });
  const submit = useSubmit(form, async (input) => {
    if (input.endOdometerKm > vehicle.odometerKm && !(await confirmReading(input.endOdometerKm, today)))
      return;
    await sendTripCommand(workspace, { action: 'close', tripId: trip.id, ...input });
    showMessage(t('trips.close.done'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('trips.close.title', { reference: formatReference('trips', trip.number) })}
      form={form}
      submit={submit}
      submitLabel={t('trips.close.action')}
      onDismiss={onDismiss}
    >
      <Text variant="detail" color="muted">
        {t('trips.close.message', { plate: vehicle.plate })}
      </Text>
      <NumberField
        control={form.control}
        name="endOdometerKm"
        kind="integer"
        label={t('trips.detail.endOdometer')}
        unit="km"
        hint={t('trips.close.hint', {
          current: formatDistance(vehicle.odometerKm),
          distance: formatDistance(getRouteKm(trip.stops)),
        })}
      />
    </FormSheet>
  );
}
