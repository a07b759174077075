import { radii, spacing } from '@eixo/design-tokens';
import type { ActivityChange, AuditedField, AuditEvent } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUserName } from '@/entities/user';
import { useFormatter } from '@/shared/i18n';
import { defineStyles } from '@/shared/theme';
import { Column, Inline, Text } from '@/shared/ui';

const STATUS_TEXT_AREAS = {
  quotes: 'quotes',
  loads: 'loads',
  trips: 'trips',
  financeEntries: 'finance',
} as const;

/** One event of the timeline. The line below its marker leads to the next older event. */
export function ActivityItem({ event, isOldest }: { event: AuditEvent; isOldest: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatMoney } = useFormatter();
  const userName = useUserName(event.userId);

  function formatValue(value: ActivityChange['after']): string {
    if (value === null) return '—';
    if (typeof value === 'number') return formatMoney(value);
    return t(`${STATUS_TEXT_AREAS[event.collection]}.statuses.${value}`, { defaultValue: '—' });
  }

  function describeChange({ field, before, after }: ActivityChange): string {
    const values = before === null ? formatValue(after) : `${formatValue(before)} → ${formatValue(after)}`;
    if (field === 'status') return before === null ? t('team.activity.created', { status: values }) : values;
    const isCharge = event.collection === 'loads' && field === 'amountCents';
    return `${t(`team.activity.fields.${isCharge ? 'charge' : (field as Exclude<AuditedField, 'status'>)}`)}: ${values}`;
  }

  return (
    <Inline gap="md" align="stretch">
      <Column gap="xs" align="center">
        <View style={styles.marker} />
        {!isOldest && <View style={styles.line} />}
      </Column>
      <Column gap="none" fill style={styles.content}>
        {event.changes.map((change, index) => (
          <Text key={change.field} variant="detail" weight={index === 0 ? 'semibold' : 'regular'}>
            {describeChange(change)}
          </Text>
        ))}
        <Text variant="caption" color="muted">
          {`${userName} · ${formatDateTime(event.createdAt)}`}
        </Text>
      </Column>
    </Inline>
  );
}

const useStyles = defineStyles((palette) => ({
  marker: { width: 10, height: 10, marginTop: 5, borderRadius: radii.pill, backgroundColor: palette.accent },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  content: { paddingBottom: spacing.lg },
}));
