import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/shared/i18n';
import { Column, ProgressBar, ValueRow } from '@/shared/ui';

/** The loads' weight, against the capacity when it is known. */
export function WeightMeter({
  weightKg,
  capacityKg,
}: {
  weightKg: number;
  capacityKg: number | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const weight = formatWeight(weightKg);
  if (!capacityKg) return <ValueRow label={t('trips.loads.weight')} value={weight} />;

  const isOverweight = weightKg > capacityKg;
  return (
    <Column gap="sm">
      <ValueRow
        label={t(isOverweight ? 'trips.loads.overweight' : 'trips.loads.weight')}
        value={t('trips.loads.weightOfCapacity', { weight, capacity: formatWeight(capacityKg) })}
        color={isOverweight ? 'danger' : 'text'}
      />
      <ProgressBar progress={weightKg / capacityKg} tone={isOverweight ? 'danger' : undefined} />
    </Column>
  );
}
