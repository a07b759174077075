import { sumAmountCents, type Trip } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getTripResult } from '@/entities/financeEntry';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery } from '@/shared/session';
import { Notice } from '@/shared/ui';

/** Points out manual payables to the trip's aggregate, which the settlement does not deduct. */
export function ManualPayableNotice({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const payables = useLocalQuery(getTripResult, trip.id).data?.payables ?? [];
  const manualCents = sumAmountCents(
    payables.filter(
      ({ source, aggregateId, category }) =>
        source === 'manual' && (aggregateId === trip.aggregateId || category === 'aggregate'),
    ),
  );
  if (manualCents === 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('finance.settlement.manualPayables', { amount: formatMoney(manualCents) })}
    />
  );
}
