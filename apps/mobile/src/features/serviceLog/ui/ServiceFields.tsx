import { SERVICE_TYPES, type ServiceInput, type Vehicle } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoField } from '@/entities/photo';
import { listVehiclePlans } from '@/entities/vehicle';
import {
  DateField,
  FieldFrame,
  FieldRow,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from '@/shared/form';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useToday } from '@/shared/session';

interface ServiceControlProps {
  control: Control<ServiceInput>;
}

export function ServiceFields({ control, vehicle }: ServiceControlProps & { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const today = useToday();
  const type = useWatch({ control, name: 'type' });
  const plans = useLocalQuery(listVehiclePlans, { vehicleId: vehicle.id }).data;

  return (
    <>
      <SelectField
        control={control}
        name="type"
        label={t('fleet.fields.type')}
        hint={plans?.some((plan) => plan.type === type) ? t('fleet.service.resetsPlan') : undefined}
        choices={SERVICE_TYPES.map((value) => ({ value, label: t(`fleet.serviceTypes.${value}`) }))}
      />
      <FieldRow>
        <DateField control={control} name="date" label={t('fleet.fields.date')} maximumDate={today} />
        <NumberField
          control={control}
          name="odometerKm"
          kind="integer"
          label={t('fleet.fields.odometer')}
          hint={t('fleet.odometer.current', { distance: formatDistance(vehicle.odometerKm) })}
          unit="km"
        />
      </FieldRow>
      <FieldRow>
        {type === 'refuelling' && (
          <NumberField
            control={control}
            name="litres"
            label={t('fleet.fields.litres')}
            hint={t('fleet.service.litresHint')}
            unit="L"
          />
        )}
        <NumberField
          control={control}
          name="costCents"
          kind="money"
          label={t('fleet.fields.cost')}
          isOptional
        />
      </FieldRow>
      <TextField
        control={control}
        name="supplierName"
        kind="name"
        label={t('fleet.fields.supplier')}
        isOptional
      />
      <PayableFields control={control} />
      <ServicePhotoField control={control} />
      <TextField control={control} name="note" kind="note" label={t('fleet.fields.note')} isOptional />
    </>
  );
}

function PayableFields({ control }: ServiceControlProps): ReactNode {
  const { t } = useTranslation();
  const [costCents, isPaid] = useWatch({ control, name: ['costCents', 'isPaid'] });
  if (!costCents) return null;
  return (
    <>
      <SwitchField
        control={control}
        name="isPaid"
        label={t('fleet.fields.isPaid')}
        hint={t('fleet.fields.isPaidHint')}
      />
      {!isPaid && (
        <DateField
          control={control}
          name="dueDate"
          label={t('fleet.fields.dueDate')}
          hint={t('fleet.fields.dueDateHint')}
          isOptional
        />
      )}
    </>
  );
}

function ServicePhotoField({ control }: ServiceControlProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'photoPaths' });
  return (
    <FieldFrame label={t('fleet.fields.photos')} isOptional>
      <PhotoField photoPaths={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
