import { type CalendarDate, findContradictingReading, isSuspiciousReading, type Vehicle } from '@eixo/domain';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';

/** Returns the function that resolves to `true` for a plausible reading, and asks about a likely typing error. */
export function useReadingConfirmation(
  vehicle: Vehicle,
): (odometerKm: number, date: CalendarDate) => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { formatDate, formatDistance } = useFormatter();

  return async (odometerKm, date) => {
    const earlierReading = findContradictingReading(vehicle, odometerKm, date);
    if (!earlierReading && !isSuspiciousReading(vehicle, odometerKm)) return true;
    return confirm({
      title: t('fleet.odometer.checkTitle', { distance: formatDistance(odometerKm) }),
      message: earlierReading
        ? t('fleet.odometer.dropMessage', {
            distance: formatDistance(earlierReading.odometerKm),
            date: formatDate(earlierReading.date),
          })
        : t('fleet.odometer.jumpMessage', { difference: formatDistance(odometerKm - vehicle.odometerKm) }),
      confirmLabel: t('fleet.odometer.checkConfirm'),
      cancelLabel: t('fleet.odometer.fix'),
    });
  };
}
