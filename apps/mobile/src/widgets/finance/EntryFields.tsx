import { type EntryInput, PARTY_KINDS } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AggregatePickerField } from '@/entities/aggregate';
import { LoadPickerField } from '@/entities/load';
import { TripPickerField } from '@/entities/trip';
import { VehiclePickerField } from '@/entities/vehicle';
import { CustomerPickerField } from '@/features/customers';
import { AggregatePaymentNotice, LoadPurposeField } from '@/features/entries';
import { type Form, TextField } from '@/shared/form';
import { FilterChips, Section } from '@/shared/ui';

export function EntryPartyFields({ control }: { control: Control<EntryInput> }): ReactNode {
  const { t } = useTranslation();
  const { value: partyKind, onChange } = useController({ control, name: 'partyKind' }).field;
  return (
    <>
      <FilterChips
        choices={PARTY_KINDS.map((value) => ({ value, label: t(`finance.partyKinds.${value}`) }))}
        value={partyKind}
        onChange={onChange}
      />
      {partyKind === 'customer' && (
        <CustomerPickerField control={control} name="customerId" label={t('finance.partyKinds.customer')} />
      )}
      {partyKind === 'aggregate' && (
        <AggregatePickerField
          control={control}
          name="aggregateId"
          label={t('finance.partyKinds.aggregate')}
        />
      )}
      {partyKind === 'other' && (
        <TextField control={control} name="partyName" kind="name" label={t('finance.fields.partyName')} />
      )}
    </>
  );
}

export function EntryLinkFields({ form }: { form: Form<EntryInput> }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <Section title={t('finance.form.links')}>
      <LoadPickerField control={control} name="loadId" label={t('finance.fields.load')} isOptional />
      <LoadPurposeField form={form} />
      <TripPickerField control={control} name="tripId" label={t('finance.fields.trip')} isOptional />
      <AggregatePaymentNotice control={control} />
      <VehiclePickerField control={control} name="vehicleId" label={t('finance.fields.vehicle')} isOptional />
    </Section>
  );
}
