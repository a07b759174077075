import { spacing } from '@eixo/design-tokens';
import { getRouteKm, type Stop, type Trip } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { useFormatter } from '@/shared/i18n';
import { ActionSheet, Card, Section, Text } from '@/shared/ui';

import { useRouteActions } from '../model/useRouteActions';
import { DRAG_HANDLE_WIDTH, StopRow } from './StopRow';

/** Only a touch on a handle reaches the list's pan gesture, so the screen scrolls everywhere else. */
const DRAG_AREA = { right: 0, width: DRAG_HANDLE_WIDTH };

/** Below the scroll views' touch slop, so that the drag wins against the screen's scrolling. */
const DRAG_ACTIVATION_DISTANCE = 4;

interface RouteSectionProps {
  trip: Trip;
  /** `null` adds a stop. */
  onEditStop(stopId: string | null): void;
}

export function RouteSection({ trip, onEditStop }: RouteSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { stops, isSaving, moveStopTo, deleteStop } = useRouteActions(trip);
  const [menuStopId, setMenuStopId] = useState<string | null>(null);
  const menuStop = stops.find(({ id }) => id === menuStopId);
  const isPlanned = trip.status === 'planned';

  const getIndex = (stop: Stop): number => stops.findIndex(({ id }) => id === stop.id);
  const getPosition = (stop: Stop): { isFirst: boolean; isLast: boolean } => ({
    isFirst: getIndex(stop) === 0,
    isLast: getIndex(stop) === stops.length - 1,
  });

  return (
    <Section
      title={
        stops.length > 1
          ? t('trips.route.titleWithDistance', { distance: formatDistance(getRouteKm(stops)) })
          : t('trips.route.title')
      }
      action={isPlanned && { label: t('trips.route.addStop'), onPress: () => onEditStop(null) }}
    >
      {stops.length === 0 ? (
        <Card>
          <Text variant="detail" color="muted">
            {t(isPlanned ? 'trips.route.emptyHint' : 'trips.route.none')}
          </Text>
        </Card>
      ) : (
        <Card style={styles.timeline}>
          {isPlanned ? (
            <DraggableFlatList
              data={stops}
              keyExtractor={(stop) => stop.id}
              scrollEnabled={false}
              initialNumToRender={stops.length}
              dragHitSlop={DRAG_AREA}
              activationDistance={DRAG_ACTIVATION_DISTANCE}
              onDragEnd={({ data, to }) => data[to] && moveStopTo(data[to], to)}
              renderItem={({ item: stop, drag, isActive }) => (
                <StopRow
                  stop={stop}
                  {...getPosition(stop)}
                  editing={{
                    isDragged: isActive,
                    onPress: () => setMenuStopId(stop.id),
                    onDragStart: () => void (isSaving || drag()),
                    onMove: (offset) => moveStopTo(stop, getIndex(stop) + offset),
                  }}
                />
              )}
            />
          ) : (
            stops.map((stop) => <StopRow key={stop.id} stop={stop} {...getPosition(stop)} />)
          )}
        </Card>
      )}
      {menuStop && (
        <ActionSheet
          title={menuStop.place}
          onDismiss={() => setMenuStopId(null)}
          actions={[
            {
              label: t('trips.route.editStop'),
              icon: 'create-outline',
              onPress: () => onEditStop(menuStop.id),
            },
            !getPosition(menuStop).isFirst && {
              label: t('trips.route.moveUp'),
              icon: 'arrow-up',
              onPress: () => moveStopTo(menuStop, getIndex(menuStop) - 1),
            },
            !getPosition(menuStop).isLast && {
              label: t('trips.route.moveDown'),
              icon: 'arrow-down',
              onPress: () => moveStopTo(menuStop, getIndex(menuStop) + 1),
            },
            {
              label: t('trips.route.removeStop'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => deleteStop(menuStop),
            },
          ]}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: 0, paddingVertical: spacing.sm, gap: 0 },
});
