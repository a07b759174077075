import { countDaysBetween, type ServiceType } from '@eixo/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/entities/outbox';
import { useFormatter } from '@/shared/i18n';
import { useToday } from '@/shared/session';
import {
  Badge,
  Column,
  Icon,
  type IconName,
  Inline,
  memoizeRow,
  Row,
  Text,
  useHasLargeText,
} from '@/shared/ui';

import type { ServiceItem } from './useServiceItems';

/** A date this recent is clear without its year, and fits one line on a narrow phone. */
const YEARLESS_DAY_COUNT = 300;

const SERVICE_ICONS: Record<ServiceType, IconName> = {
  oilChange: 'water-outline',
  tyres: 'disc-outline',
  brakes: 'stop-circle-outline',
  inspection: 'clipboard-outline',
  tachograph: 'speedometer-outline',
  repair: 'build-outline',
  refuelling: 'flame-outline',
  other: 'construct-outline',
};

/** Nothing for a synced service that counts. */
export function ServiceBadge({ item: { service, syncState } }: { item: ServiceItem }): ReactNode {
  const { t } = useTranslation();
  if (syncState !== 'synced') return <SyncBadge status={syncState} />;
  return service.voidedAt && <Badge label={t('fleet.service.voided')} tone="neutral" />;
}

export const ServiceRow = memoizeRow(function ServiceRow({ item }: { item: ServiceItem }) {
  const { t } = useTranslation();
  const { formatDate, formatDayAndMonth, formatDistance, formatMoney } = useFormatter();
  const { service } = item;
  const hasLargeText = useHasLargeText();
  const badge = (item.syncState !== 'synced' || service.voidedAt) && <ServiceBadge item={item} />;
  const isRecent = countDaysBetween(service.date, useToday()) < YEARLESS_DAY_COUNT;
  return (
    <Row
      title={t(`fleet.serviceTypes.${service.type}`)}
      subtitle={`${isRecent ? formatDayAndMonth(service.date) : formatDate(service.date)} · ${formatDistance(service.odometerKm)}`}
      icon={hasLargeText ? undefined : SERVICE_ICONS[service.type]}
      badge={hasLargeText && badge}
      tone={service.type === 'refuelling' || service.voidedAt ? 'neutral' : 'brand'}
      trailing={
        <Column gap="xs" align="flex-end">
          <Inline gap="xs">
            {service.photoPaths.length > 0 && <Icon name="image-outline" size={14} color="muted" />}
            {service.costCents > 0 && !service.voidedAt && (
              <Text variant="detail" weight="semibold" tabular>
                {formatMoney(service.costCents)}
              </Text>
            )}
          </Inline>
          {!hasLargeText && badge}
        </Column>
      }
      onPress={() => router.push(`/fleet/services/${service.id}`)}
    />
  );
});
