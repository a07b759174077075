import type { CalendarDate } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { listTaxDocumentMonths } from '@/entities/taxDocument';
import { ActionError, useInlineAction } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { useLocalQuery, useSyncStatus, useWorkspace } from '@/shared/session';
import { Button, Column, Icon, Notice, QueryView, Row, Sheet, Text } from '@/shared/ui';

import { buildMonthArchive } from '../model/monthArchive';

const MONTHS_PER_PAGE = 12;

export function MonthArchiveSheet({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation();
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  return (
    <Sheet title={t('fiscal.archive.action')} onDismiss={onDismiss}>
      <Text variant="detail" color="muted">
        {t('fiscal.archive.hint')}
      </Text>
      {isHistoryComplete ? (
        <MonthList />
      ) : (
        <Notice tone="info" message={t('fiscal.errors.historyIncomplete')} />
      )}
    </Sheet>
  );
}

function MonthList(): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(MONTHS_PER_PAGE);
  const months = useLocalQuery(listTaxDocumentMonths, { limit });

  return (
    <QueryView query={months}>
      {(items) => (
        <Column gap="none">
          {items.length === 0 && <Notice tone="neutral" message={t('fiscal.archive.empty')} />}
          {items.map((month) => (
            <MonthRow key={month.monthStart} {...month} />
          ))}
          {items.length === limit && (
            <Button
              label={t('fiscal.archive.earlierMonths')}
              variant="secondary"
              onPress={() => setLimit(limit + MONTHS_PER_PAGE)}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}

function MonthRow({
  monthStart,
  documentCount,
}: {
  monthStart: CalendarDate;
  documentCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const workspace = useWorkspace();
  const { documents } = useServices();
  const [packedCount, setPackedCount] = useState(0);
  const share = useInlineAction(async () => {
    setPackedCount(0);
    await documents.shareFile(await buildMonthArchive(workspace, monthStart, setPackedCount));
  });

  return (
    <>
      <Row
        icon="calendar-outline"
        title={`${formatMonth(monthStart)} ${monthStart.slice(0, 4)}`}
        subtitle={
          share.isRunning
            ? t('fiscal.archive.progress', { packedCount, documentCount })
            : t('fiscal.archive.documentCount', { count: documentCount })
        }
        trailing={
          share.isRunning ? (
            <ActivityIndicator aria-hidden size={20} />
          ) : (
            <Icon name="share-outline" color="primary" />
          )
        }
        onPress={share.run}
      />
      <ActionError action={share} />
    </>
  );
}
