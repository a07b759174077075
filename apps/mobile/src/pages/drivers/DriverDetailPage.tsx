import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecord } from '@/shared/session';
import { PersonDetailScreen } from '@/widgets/people';
import { RecordScreen } from '@/widgets/screen';

export function DriverDetailPage(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen title={t('trips.drivers.detailTitle')} query={useRecord('drivers', id)}>
      {(driver) => <PersonDetailScreen collection="drivers" person={driver} />}
    </RecordScreen>
  );
}
