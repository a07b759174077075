import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerPickerField } from '@/features/customers';
import {
  LastPriceRow,
  LiveFreightBreakdown,
  LiveFreightTotal,
  type QuoteFormSource,
  QuoteRateFields,
  useQuoteForm,
} from '@/features/quotes';
import { DateField, FieldRow, leaveSavedForm, NumberField, TextField } from '@/shared/form';
import { goBack } from '@/shared/navigation';
import { useCompany, useRecord, useToday } from '@/shared/session';
import { FormScreen, RecordScreen } from '@/widgets/screen';

export function NewQuotePage(): ReactNode {
  const { t } = useTranslation();
  const { customerId, templateId } = useLocalSearchParams<{ customerId?: string; templateId?: string }>();
  const template = useRecord('quotes', templateId ?? null);
  const title = t('quotes.new');
  if (!templateId) return <QuoteFormLoader title={title} customerId={customerId} />;
  return (
    <RecordScreen title={title} query={template}>
      {(quote) => <QuoteFormLoader title={title} template={quote} />}
    </RecordScreen>
  );
}

export function EditQuotePage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('quotes.edit');
  return (
    <RecordScreen title={title} query={useRecord('quotes', id)}>
      {(quote) => <QuoteFormLoader title={title} quote={quote} />}
    </RecordScreen>
  );
}

type QuoteFormProps = QuoteFormSource & { title: string };

function QuoteFormLoader(props: Omit<QuoteFormProps, 'companyRates'>): ReactNode {
  return (
    <RecordScreen title={props.title} query={useRecord('companyRates', useCompany().id)}>
      {(companyRates) => <QuoteForm {...props} companyRates={companyRates} />}
    </RecordScreen>
  );
}

function QuoteForm({ title, ...source }: QuoteFormProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { form, quoteId, saveDraft, send } = useQuoteForm(source, (id) =>
    leaveSavedForm(form, source.quote ? goBack : () => router.replace(`/quotes/${id}`)),
  );
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      summary={<LiveFreightTotal control={control} />}
      submits={[
        { label: t('quotes.actions.saveDraft'), action: saveDraft },
        { label: t('quotes.actions.send'), action: send },
      ]}
    >
      <CustomerPickerField control={control} name="customerId" label={t('quotes.fields.customer')} />
      <FieldRow>
        <TextField control={control} name="origin" kind="name" label={t('quotes.fields.origin')} />
        <TextField control={control} name="destination" kind="name" label={t('quotes.fields.destination')} />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="distanceKm" label={t('quotes.fields.distance')} unit="km" />
        <NumberField control={control} name="weightKg" label={t('quotes.fields.weight')} unit="kg" />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="cargoValueCents"
          kind="money"
          label={t('quotes.fields.cargoValue')}
        />
        <NumberField control={control} name="tollsCents" kind="money" label={t('quotes.fields.tolls')} />
      </FieldRow>
      <QuoteRateFields form={form} companyRates={source.companyRates} />
      <LiveFreightBreakdown control={control} />
      <LastPriceRow form={form} quoteId={quoteId} />
      <DateField
        control={control}
        name="validUntil"
        label={t('quotes.fields.validUntil')}
        minimumDate={today}
      />
    </FormScreen>
  );
}
