import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CustomerRevenue, type LedgerScope, openFigure } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';

import { FigureRow, getFraction } from './FigureRow';
import { RankingCard } from './RankingCard';

export function CustomerRevenueCard({
  customers,
  scope,
}: {
  customers: CustomerRevenue[];
  scope: LedgerScope;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const maxCents = customers[0]?.revenueCents ?? 0;
  return (
    <RankingCard
      title={t('reports.titles.customers')}
      emptyHint={t('reports.customers.empty')}
      items={customers}
      getKey={({ customerId }) => customerId ?? 'unlinked'}
      renderRow={({ customerId, customerName, revenueCents }, closeSheet) => (
        <FigureRow
          label={customerName ?? t('reports.customers.unlinked')}
          value={formatMoney(revenueCents)}
          share={{ fraction: getFraction(revenueCents, maxCents) }}
          onPress={() => {
            closeSheet();
            openFigure(
              customerId
                ? { figure: 'customerRevenue', customerId, ...scope }
                : { figure: 'unlinkedRevenue', ...scope },
            );
          }}
        />
      )}
    />
  );
}
