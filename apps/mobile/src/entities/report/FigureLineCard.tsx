import { formatReference } from '@eixo/domain';
import { router } from 'expo-router';

import { useFormatter } from '@/shared/i18n';
import { memoizeRow, Row, RowGroup, Text } from '@/shared/ui';

import type { FigureLine } from './figureQueries';

function describeLine({ collection, record }: FigureLine): {
  title: string;
  reference: string;
  href: string;
} {
  switch (collection) {
    case 'financeEntries':
      return {
        title: record.partyName,
        reference: record.reference || record.description,
        href: `/finance/${record.id}`,
      };
    case 'quotes':
      return {
        title: record.customerName,
        reference: formatReference('quotes', record.number),
        href: `/quotes/${record.id}`,
      };
    case 'trips':
      return {
        title: [record.stops[0]?.place, record.stops.at(-1)?.place].join(' → '),
        reference: `${formatReference('trips', record.number)} · ${record.vehiclePlate}`,
        href: `/trips/${record.id}`,
      };
  }
}

/** Shows the date and amount with which the record counts, which a record's own row does not state. */
export const FigureLineCard = memoizeRow(function FigureLineCard({ line }: { line: FigureLine }) {
  const { formatDate, formatDistance, formatMoney } = useFormatter();
  const { title, reference, href } = describeLine(line);
  return (
    <RowGroup>
      <Row
        title={title}
        subtitle={[formatDate(line.date), reference].filter(Boolean).join(' · ')}
        trailing={
          <Text variant="detail" weight="semibold" color={line.amount < 0 ? 'danger' : 'text'} tabular>
            {line.collection === 'trips' ? formatDistance(line.amount) : formatMoney(line.amount)}
          </Text>
        }
        onPress={() => router.push(href)}
      />
    </RowGroup>
  );
});
