import { getPresetPeriod, type PeriodPreset, type ReportBasis, type ReportPeriod } from '@eixo/domain';
import { useState } from 'react';

import type { LedgerScope } from '@/entities/report';
import { useToday } from '@/shared/session';

export interface ReportScopeState {
  scope: LedgerScope;
  preset: PeriodPreset | 'custom';
  selectPeriod(selection: PeriodPreset | ReportPeriod): void;
  selectBasis(basis: ReportBasis): void;
}

export function useReportScope(): ReportScopeState {
  const today = useToday();
  const [selection, selectPeriod] = useState<PeriodPreset | ReportPeriod>('halfYear');
  const [basis, selectBasis] = useState<ReportBasis>('dueDate');
  const isPreset = typeof selection === 'string';
  return {
    scope: { ...(isPreset ? getPresetPeriod(selection, today) : selection), basis },
    preset: isPreset ? selection : 'custom',
    selectPeriod,
    selectBasis,
  };
}
