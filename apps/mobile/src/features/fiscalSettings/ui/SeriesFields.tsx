import { getNextDocumentNumber, getSeriesCounterId, type TaxDocument } from '@eixo/domain';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow, NumberField } from '@/shared/form';
import { useWorkspace } from '@/shared/session';

import { fetchLastNumber } from '../api/fetchLastNumber';
import { type SettingsFieldsProps, useFieldProps } from './useFieldProps';

/** The series and first number of `kind`, and while online the number that its next document would take. */
export function SeriesFields({
  control,
  kind,
}: SettingsFieldsProps & { kind: TaxDocument['kind'] }): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const bindField = useFieldProps(control);
  const [environment, series, firstNumber] = useWatch({
    control,
    name: ['environment', `${kind}Series`, `${kind}FirstNumber`],
  });
  const counterId = getSeriesCounterId(workspace.actor.companyId, kind, { environment, series });
  const { data: lastNumber } = useQuery({
    queryKey: ['lastDocumentNumber', counterId],
    queryFn: () => fetchLastNumber(workspace, counterId),
    enabled: Number.isInteger(series),
    staleTime: 0,
  });
  const hint =
    lastNumber !== undefined && Number.isInteger(firstNumber)
      ? t('sefaz.numbering.nextNumber', { number: getNextDocumentNumber(lastNumber, firstNumber) })
      : undefined;

  return (
    <FieldRow>
      <NumberField {...bindField(`${kind}Series`)} kind="integer" />
      <NumberField {...bindField(`${kind}FirstNumber`)} kind="integer" hint={hint} />
    </FieldRow>
  );
}
