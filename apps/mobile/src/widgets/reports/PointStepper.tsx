import { spacing } from '@eixo/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Inline, Text } from '@/shared/ui';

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
    <Inline style={{ marginHorizontal: -spacing.md }}>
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
