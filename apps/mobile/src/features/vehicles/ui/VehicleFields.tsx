import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import { BODY_TYPES, VEHICLE_KINDS, type VehicleInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, NumberField, SelectField, SwitchField, TextField } from '@/shared/form';

interface VehicleFieldsProps {
  control: Control<VehicleInput>;
}

/** The fields that every vehicle needs. An existing vehicle's odometer is updated from its detail screen. */
export function VehicleFields({ control, isNew }: VehicleFieldsProps & { isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <TextField control={control} name="plate" kind="code" label={t('fleet.fields.plate')} />
        {isNew && (
          <NumberField
            control={control}
            name="odometerKm"
            kind="integer"
            label={t('fleet.fields.odometer')}
            unit="km"
          />
        )}
      </FieldRow>
      <TextField control={control} name="model" kind="name" label={t('fleet.fields.model')} />
      <SwitchField
        control={control}
        name="owned"
        label={t('fleet.fields.owned')}
        hint={t('fleet.fields.ownedHint')}
      />
    </>
  );
}

/** What trips, the minimum freight and the manifest need to know of a vehicle. */
export function VehicleSpecificationFields({ control }: VehicleFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <SelectField
          control={control}
          name="kind"
          label={t('fleet.fields.kind')}
          choices={VEHICLE_KINDS.map((value) => ({ value, label: t(`fleet.vehicleKinds.${value}`) }))}
        />
        <SelectField
          control={control}
          name="bodyType"
          label={t('fleet.fields.bodyType')}
          choices={BODY_TYPES.map((value) => ({ value, label: t(`fleet.bodyTypes.${value}`) }))}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="capacityKg"
          label={t('fleet.fields.capacity')}
          unit="kg"
          isOptional
        />
        <NumberField control={control} name="tareKg" label={t('fleet.fields.tare')} unit="kg" isOptional />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="axleCount"
          kind="integer"
          label={t('fleet.fields.axles')}
          isOptional
        />
        <SelectField
          control={control}
          name="licenseState"
          label={t('fleet.fields.licenseState')}
          isOptional
          choices={[
            { value: '', label: t('common.none') },
            ...getStates().map(({ code, name }) => ({ value: code, label: `${code} · ${name}` })),
          ]}
        />
      </FieldRow>
    </>
  );
}
