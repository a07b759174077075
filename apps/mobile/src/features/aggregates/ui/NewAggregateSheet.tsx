import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CreateSheetProps, FormSheet } from '@/shared/form';

import { useAggregateForm } from '../model/useAggregateForm';
import { AggregateFields } from './AggregateFields';

export function NewAggregateSheet({ initialText, onCreated, onDismiss }: CreateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useAggregateForm({ initialName: initialText, onSaved: onCreated });
  return (
    <FormSheet
      title={t('trips.aggregates.new')}
      form={form}
      submit={submit}
      submitLabel={t('trips.aggregates.save')}
      onDismiss={onDismiss}
    >
      <AggregateFields control={form.control} />
    </FormSheet>
  );
}
