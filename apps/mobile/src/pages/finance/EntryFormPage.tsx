import { ENTRY_KINDS, type EntryKind, FINANCE_CATEGORIES, type FinanceEntry } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InstalmentPreview, useEntryForm } from '@/features/entries';
import { DateField, FieldRow, NumberField, SelectField, TextField } from '@/shared/form';
import { goBack, useRouteFilter } from '@/shared/navigation';
import { useRecord } from '@/shared/session';
import { Notice, SegmentedControl } from '@/shared/ui';
import { EntryLinkFields, EntryPartyFields } from '@/widgets/finance';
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
        <EntryPartyFields control={control} />
      ) : (
        <Notice
          tone="info"
          message={t(entry.source === 'load' ? 'finance.form.loadNotice' : 'finance.form.automaticNotice')}
        />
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
      {isManual && <EntryLinkFields form={form} />}
    </FormScreen>
  );
}
