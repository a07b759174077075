import type { Address } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ButtonField, FieldRow, PickerSheet, TextField } from '@/shared/form';

import { searchCities } from './queries';

/** The fields of the `Address` at `name`, with its city chosen from the IBGE list. */
export function AddressFields<Values extends FieldValues>({
  control,
  name,
}: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactNode {
  const { t } = useTranslation();
  const getPath = (field: keyof Address): FieldPath<Values> => `${name}.${field}` as FieldPath<Values>;
  const cityCode = useController({ control, name: getPath('cityCode') });
  const cityName = useController({ control, name: getPath('cityName') }).field;
  const state = useController({ control, name: getPath('state') }).field;
  const [isPickingCity, setIsPickingCity] = useState(false);

  return (
    <>
      <TextField control={control} name={getPath('street')} kind="name" label={t('common.address.street')} />
      <FieldRow>
        <TextField control={control} name={getPath('number')} label={t('common.address.number')} />
        <TextField
          control={control}
          name={getPath('postalCode')}
          kind="digits"
          label={t('common.address.postalCode')}
        />
      </FieldRow>
      <TextField
        control={control}
        name={getPath('district')}
        kind="name"
        label={t('common.address.district')}
      />
      <ButtonField
        label={t('common.address.city')}
        valueText={cityName.value ? `${cityName.value}, ${state.value}` : null}
        errorCode={cityCode.fieldState.error?.message}
        onPress={() => setIsPickingCity(true)}
      />
      {isPickingCity && (
        <PickerSheet
          title={t('common.address.city')}
          query={searchCities}
          describeItem={(city) => ({ title: `${city.name}, ${city.state}` })}
          empty={{
            icon: 'location-outline',
            title: t('common.address.city'),
            hint: t('common.address.cityHint'),
          }}
          onDismiss={() => setIsPickingCity(false)}
          onSelect={(city) => {
            setIsPickingCity(false);
            cityCode.field.onChange(city.id);
            cityName.onChange(city.name);
            state.onChange(city.state);
          }}
        />
      )}
    </>
  );
}
