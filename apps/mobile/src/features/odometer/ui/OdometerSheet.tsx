import { odometerInputSchema, updateOdometer, type Vehicle } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listVehiclePlans, useReadingConfirmation } from '@/entities/vehicle';
import { useFeedback } from '@/shared/feedback';
import { FormSheet, NumberField, useSubmit, useZodForm } from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useToday, useWorkspace } from '@/shared/session';

export function OdometerSheet({ vehicle, onDismiss }: { vehicle: Vehicle; onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { confirm, showMessage } = useFeedback();
  const workspace = useWorkspace();
  const date = useToday();
  const confirmReading = useReadingConfirmation(vehicle);
  const currentDistance = formatDistance(vehicle.odometerKm);

  const confirmCorrection = (odometerKm: number): Promise<boolean> =>
    confirm({
      title: t('fleet.odometer.correctionTitle'),
      message: t('fleet.odometer.correctionMessage', {
        current: currentDistance,
        distance: formatDistance(odometerKm),
      }),
      confirmLabel: t('fleet.odometer.correctionConfirm'),
      isDestructive: true,
    });

  const form = useZodForm(odometerInputSchema, { odometerKm: null });
  const submit = useSubmit(form, async ({ odometerKm }) => {
    const isCorrection = workspace.role === 'manager' && odometerKm < vehicle.odometerKm;
    if (isCorrection && !(await confirmCorrection(odometerKm))) return;
    if (odometerKm > vehicle.odometerKm && !(await confirmReading(odometerKm, date))) return;
    const plans = await listVehiclePlans.run(workspace.cache, { vehicleId: vehicle.id });
    const planIds = plans.map(({ id }) => id);
    await workspace.write((transaction) =>
      updateOdometer(transaction, { vehicleId: vehicle.id, odometerKm, date, isCorrection, planIds }),
    );
    showMessage(t('fleet.odometer.saved'));
    onDismiss();
  });

  return (
    <FormSheet
      title={t('fleet.odometer.update')}
      form={form}
      submit={submit}
      submitLabel={t('fleet.odometer.save')}
      onDismiss={onDismiss}
    >
      <NumberField
        control={form.control}
        name="odometerKm"
        kind="integer"
        label={t('fleet.fields.odometer')}
        hint={t('fleet.odometer.current', { distance: currentDistance })}
        unit="km"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
    </FormSheet>
  );
}
