import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/widgets/screen';

export function TripListPage(): ReactNode {
  const { t } = useTranslation();
  return <Screen isTab title={t('common.tabs.trips')} />;
}
