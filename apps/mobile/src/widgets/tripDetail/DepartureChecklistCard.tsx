import { spacing } from '@eixo/design-tokens';
import type { DepartureAdvisory, DepartureBlocker, PassedDepartureCheck } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripOverview } from '@/entities/trip';
import { useFormatter } from '@/shared/i18n';
import { useWorkspace } from '@/shared/session';
import { Card, Icon, Inline, Text, TextButton } from '@/shared/ui';

import { type ChecklistFix, type FixHandlers, getChecklistFix } from './checklistFixes';

const COLLAPSED_ROW_COUNT = 7;

const SEVERITY_STYLES = {
  blocker: { icon: 'alert-circle', color: 'warning', weight: 'semibold' },
  advisory: { icon: 'information-circle-outline', color: 'info', weight: 'regular' },
  passed: { icon: 'checkmark-circle', color: 'success', weight: 'regular' },
} as const;

interface ChecklistRowProps {
  item: DepartureBlocker | DepartureAdvisory | PassedDepartureCheck;
  severity: keyof typeof SEVERITY_STYLES;
  fix?: ChecklistFix;
}

function ChecklistRow({ item, severity, fix }: ChecklistRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { icon, color, weight } = SEVERITY_STYLES[severity];
  const label = t(`trips.checklist.${item.kind}`, {
    ...item,
    excess: item.kind === 'overweight' ? formatWeight(item.excessKg) : '',
  });
  const verb = fix && t(`trips.checklist.fixes.${fix.verb}`);

  return (
    <Inline style={styles.row}>
      <View role="img" aria-label={t(`trips.checklist.severities.${severity}`)}>
        <Icon name={icon} color={color} />
      </View>
      <Text variant="detail" weight={weight} fill>
        {label}
      </Text>
      {fix && verb && <TextButton label={verb} accessibilityLabel={`${verb}: ${label}`} onPress={fix.run} />}
    </Inline>
  );
}

/** Blockers first, then advisories, then what is in order. */
export function DepartureChecklistCard({
  overview: { trip, checklist },
  ...handlers
}: FixHandlers & { overview: TripOverview }): ReactNode {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const fixContext = { ...handlers, tripId: trip.id, role };

  const rows: ChecklistRowProps[] = [
    ...checklist.blockers.map((item) => ({
      item,
      severity: 'blocker' as const,
      fix: getChecklistFix(item, fixContext),
    })),
    ...checklist.advisories.map((item) => ({
      item,
      severity: 'advisory' as const,
      fix: getChecklistFix(item, fixContext),
    })),
    ...checklist.passedChecks.map((item) => ({ item, severity: 'passed' as const })),
  ];
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card style={styles.card}>
      {visibleRows.map((row) => (
        <ChecklistRow key={JSON.stringify(row.item)} {...row} />
      ))}
      {visibleRows.length < rows.length && (
        <Inline justify="center" style={styles.row}>
          <TextButton
            label={t('trips.checklist.showAll', { total: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, gap: 0 },
  row: { minHeight: 36, paddingVertical: spacing.xs },
});
