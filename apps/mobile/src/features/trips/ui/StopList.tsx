import { spacing } from '@eixo/design-tokens';
import type { Stop } from '@eixo/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import type { RouteActions } from '../model/useRouteActions';
import { DRAG_HANDLE_WIDTH, StopRow } from './StopRow';

/** Only a touch on a handle reaches the list's pan gesture, so a touch anywhere else scrolls. */
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH };

/** Below the scroll views' touch slop, so that the drag wins against scrolling. */
const DRAG_ACTIVATION_DISTANCE = 4;

interface StopListProps {
  route: RouteActions;
  /** Fills its parent and scrolls, also while a stop is dragged to an edge. */
  isScrollable?: boolean;
  /** Absent when the route can no longer change. */
  onPressStop?(stop: Stop): void;
}

export function StopList({
  route: { stops, isSaving, moveStopTo },
  isScrollable = false,
  onPressStop,
}: StopListProps): ReactNode {
  return (
    <DraggableFlatList
      data={stops}
      keyExtractor={(stop) => stop.id}
      scrollEnabled={isScrollable}
      containerStyle={isScrollable && styles.container}
      style={isScrollable && styles.fill}
      // The list never unmounts its initial rows, so the dragged row survives any scroll distance.
      initialNumToRender={stops.length}
      dragHitSlop={DRAG_AREA}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragEnd={({ data, to }) => data[to] && moveStopTo(data[to], to)}
      renderItem={({ item: stop, drag, isActive }) => {
        const index = stops.findIndex(({ id }) => id === stop.id);
        return (
          <StopRow
            stop={stop}
            isFirst={index === 0}
            isLast={index === stops.length - 1}
            onPress={onPressStop && (() => onPressStop(stop))}
            dragging={
              onPressStop && {
                isDragged: isActive,
                onDragStart: () => void (isSaving || drag()),
                onMove: (offset) => moveStopTo(stop, index + offset),
              }
            }
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ container: { flex: 1, marginHorizontal: spacing.xs }, fill: { flex: 1 } });
