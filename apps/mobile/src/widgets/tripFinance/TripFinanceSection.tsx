import { canRead, isSettleableTrip, type Trip, type TripResult } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow, getTripResult } from '@/entities/financeEntry';
import { HistoryNotice } from '@/entities/report';
import { useFormatter } from '@/shared/i18n';
import { useCurrentUser, useLocalQuery } from '@/shared/session';
import { Card, Divider, QueryView, Row, RowGroup, Section, Text, ValueRow } from '@/shared/ui';

/** The trip's result, its payables and the aggregate's settlement. Only managers see it. */
export function TripFinanceSection({ trip }: { trip: Trip }): ReactNode {
  return canRead(useCurrentUser().role, 'financeEntries') && <TripFinance trip={trip} />;
}

function TripFinance({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const resultQuery = useLocalQuery(getTripResult, trip.id);
  return (
    <Section
      title={t('finance.trip.title')}
      action={{
        label: t('finance.trip.addCost'),
        onPress: () => router.push(`/finance/new?kind=payable&tripId=${trip.id}`),
      }}
    >
      {isSettleableTrip(trip) && <SettlementLink trip={trip} />}
      <HistoryNotice />
      <QueryView query={resultQuery}>
        {(result) =>
          result && (
            <>
              <TripResultCard result={result} />
              {result.payables.length > 0 && (
                <RowGroup>
                  {result.payables.map((entry) => (
                    <EntryRow key={entry.id} entry={entry} />
                  ))}
                </RowGroup>
              )}
            </>
          )
        }
      </QueryView>
    </Section>
  );
}

function SettlementLink({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        icon={trip.settlement ? 'receipt-outline' : 'wallet-outline'}
        tone={trip.settlement ? 'success' : 'brand'}
        title={t(trip.settlement ? 'finance.settlement.receiptTitle' : 'finance.trip.awaitsSettlement')}
        subtitle={trip.aggregateName}
        onPress={() => router.push(`/finance/settlement/${trip.id}`)}
      />
    </RowGroup>
  );
}

function TripResultCard({ result }: { result: TripResult }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { revenueCents, costs, resultCents, unpricedLoadCount } = result;
  return (
    <Card>
      <ValueRow label={t('finance.trip.revenue')} value={formatMoney(revenueCents)} />
      {costs.map(({ category, amountCents }) => (
        <ValueRow
          key={category}
          label={t(`finance.categories.${category}`)}
          value={formatMoney(-amountCents)}
        />
      ))}
      <Divider />
      <ValueRow
        isEmphasized
        label={t(resultCents < 0 ? 'finance.trip.loss' : 'finance.trip.result')}
        value={formatMoney(resultCents)}
        color={resultCents < 0 ? 'danger' : 'text'}
      />
      {revenueCents > 0 && (
        <ValueRow
          label={t('finance.trip.margin')}
          value={`${formatNumber((resultCents / revenueCents) * 100, 1)}%`}
        />
      )}
      {unpricedLoadCount > 0 && (
        <Text variant="caption" color="warning">
          {t('finance.trip.unpricedLoads', { count: unpricedLoadCount })}
        </Text>
      )}
    </Card>
  );
}
