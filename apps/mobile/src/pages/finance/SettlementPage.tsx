import { isSettleableTrip, isSettledTrip } from '@eixo/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord } from '@/shared/session';
import { EmptyState } from '@/shared/ui';
import { RecordScreen, Screen } from '@/widgets/screen';

import { SettlementFormPage } from './SettlementFormPage';
import { SettlementReceiptPage } from './SettlementReceiptPage';

export function SettlementPage(): ReactNode {
  const { t } = useTranslation();
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return (
    <RecordScreen title={t('finance.settlement.title')} query={useRecord('trips', tripId)}>
      {(trip) => {
        if (isSettledTrip(trip)) return <SettlementReceiptPage trip={trip} />;
        if (isSettleableTrip(trip)) return <SettlementFormPage trip={trip} />;
        return (
          <Screen title={t('finance.settlement.title')}>
            <EmptyState
              icon="truck-outline"
              title={t('finance.settlement.unavailableTitle')}
              hint={t('finance.errors.tripNotSettleable')}
              action={{
                label: t('finance.settlement.openTrip'),
                onPress: () => router.replace(`/trips/${trip.id}`),
              }}
            />
          </Screen>
        );
      }}
    </RecordScreen>
  );
}
