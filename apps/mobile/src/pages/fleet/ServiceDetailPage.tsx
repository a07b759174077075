import { canRead } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxNotice } from '@/entities/outbox';
import { PhotoGallery } from '@/entities/photo';
import { ServiceBadge, type ServiceItem } from '@/entities/service';
import { VehicleRow } from '@/entities/vehicle';
import { useVoidAction } from '@/features/serviceLog';
import { useFormatter } from '@/shared/i18n';
import { useRecord, useWorkspace } from '@/shared/session';
import { useOutboxItems } from '@/shared/session/useOutbox';
import {
  ActionMenu,
  Card,
  DetailHeader,
  Divider,
  Notice,
  Row,
  RowGroup,
  Section,
  Text,
  ValueRow,
} from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

export function ServiceDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRecord('serviceRecords', id);
  const unsentItem = useOutboxItems('serviceRecords').find((item) => item.id === id);
  return (
    <RecordScreen
      title={t('fleet.service.title')}
      query={{ ...query, data: unsentItem?.record ?? query.data }}
    >
      {(service) => <ServiceDetail item={{ id, service, syncState: unsentItem?.status ?? 'synced' }} />}
    </RecordScreen>
  );
}

function ServiceDetail({ item }: { item: ServiceItem }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDistance, formatMoney, formatNumber } = useFormatter();
  const { actor, role } = useWorkspace();
  const { service, syncState } = item;
  const { litres, costCents, payableId, voidedAt } = service;
  const vehicle = useRecord('vehicles', service.vehicleId).data;
  const voidAction = useVoidAction(service.id);
  const isVoidable = syncState === 'synced' && !voidedAt && service.authorId === actor.userId;

  return (
    <Screen
      title={t('fleet.service.title')}
      headerActions={<ActionMenu actions={[isVoidable && voidAction]} />}
    >
      <DetailHeader
        badges={syncState !== 'synced' || voidedAt ? <ServiceBadge item={item} /> : undefined}
        headline={t(`fleet.serviceTypes.${service.type}`)}
        subtitle={formatDate(service.date)}
      />
      {syncState !== 'synced' && <OutboxNotice />}
      {voidedAt && (
        <Notice
          tone="neutral"
          message={t('fleet.service.voidedNotice', { date: formatDateTime(voidedAt) })}
        />
      )}
      <Card>
        <ValueRow label={t('fleet.fields.odometer')} value={formatDistance(service.odometerKm)} />
        <ValueRow label={t('fleet.fields.supplier')} value={service.supplierName || '—'} />
        {litres !== null && (
          <ValueRow
            label={t('fleet.fields.litres')}
            value={t('fleet.service.litreCount', { value: formatNumber(litres) })}
          />
        )}
        {litres !== null && costCents > 0 && (
          <ValueRow
            label={t('fleet.service.pricePerLitre')}
            value={formatMoney(Math.round(costCents / litres))}
          />
        )}
        <Divider />
        <ValueRow label={t('fleet.fields.cost')} value={formatMoney(costCents)} isEmphasized />
      </Card>
      {vehicle && (
        <RowGroup>
          <VehicleRow vehicle={vehicle} />
          {payableId && canRead(role, 'financeEntries') && (
            <Row
              title={t('fleet.service.payable')}
              subtitle={t('fleet.service.payableHint')}
              icon="wallet-outline"
              onPress={() => router.push(`/finance/${payableId}`)}
            />
          )}
        </RowGroup>
      )}
      {service.note !== '' && (
        <Section title={t('fleet.fields.note')}>
          <Card>
            <Text variant="detail">{service.note}</Text>
          </Card>
        </Section>
      )}
      {service.photoPaths.length > 0 && (
        <Section title={t('fleet.fields.photos')}>
          <PhotoGallery photoPaths={service.photoPaths} />
        </Section>
      )}
    </Screen>
  );
}
