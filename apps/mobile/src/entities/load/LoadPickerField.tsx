import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField, type PickerFieldProps } from '@/shared/form';

import { getLoadTitle, useLoadDescription } from './LoadRow';
import { listLoads } from './queries';

export function LoadPickerField<Values extends FieldValues>(props: PickerFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const describeLoad = useLoadDescription();
  return (
    <PickerField
      {...props}
      collection="loads"
      getValueText={getLoadTitle}
      query={listLoads}
      describeItem={describeLoad}
      empty={{ icon: 'cube-outline', title: t('loads.list.emptyTitle'), hint: t('loads.list.emptyHint') }}
    />
  );
}
