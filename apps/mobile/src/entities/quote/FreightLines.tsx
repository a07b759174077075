import { calculateFreight, type FreightInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { ValueRow } from '@/shared/ui';

/** The four parts of the freight formula, as the lines of a card. */
export function FreightLines({ input }: { input: FreightInput }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const breakdown = calculateFreight(input);
  const formatRate = (rate: number): string => formatNumber(rate, 6, 2);
  return (
    <>
      <ValueRow
        label={`${formatNumber(input.distanceKm)} km × ${formatRate(input.ratePerKm)}`}
        value={formatAmount(breakdown.distanceCents)}
      />
      <ValueRow
        label={`${formatNumber(input.weightKg / 1000, 6)} t × ${formatRate(input.ratePerTon)}`}
        value={formatAmount(breakdown.weightCents)}
      />
      <ValueRow
        label={t('quotes.price.adValorem', { percent: formatNumber(input.adValoremPct, 6) })}
        value={formatAmount(breakdown.adValoremCents)}
      />
      <ValueRow label={t('quotes.price.tollsAndFees')} value={formatAmount(breakdown.tollsAndFeesCents)} />
    </>
  );
}
