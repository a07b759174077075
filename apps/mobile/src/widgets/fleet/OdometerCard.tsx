import { radii, spacing, summaryColors, touchTargets } from '@eixo/design-tokens';
import { calculateKmPerDay, canRead, canWrite, type Vehicle } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getServiceSummary } from '@/entities/service';
import { OdometerSheet } from '@/features/odometer';
import { useFormatter } from '@/shared/i18n';
import { useLocalQuery, useToday, useWorkspace } from '@/shared/session';
import { Column, Divider, Inline, SummaryCard, Text, Touchable } from '@/shared/ui';

export function OdometerCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatDistance, formatNumber } = useFormatter();
  const { role } = useWorkspace();
  const today = useToday();
  const [isUpdating, setIsUpdating] = useState(false);
  const kmPerLitre = useLocalQuery(getServiceSummary, { vehicleId: vehicle.id, today }).data?.kmPerLitre;
  const kmPerDay = calculateKmPerDay(vehicle, today);
  const lastReading = vehicle.odometerReadings.at(-1);

  return (
    <>
      <SummaryCard>
        <Inline>
          <Column gap="none" fill>
            <Text variant="caption" color="muted">
              {t('fleet.fields.odometer')}
            </Text>
            <Text variant="display" fitsWidth>
              {formatDistance(vehicle.odometerKm)}
            </Text>
          </Column>
          {canWrite(role, 'vehicles') && (
            <Touchable
              aria-label={t('fleet.odometer.update')}
              onPress={() => setIsUpdating(true)}
              style={styles.updateButton}
            >
              <Text variant="detail" weight="semibold">
                {t('fleet.odometer.updateShort')}
              </Text>
            </Touchable>
          )}
        </Inline>
        <Divider />
        <Inline justify="space-between" align="flex-start" wrap>
          <Statistic
            label={t('fleet.odometer.lastReading')}
            value={lastReading && formatDayAndMonth(lastReading.date)}
          />
          <Statistic
            label={t('fleet.odometer.dailyDistance')}
            value={kmPerDay ? formatDistance(Math.round(kmPerDay)) : undefined}
          />
          {canRead(role, 'serviceRecords') && (
            <Statistic
              label={t('fleet.odometer.fuelEconomy')}
              value={
                kmPerLitre
                  ? t('fleet.odometer.kmPerLitre', { value: formatNumber(kmPerLitre, 2) })
                  : undefined
              }
            />
          )}
        </Inline>
      </SummaryCard>
      {isUpdating && <OdometerSheet vehicle={vehicle} onDismiss={() => setIsUpdating(false)} />}
    </>
  );
}

function Statistic({ label, value = '—' }: { label: string; value?: string }): ReactNode {
  return (
    <Column gap="none">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="detail" weight="semibold" tabular>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  updateButton: {
    minHeight: touchTargets.standard,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: summaryColors.border,
  },
});
