import { calculateSettlementBalance, type SettledTrip, type SettlementInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TotalCard } from '@/entities/financeEntry';
import { useFormatter } from '@/shared/i18n';
import { ValueRow } from '@/shared/ui';

import { listSettlementLines } from '../model/settlementLines';

export function SettlementBreakdown({ trip }: { trip: SettledTrip }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <TotalCard label={t('finance.settlement.balance')} cents={trip.settlement.balanceCents}>
      {listSettlementLines(trip, trip.settlement.deductions, t).map(({ label, amountCents }, index) => (
        <ValueRow key={index} label={label} value={formatMoney(amountCents)} />
      ))}
    </TotalCard>
  );
}

/** The balance of the amounts being typed, or a dash while one of them is not a number. */
export function LiveSettlementBalance({ control }: { control: Control<SettlementInput> }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const balanceCents = useWatch({ control, compute: calculateSettlementBalance });
  return (
    <ValueRow
      isEmphasized
      label={t(balanceCents < 0 ? 'finance.settlement.negativeBalance' : 'finance.settlement.balanceToPay')}
      value={Number.isNaN(balanceCents) ? '—' : formatMoney(balanceCents)}
      color={balanceCents < 0 ? 'danger' : 'text'}
    />
  );
}
