import { formatReference, type Quote } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useFormatter } from '@/shared/i18n';
import { Card, Divider, Inline, memoizeRow, Row, Text } from '@/shared/ui';

import { CardHeading } from './CardHeading';
import { QuoteStatusBadge } from './QuoteStatusBadge';
import { RouteEnds } from './RouteEnds';

export const QuoteCard = memoizeRow(function QuoteCard({ quote }: { quote: Quote }) {
  const { formatDistance, formatMoney, formatWeight } = useFormatter();
  return (
    <Card onPress={() => router.push(`/quotes/${quote.id}`)}>
      <CardHeading
        badge={<QuoteStatusBadge quote={quote} />}
        title={`${formatReference('quotes', quote.number)} · ${quote.customerName}`}
      />
      <RouteEnds origin={quote.origin} destination={quote.destination} />
      <Divider />
      <Inline>
        <Text variant="detail" color="muted" fill>
          {`${formatDistance(quote.distanceKm)} · ${formatWeight(quote.weightKg)}`}
        </Text>
        <Text variant="title" weight="bold">
          {formatMoney(quote.totalCents)}
        </Text>
      </Inline>
    </Card>
  );
});

export function QuoteRow({
  quote,
  showsCustomer = true,
}: {
  quote: Quote;
  showsCustomer?: boolean;
}): ReactNode {
  const { formatMoney } = useFormatter();
  const route = `${quote.origin} → ${quote.destination}`;
  return (
    <Row
      icon="document-text-outline"
      title={`${formatReference('quotes', quote.number)} · ${formatMoney(quote.totalCents)}`}
      subtitle={showsCustomer ? `${quote.customerName}\n${route}` : route}
      badge={<QuoteStatusBadge quote={quote} showsExpiry={false} />}
      onPress={() => router.push(`/quotes/${quote.id}`)}
    />
  );
}
