import { calculateFreight, calculateMarginPct, estimateAxleCount, type FreightInput } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MinimumFreightNotice } from '@/entities/minimumFreight';
import { getCompanyCostPerKm } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useSyncStatus, useToday } from '@/shared/session';
import { Badge, Divider, Inline, Text } from '@/shared/ui';

/** The last line of a price card. It renders nothing until the company has costs and delivered km. */
export function MarginLine({ input }: { input: FreightInput }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatter();
  const costPerKmCents = useLocalQuery(getCompanyCostPerKm, { today: useToday() }).data;
  // A cost from part of the history would give a wrong margin.
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  if (!costPerKmCents || !isHistoryComplete) return null;
  const marginPct = calculateMarginPct(calculateFreight(input).totalCents, input.distanceKm, costPerKmCents);
  if (marginPct === null) return null;

  return (
    <>
      <Divider />
      <Inline>
        <Text variant="detail" color="muted" fill>
          {t('quotes.price.cost', { cost: formatAmount(costPerKmCents) })}
        </Text>
        <Badge
          label={t('quotes.price.margin', { percent: formatNumber(marginPct) })}
          tone={marginPct > 0 ? 'success' : 'danger'}
        />
      </Inline>
    </>
  );
}

/** It stays mounted while `input` is `null`, so that the user's choice of cargo type and axles survives a typo. */
export function QuoteMinimumFreight({ input }: { input: FreightInput | null }): ReactNode {
  return (
    <MinimumFreightNotice
      distanceKm={input && input.distanceKm}
      axleCount={input && estimateAxleCount(input.weightKg)}
      priceCents={input && calculateFreight(input).totalCents - input.tollsCents}
    />
  );
}
