import { getBusinessDate } from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { useCompany, useToday } from '@/shared/session';
import { Badge, Card, memoizeRow } from '@/shared/ui';

import { CaptionLine, PartyLine } from './EntryLines';
import type { Debtor } from './queries';
import { getEntryDueBadge } from './status';

export const DebtorCard = memoizeRow(function DebtorCard({ debtor }: { debtor: Debtor }) {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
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
      <PartyLine partyName={partyName} cents={debtor.cents} />
      <CaptionLine caption={`${t('finance.entryCount', { count: debtor.count })} · ${reminderText}`}>
        {dueBadge && <Badge {...dueBadge} />}
      </CaptionLine>
    </Card>
  );
});
