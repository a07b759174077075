import { type ConferenceStage, type Load } from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getLoadTitle } from '@/entities/load';
import { Card, Column, Divider, Icon, Inline, memoizeRow, Plate, Text } from '@/shared/ui';

export const LoadToCheckCard = memoizeRow(function LoadToCheckCard({
  load,
  stage,
}: {
  load: Load;
  stage: ConferenceStage;
}) {
  const { t } = useTranslation();
  const details = [load.description, load.destination].filter(Boolean).join(' · ');
  return (
    <Card onPress={() => router.push(`/conference/${load.id}?stage=${stage}`)}>
      <Inline align="flex-start">
        <Column gap="none" fill>
          <Text weight="semibold" numberOfLines={2}>
            {getLoadTitle(load)}
          </Text>
          {details !== '' && (
            <Text variant="detail" color="muted" numberOfLines={2}>
              {details}
            </Text>
          )}
        </Column>
        {load.trip?.plate ? <Plate plate={load.trip.plate} /> : null}
      </Inline>
      <Divider />
      <Inline gap="xs">
        <Icon name="cube-outline" size={16} color="muted" />
        <Text variant="detail" weight="semibold" fill>
          {t('conferences.list.volumeCount', { count: load.volumeCount ?? 0 })}
        </Text>
        <Icon name="barcode-outline" size={16} color="muted" />
        <Text variant="detail" weight="semibold" fill>
          {t('conferences.list.invoiceCount', { count: load.invoiceKeys.length })}
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Inline>
    </Card>
  );
});
