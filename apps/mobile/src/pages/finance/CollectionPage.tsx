import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DebtorCard, getFinanceSummary, listDebtors, TotalCard } from '@/entities/financeEntry';
import { useLocalQuery, usePagedQuery, useToday } from '@/shared/session';
import { ListScreen } from '@/widgets/screen';

export function CollectionPage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const debtors = usePagedQuery(listDebtors, { search, today });
  const overdue = useLocalQuery(getFinanceSummary, { kind: 'receivable', today }).data?.overdue;

  return (
    <ListScreen
      title={t('finance.collection.title')}
      items={debtors}
      renderItem={(debtor) => <DebtorCard debtor={debtor} />}
      search={{ value: search, onChange: setSearch, placeholder: t('finance.collection.searchPlaceholder') }}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('finance.collection.emptyTitle'),
        hint: t('finance.collection.emptyHint'),
      }}
    >
      {overdue && overdue.count > 0 && search === '' && (
        <TotalCard
          label={`${t('finance.summary.overdue')} · ${t('finance.entryCount', { count: overdue.count })}`}
          cents={overdue.cents}
        />
      )}
    </ListScreen>
  );
}
