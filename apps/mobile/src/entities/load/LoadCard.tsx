import { formatReference, type Load } from '@eixo/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CardHeading, RouteEnds } from '@/entities/quote';
import { Card, Divider, Icon, Inline, memoizeRow, Text } from '@/shared/ui';

import { getLoadTitle, LoadStatusBadge, useCargoSummary } from './LoadRow';

export const LoadCard = memoizeRow(function LoadCard({ load }: { load: Load }) {
  const { t } = useTranslation();
  const getCargoSummary = useCargoSummary();
  return (
    <Card onPress={() => router.push(`/loads/${load.id}`)}>
      <CardHeading badge={<LoadStatusBadge load={load} />} title={getLoadTitle(load)} />
      {load.origin || load.destination ? (
        <RouteEnds origin={load.origin} destination={load.destination} />
      ) : (
        <Text weight="semibold" numberOfLines={2}>
          {load.description || t('loads.noDescription')}
        </Text>
      )}
      <Divider />
      <Inline>
        <Text variant="detail" color="muted" fill>
          {getCargoSummary(load)}
        </Text>
        {load.taxDocument?.status === 'rejected' && load.status !== 'cancelled' && (
          <Text variant="caption" weight="semibold" color="danger">
            {t('loads.documentRejected')}
          </Text>
        )}
        {load.trip && (
          <Inline gap="xs">
            <Icon name="truck-outline" size={16} color="muted" />
            <Text variant="detail" weight="semibold">
              {formatReference('trips', load.trip.number)}
            </Text>
          </Inline>
        )}
      </Inline>
    </Card>
  );
});
