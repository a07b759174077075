import { formatReference, getQuoteStatus, OPEN_QUOTE_STATUSES, type Quote } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivitySection } from '@/entities/activity';
import { describeCustomer } from '@/entities/customer';
import { LoadRow } from '@/entities/load';
import {
  FreightLines,
  MarginLine,
  QUOTE_STATUS_DISPLAY,
  type QuoteActionName,
  QuoteMinimumFreight,
  QuoteStatusBadge,
  RouteEnds,
} from '@/entities/quote';
import { type QuoteAction, QuoteDeliveryButtons, useQuoteActions } from '@/features/quotes';
import { useDeleteAction } from '@/features/removal';
import { useFormatter } from '@/shared/i18n';
import { useRecord, useToday } from '@/shared/session';
import {
  ActionMenu,
  ButtonRow,
  Card,
  Column,
  DetailHeader,
  Divider,
  Row,
  RowGroup,
  Section,
  SummaryCard,
  Text,
  ValueRow,
} from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

export function QuoteDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('quotes.detail.title')} query={useRecord('quotes', id)}>
      {(quote) => <QuoteDetail quote={quote} />}
    </RecordScreen>
  );
}

function QuoteDetail({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatMoney, formatWeight } = useFormatter();
  const customer = useRecord('customers', quote.customerId).data;
  const load = useRecord('loads', quote.loadId).data;
  const reference = formatReference('quotes', quote.number);
  const today = useToday();
  const status = getQuoteStatus(quote, today);
  const isOpen = OPEN_QUOTE_STATUSES.includes(status);
  const { barActions, menuActions } = QUOTE_STATUS_DISPLAY[status];
  const actions: Record<QuoteActionName, QuoteAction> = {
    ...useQuoteActions(quote),
    delete: useDeleteAction({ collection: 'quotes', id: quote.id }, reference),
  };

  return (
    <Screen
      title={t('quotes.detail.numberedTitle', { reference })}
      headerActions={<ActionMenu actions={menuActions.map((name) => actions[name])} />}
      bottomBar={
        <ButtonRow
          buttons={barActions.map((name, index) => ({
            ...actions[name],
            icon: undefined,
            variant: index === barActions.length - 1 ? 'primary' : 'secondary',
          }))}
        />
      }
    >
      <DetailHeader
        badges={<QuoteStatusBadge quote={quote} />}
        headline={t(`quotes.detail.headlines.${status}`)}
        subtitle={t(quote.validUntil < today ? 'quotes.detail.expiredAfter' : 'quotes.detail.validUntil', {
          customer: quote.customerName,
          date: formatDate(quote.validUntil),
        })}
      />
      <SummaryCard>
        <Column gap="none">
          <Text variant="caption" color="muted">
            {t('quotes.price.total')}
          </Text>
          <Text variant="display" fitsWidth>
            {formatMoney(quote.totalCents)}
          </Text>
        </Column>
        <RouteEnds origin={quote.origin} destination={quote.destination} />
      </SummaryCard>
      {load && (
        <RowGroup>
          <LoadRow load={load} />
        </RowGroup>
      )}
      <QuoteDeliveryButtons quote={quote} isOpen={isOpen} />
      <Section title={t('quotes.price.title')}>
        <Card>
          <FreightLines input={quote} />
          <MarginLine input={quote} />
        </Card>
        {isOpen && <QuoteMinimumFreight input={quote} />}
      </Section>
      <Section title={t('quotes.detail.freight')}>
        <Card>
          <ValueRow label={t('quotes.fields.distance')} value={formatDistance(quote.distanceKm)} />
          <ValueRow label={t('quotes.fields.weight')} value={formatWeight(quote.weightKg)} />
          <ValueRow label={t('quotes.fields.cargoValue')} value={formatMoney(quote.cargoValueCents)} />
          <ValueRow label={t('quotes.fields.tolls')} value={formatMoney(quote.tollsCents)} />
          <Divider />
          <ValueRow label={t('quotes.fields.quoteDate')} value={formatDate(quote.quoteDate)} />
        </Card>
        {customer && (
          <RowGroup>
            <Row {...describeCustomer(customer)} onPress={() => router.push(`/customers/${customer.id}`)} />
          </RowGroup>
        )}
      </Section>
      <ActivitySection collection="quotes" recordId={quote.id} />
    </Screen>
  );
}
