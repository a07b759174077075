import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDataExport } from '@/features/dataExport';
import { ActionError } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { Button, Column, DetailHeader, Notice, ProgressBar, Row, RowGroup, Text } from '@/shared/ui';
import { Screen } from '@/widgets/screen';

const EXPORTED_ITEMS = [
  { name: 'records', icon: 'grid-outline' },
  { name: 'documents', icon: 'receipt-outline' },
  { name: 'photos', icon: 'images-outline' },
] as const;

export function DataExportPage(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { action, recordCount, progress } = useDataExport();

  return (
    <Screen
      title={t('team.export.title')}
      bottomBar={
        <>
          <ActionError action={action} />
          {action.isRunning && (
            <Column gap="sm">
              <Text variant="caption" color="muted" tabular>
                {t('team.export.progress', { recordCount: formatNumber(recordCount) })}
              </Text>
              <ProgressBar progress={progress} />
            </Column>
          )}
          <Button
            label={t('team.export.start')}
            icon="download-outline"
            isLoading={action.isRunning}
            onPress={action.run}
          />
        </>
      }
    >
      <DetailHeader headline={t('team.export.headline')} subtitle={t('team.export.subtitle')} />
      <RowGroup>
        {EXPORTED_ITEMS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`team.export.items.${name}.title`)}
            subtitle={t(`team.export.items.${name}.hint`)}
          />
        ))}
      </RowGroup>
      <Notice tone="info" icon="wifi" message={t('team.export.wifiHint')} />
    </Screen>
  );
}
