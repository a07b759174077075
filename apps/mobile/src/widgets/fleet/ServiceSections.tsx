import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryNotice } from '@/entities/report';
import { getServiceSummary, ServiceRow, useServiceItems } from '@/entities/service';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useSyncStatus, useToday } from '@/shared/session';
import { Card, Divider, QueryView, RowGroup, Section, Text, ValueRow } from '@/shared/ui';

const RECENT_SERVICE_COUNT = 5;

export function ServiceHistorySection({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const items = useServiceItems(vehicleId, 'all');
  const isHistoryComplete = useSyncStatus((status) => status.isHistoryComplete);
  const hasMore = (items.data?.length ?? 0) > RECENT_SERVICE_COUNT;
  return (
    <Section
      title={t('fleet.service.history')}
      action={
        hasMore && {
          label: t('common.actions.seeAll'),
          onPress: () => router.push(`/fleet/services?vehicleId=${vehicleId}`),
        }
      }
    >
      <QueryView query={items}>
        {(loadedItems) =>
          loadedItems.length === 0 ? (
            <Card>
              <Text variant="detail" color="muted">
                {t(isHistoryComplete ? 'fleet.service.emptyHint' : 'fleet.service.loadingHint')}
              </Text>
            </Card>
          ) : (
            <RowGroup>
              {loadedItems.slice(0, RECENT_SERVICE_COUNT).map((item) => (
                <ServiceRow key={item.id} item={item} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}

export function ServiceCostSection({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const summary = useLocalQuery(getServiceSummary, { vehicleId, today: useToday() });
  return (
    <Section title={t('fleet.detail.costs')}>
      <HistoryNotice />
      <QueryView query={summary}>
        {({ maintenanceCents, fuelCents }) => (
          <Card>
            <ValueRow label={t('fleet.detail.maintenanceCost')} value={formatMoney(maintenanceCents)} />
            <ValueRow label={t('fleet.detail.fuelCost')} value={formatMoney(fuelCents)} />
            <Divider />
            <ValueRow
              label={t('fleet.detail.totalCost')}
              value={formatMoney(maintenanceCents + fuelCents)}
              isEmphasized
            />
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
