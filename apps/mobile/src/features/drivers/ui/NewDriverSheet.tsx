import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CreateSheetProps, FormSheet } from '@/shared/form';

import { useDriverForm } from '../model/useDriverForm';
import { DriverFields } from './DriverFields';

export function NewDriverSheet({ initialText, onCreated, onDismiss }: CreateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, submit } = useDriverForm({ initialName: initialText, onSaved: onCreated });
  return (
    <FormSheet
      title={t('trips.drivers.new')}
      form={form}
      submit={submit}
      submitLabel={t('trips.drivers.save')}
      onDismiss={onDismiss}
    >
      <DriverFields control={form.control} />
    </FormSheet>
  );
}
