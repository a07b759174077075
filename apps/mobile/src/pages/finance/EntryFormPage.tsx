import {
  ENTRY_KINDS,
  type EntryInput,
  type EntryKind,
  FINANCE_CATEGORIES,
  type FinanceEntry,
  PARTY_KINDS,
} from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AggregatePickerField } from '@/entities/aggregate';
import { LoadPickerField } from '@/entities/load';
import { TripPickerField } from '@/entities/trip';
import { VehiclePickerField } from '@/entities/vehicle';
import { CustomerPickerField } from '@/features/customers';
import { InstalmentPreview, useEntryForm } from '@/features/entries';
import { DateField, FieldRow, NumberField, SelectField, TextField } from '@/shared/form';
import { goBack, useRouteFilter } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { FilterChips, Notice, Section, SegmentedControl } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function NewEntryPage(): ReactNode {
  const [kind] = useRouteFilter('kind', ENTRY_KINDS);
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  return <EntryForm initialKind={kind} initialTripId={tripId} />;
}

export function EditEntryPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('finance.form.edit')} query={useRecord('financeEntries', id)}>
      {(entry) => <EntryForm entry={entry} initialKind={entry.kind} />}
    </RecordScreen>
  );
}

interface EntryFormProps {
  entry?: FinanceEntry;
  initialKind: EntryKind;
  initialTripId?: string;
}

function EntryForm(props: EntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { entry } = props;
  const { form, submit, changeKind } = useEntryForm({
    ...props,
    onSaved: (id) => (entry ? goBack() : router.replace(`/finance/${id}`)),
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const isManual = !entry || entry.source === 'manual';

  return (
    <FormScreen
      title={t(entry ? 'finance.form.edit' : 'finance.form.new')}
      form={form}
      submits={[{ label: t('finance.form.save'), action: submit }]}
    >
      {!entry && (
        <SegmentedControl
          choices={ENTRY_KINDS.map((value) => ({ value, label: t(`finance.kind.${value}`) }))}
          value={kind}
          onChange={changeKind}
        />
      )}
      {isManual ? (
        <PartyFields control={control} />
      ) : (
        <Notice tone="info" message={t('finance.form.automaticNotice')} />
      )}
      <FieldRow>
        <NumberField
          control={control}
          name="amountCents"
          kind="money"
          label={t('finance.fields.amount')}
          readOnly={!isManual}
        />
        <DateField control={control} name="dueDate" label={t('finance.fields.dueDate')} />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="category"
          label={t('finance.fields.category')}
          choices={FINANCE_CATEGORIES.map((value) => ({ value, label: t(`finance.categories.${value}`) }))}
        />
        {!entry && (
          <NumberField
            control={control}
            name="instalmentCount"
            kind="integer"
            label={t('finance.fields.instalments')}
          />
        )}
      </FieldRow>
      <InstalmentPreview control={control} />
      <TextField control={control} name="description" label={t('finance.fields.description')} isOptional />
      {isManual && (
        <Section title={t('finance.form.links')}>
          <LoadPickerField control={control} name="loadId" label={t('finance.fields.load')} isOptional />
          <TripPickerField control={control} name="tripId" label={t('finance.fields.trip')} isOptional />
          <VehiclePickerField
            control={control}
            name="vehicleId"
            label={t('finance.fields.vehicle')}
            isOptional
          />
        </Section>
      )}
    </FormScreen>
  );
}

function PartyFields({ control }: { control: Control<EntryInput> }): ReactNode {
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
