import { getBusinessDate } from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { useCompany, useToday } from '@/shared/session';
import { Badge, Card, Inline, memoizeRow, Text } from '@/shared/ui';

import type { Debtor } from './queries';
import { getEntryDueBadge } from './status';

export const DebtorCard = memoizeRow(function DebtorCard({ debtor }: { debtor: Debtor }) {
  const { t } = useTranslation();
  const { formatMoney, formatDayAndMonth } = useFormatter();
  const { timeZone } = useCompany();
  const { partyName, reminderAt } = debtor.oldestEntry;
  const dueBadge = getEntryDueBadge(debtor.oldestEntry, useToday(), t);
  const reminderText = reminderAt
    ? t('finance.row.reminded', { date: formatDayAndMonth(getBusinessDate(reminderAt, timeZone)) })
    : t('finance.collection.notReminded');

  return (
    <Card
      onPress={() =>
        router.push({ pathname: '/finance/collection/[partyKey]', params: { partyKey: debtor.id } })
      }
    >
      <Inline gap="md">
        <Text weight="semibold" numberOfLines={1} fill>
          {partyName}
        </Text>
        <Text weight="semibold" tabular>
          {formatMoney(debtor.cents)}
        </Text>
      </Inline>
      <Inline>
        <Text variant="caption" color="muted" fill>
          {t('finance.entryCount', { count: debtor.count })} · {reminderText}
        </Text>
        {dueBadge && <Badge {...dueBadge} />}
      </Inline>
    </Card>
  );
});
