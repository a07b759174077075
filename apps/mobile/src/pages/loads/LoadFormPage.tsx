import { isLiveTaxDocument, listLockedLoadFields, type Load, type LoadCharge } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoadWithCharge } from '@/entities/load';
import { CustomerPickerField } from '@/features/customers';
import { FiscalFields, InvoiceKeysField, ManifestFields, useLoadForm } from '@/features/loads';
import { FieldRow, Input, leaveSavedForm, NumberField, TextField } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { Notice } from '@/shared/ui';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function NewLoadPage(): ReactNode {
  return <LoadForm charge={null} />;
}

export function EditLoadPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('loads.edit')} query={useLoadWithCharge(id)}>
      {(records) => <LoadForm {...records} />}
    </RecordScreen>
  );
}

function LoadForm({ load, charge }: { load?: Load; charge: LoadCharge | null }): ReactNode {
  const { t } = useTranslation();
  const { section } = useLocalSearchParams<{ section?: string }>();
  const { form, loadId, submit } = useLoadForm({
    load,
    charge,
    onSaved: (id) => leaveSavedForm(form, load ? goBack : () => router.replace(`/loads/${id}`)),
  });
  const { control } = form;
  const lockedFields = new Set(load && listLockedLoadFields(load, charge));
  // A link to a missing fiscal field puts that section first, where it is visible without scrolling.
  const startsWithFiscalFields = section === 'fiscal';
  const fiscalFields =
    load && lockedFields.has('sender') ? (
      <ManifestFields control={control} load={load} />
    ) : (
      <FiscalFields form={form} isInitiallyOpen={startsWithFiscalFields} />
    );

  return (
    <FormScreen
      title={t(load ? 'loads.edit' : 'loads.new')}
      form={form}
      submits={[{ label: t('loads.save'), action: submit }]}
    >
      {startsWithFiscalFields && fiscalFields}
      {load && lockedFields.size > 0 && (
        <Notice
          tone="info"
          icon="lock-closed"
          message={t(
            isLiveTaxDocument(load.taxDocument)
              ? 'loads.form.lockedByDocument'
              : 'loads.errors.lockedByDeparture',
          )}
        />
      )}
      {lockedFields.has('customerId') ? (
        <Input label={t('loads.fields.customer')} value={load?.customerName} readOnly />
      ) : (
        <CustomerPickerField control={control} name="customerId" label={t('loads.fields.customer')} />
      )}
      <TextField
        control={control}
        name="description"
        label={t('loads.fields.description')}
        readOnly={lockedFields.has('description')}
      />
      <FieldRow>
        <TextField control={control} name="origin" kind="name" label={t('loads.fields.origin')} />
        <TextField control={control} name="destination" kind="name" label={t('loads.fields.destination')} />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="volumeCount"
          kind="integer"
          label={t('loads.fields.volumes')}
          readOnly={lockedFields.has('volumeCount')}
        />
        <NumberField
          control={control}
          name="weightKg"
          label={t('loads.fields.weight')}
          unit="kg"
          readOnly={lockedFields.has('weightKg')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="cargoValueCents"
          kind="money"
          label={t('loads.fields.cargoValue')}
          readOnly={lockedFields.has('cargoValueCents')}
        />
        <NumberField
          control={control}
          name="chargeCents"
          kind="money"
          label={t('loads.fields.charge')}
          hint={
            charge?.receivableId && !lockedFields.has('chargeCents')
              ? t('loads.form.chargeIsBilled')
              : undefined
          }
          readOnly={lockedFields.has('chargeCents')}
        />
      </FieldRow>
      <InvoiceKeysField form={form} loadId={loadId} isLocked={lockedFields.has('invoiceKeys')} />
      {!startsWithFiscalFields && fiscalFields}
    </FormScreen>
  );
}
