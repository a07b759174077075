import { isSuspiciousReading, type Vehicle } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';

/** Returns the function that resolves to `true` for a plausible reading, and asks about a suspicious one. */
export function useReadingConfirmation(vehicle: Vehicle): (odometerKm: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { formatDistance } = useFormatter();
  return async (odometerKm) =>
    !isSuspiciousReading(vehicle, odometerKm) ||
    confirm({
      title: t('fleet.odometer.jumpTitle', { distance: formatDistance(odometerKm) }),
      message: t('fleet.odometer.jumpMessage', {
        difference: formatDistance(odometerKm - vehicle.odometerKm),
      }),
      confirmLabel: t('fleet.odometer.jumpConfirm'),
      cancelLabel: t('fleet.odometer.fix'),
    });
}
