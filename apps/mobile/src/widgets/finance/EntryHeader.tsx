import { type FinanceEntry, getHistoryDate, isOverdue } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getEntryDisplayStatus, getEntryDueBadge, getEntryStatusBadge } from '@/entities/financeEntry';
import { useFormatter } from '@/shared/i18n';
import { useToday } from '@/shared/session';
import { Badge, DetailHeader } from '@/shared/ui';

export function EntryHeader({ entry }: { entry: FinanceEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const dueBadge = getEntryDueBadge(entry, today, t);

  function getHeadline(): string {
    const status = getEntryDisplayStatus(entry);
    if (status === 'cancelled' || status === 'writtenOff') return t(`finance.detail.headlines.${status}`);
    if (status === 'paid') {
      return t(`finance.detail.headlines.${entry.kind}.paid`, { date: formatDate(getHistoryDate(entry)) });
    }
    const timing = isOverdue(entry, today) ? 'overdue' : entry.dueDate === today ? 'today' : 'later';
    return t(`finance.detail.headlines.${entry.kind}.${timing}`, { date: formatDate(entry.dueDate) });
  }

  return (
    <DetailHeader
      badges={
        <>
          <Badge {...getEntryStatusBadge(entry, t)} />
          {isOverdue(entry, today) && <Badge label={t('finance.detail.overdue')} tone="danger" />}
        </>
      }
      accessory={dueBadge && <Badge {...dueBadge} />}
      headline={getHeadline()}
      subtitle={[entry.partyName, entry.reference, entry.description].filter(Boolean).join(' · ')}
    />
  );
}
