import { spacing, type Tone, touchTargets } from '@eixo/design-tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, IconButton, Inline, ProgressBar, Text, Touchable } from '@/shared/ui';

interface ReportCardProps extends PropsWithChildren {
  title: string;
  /** Opposite the title. */
  summary?: string;
  /** Replaces the content. */
  emptyHint?: string | false;
}

export function ReportCard({ title, summary, emptyHint, children }: ReportCardProps): ReactNode {
  return (
    <Card>
      <Inline justify="space-between" wrap>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {summary && !emptyHint ? (
          <Text variant="detail" color="muted">
            {summary}
          </Text>
        ) : null}
      </Inline>
      {emptyHint ? (
        <Text variant="detail" color="muted">
          {emptyHint}
        </Text>
      ) : (
        <Column gap="none">{children}</Column>
      )}
    </Card>
  );
}

interface FigureRowProps extends PropsWithChildren {
  label: string;
  value: string;
  /** Drawn under the label as a fraction of the row's width. */
  share?: { fraction: number; tone?: Tone };
  onPress(): void;
}

/** A figure that opens its records. `children` replace the visible label. */
export function FigureRow({ label, value, share, onPress, children }: FigureRowProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={() => onPress()} style={styles.figureRow}>
      <Inline>
        {children ?? (
          <Text variant="detail" color="muted" numberOfLines={1} fill>
            {label}
          </Text>
        )}
        <Text variant="detail" weight="semibold" align="right" tabular style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-forward" size={14} color="muted" />
      </Inline>
      {share && <ProgressBar progress={share.fraction} tone={share.tone} />}
    </Touchable>
  );
}

/** 0 when `total` is not positive. */
export function getFraction(value: number, total: number): number {
  return total > 0 ? value / total : 0;
}

interface PointStepperProps {
  pointCount: number;
  /** `null` selects the whole period. */
  selectedIndex: number | null;
  selectedLabel?: string;
  onSelect(index: number | null): void;
}

/** Reaches the points that are too small to tap, and every point with a screen reader. It cycles through "Whole period". */
export function PointStepper({
  pointCount,
  selectedIndex,
  selectedLabel,
  onSelect,
}: PointStepperProps): ReactNode {
  const { t } = useTranslation();

  function moveSelection(offset: 1 | -1): void {
    const index = ((selectedIndex ?? pointCount) + offset + pointCount + 1) % (pointCount + 1);
    onSelect(index === pointCount ? null : index);
  }

  return (
    <Inline style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        color="muted"
        label={t('reports.chart.previous')}
        onPress={() => moveSelection(-1)}
      />
      <Text aria-live="polite" variant="detail" weight="semibold" align="center" fill>
        {selectedLabel ?? t('reports.chart.wholePeriod')}
      </Text>
      <IconButton
        icon="chevron-forward"
        color="muted"
        label={t('reports.chart.next')}
        onPress={() => moveSelection(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  figureRow: { minHeight: touchTargets.standard, justifyContent: 'center', gap: spacing.xs },
  value: { minWidth: 64 },
  stepper: { marginHorizontal: -spacing.md },
});
