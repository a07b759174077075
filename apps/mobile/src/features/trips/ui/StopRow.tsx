import { radii, spacing, touchTargets } from '@eixo/design-tokens';
import type { Stop } from '@eixo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/shared/i18n';
import { defineStyles } from '@/shared/theme';
import { Column, Icon, Inline, Text, Touchable } from '@/shared/ui';

export const DRAG_HANDLE_WIDTH = 56;

const MARKER_SIZE = 12;

interface StopDragging {
  isDragged: boolean;
  onDragStart(): void;
  onMove(offset: -1 | 1): void;
}

interface StopRowProps {
  stop: Stop;
  isFirst: boolean;
  isLast: boolean;
  onPress?(): void;
  /** Adds the drag handle. */
  dragging?: StopDragging;
}

/** One stop of the route's timeline. */
export function StopRow({ stop, isFirst, isLast, onPress, dragging }: StopRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const styles = useStyles();
  const legKey = stop.needsReview ? 'trips.route.legToReview' : 'trips.route.leg';

  const description = (
    <>
      <Text variant="detail" weight="semibold" numberOfLines={2}>
        {stop.place}
      </Text>
      <Text variant="caption" color={stop.needsReview ? 'warning' : 'muted'}>
        {isFirst ? t('trips.route.start') : t(legKey, { distance: formatDistance(stop.legKm) })}
      </Text>
    </>
  );

  return (
    <Inline
      gap="md"
      align="stretch"
      style={[styles.row, !dragging && styles.rowWithoutHandle, dragging?.isDragged && styles.draggedRow]}
    >
      <Column gap="none" align="center">
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <View style={[styles.marker, isLast && styles.lastMarker, isFirst && styles.firstMarker]} />
        <View style={[styles.connector, isLast && styles.hidden]} />
      </Column>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.description}>
          {description}
        </Touchable>
      ) : (
        <View style={styles.description}>{description}</View>
      )}
      {dragging && <DragHandle place={stop.place} dragging={dragging} />}
    </Inline>
  );
}

/** Stands for the stops that a shortened timeline leaves out. */
export function HiddenStopsRow({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const styles = useStyles();
  return (
    <Inline gap="md" align="stretch" style={styles.row}>
      <View style={styles.gapMarker}>
        <View style={styles.gapDot} />
        <View style={styles.gapDot} />
        <View style={styles.gapDot} />
      </View>
      <Touchable onPress={() => onPress()} style={styles.description}>
        <Text variant="detail" weight="semibold" color="primary">
          {label}
        </Text>
      </Touchable>
    </Inline>
  );
}

function DragHandle({ place, dragging }: { place: string; dragging: StopDragging }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('trips.route.reorder', { place })}
      accessibilityActions={[
        { name: 'moveUp', label: t('trips.route.moveUp') },
        { name: 'moveDown', label: t('trips.route.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        dragging.onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      // The responder starts the drag at the touch itself; a Pressable can report it after the release.
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => dragging.onDragStart()}
      style={useStyles().handle}
    >
      <Icon name="reorder-two-outline" color="muted" />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { paddingLeft: spacing.lg, borderRadius: radii.control },
  rowWithoutHandle: { paddingRight: spacing.lg },
  draggedRow: { backgroundColor: palette.surfaceVariant },
  connector: { flex: 1, width: 2, backgroundColor: palette.border },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: palette.accent,
  },
  firstMarker: { borderColor: palette.text, backgroundColor: palette.text },
  lastMarker: { backgroundColor: palette.accent },
  gapMarker: { width: MARKER_SIZE, alignItems: 'center', justifyContent: 'space-evenly' },
  gapDot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: palette.fieldBorder },
  description: {
    flex: 1,
    minHeight: touchTargets.standard + spacing.xs,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  handle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
