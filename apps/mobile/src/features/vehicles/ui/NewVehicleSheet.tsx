import { normalizePlate, type VehicleInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CreateSheetProps, FormSheet } from '@/shared/form';

import { useVehicleForm } from '../model/useVehicleForm';
import { VehicleFields } from './VehicleFields';

export function NewVehicleSheet({
  initialText,
  onCreated,
  onDismiss,
  owned = true,
  kind = 'truck',
}: CreateSheetProps & Partial<Pick<VehicleInput, 'owned' | 'kind'>>): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useVehicleForm({
    initialValues: normalizePlate(initialText)
      ? { owned, kind, plate: initialText.toUpperCase() }
      : { owned, kind, model: initialText },
    onSaved: onCreated,
  });
  return (
    <FormSheet
      title={t('fleet.vehicle.new')}
      form={form}
      submit={submit}
      submitLabel={t('fleet.vehicle.save')}
      onDismiss={onDismiss}
    >
      <VehicleFields control={form.control} isNew />
    </FormSheet>
  );
}
