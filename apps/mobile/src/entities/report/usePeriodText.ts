import type { ReportPeriod } from '@eixo/domain';

import { useFormatter } from '@/shared/i18n';

/** Returns the function that writes a period as one date or a range. */
export function usePeriodText(): (period: ReportPeriod) => string {
  const { formatDate } = useFormatter();
  return ({ startDate, endDate }) =>
    startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
