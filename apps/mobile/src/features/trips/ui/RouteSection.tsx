import { spacing } from '@eixo/design-tokens';
import { getRouteKm, LIMITS, type Stop, type Trip } from '@eixo/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFeedback } from '@/shared/feedback';
import { useFormatter } from '@/shared/i18n';
import { Card, Section, Sheet, Text } from '@/shared/ui';

import { useRouteActions } from '../model/useRouteActions';
import { StopList } from './StopList';
import { StopMenu } from './StopMenu';
import { HiddenStopsRow, StopRow } from './StopRow';

/** A dragged stop cannot scroll the trip's screen, so a longer route is reordered in a sheet. */
const MAX_INLINE_STOP_COUNT = 7;

interface RouteSectionProps {
  trip: Trip;
  /** `null` adds a stop. */
  onEditStop(stopId: string | null): void;
}

export function RouteSection({ trip, onEditStop }: RouteSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { showMessage } = useFeedback();
  const route = useRouteActions(trip);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [menuStopId, setMenuStopId] = useState<string | null>(null);
  const { stops } = route;
  const menuStop = stops.find(({ id }) => id === menuStopId);
  const isPlanned = trip.status === 'planned';
  const openMenu = isPlanned ? (stop: Stop) => setMenuStopId(stop.id) : undefined;
  const title =
    stops.length > 1
      ? t('trips.route.titleWithDistance', { distance: formatDistance(getRouteKm(stops)) })
      : t('trips.route.title');

  function addStop(): void {
    if (stops.length < LIMITS.stopsPerTrip) onEditStop(null);
    else showMessage(t('common.errors.tooManyStops'));
  }

  return (
    <Section title={title} action={isPlanned && { label: t('trips.route.addStop'), onPress: addStop }}>
      {stops.length === 0 ? (
        <Card>
          <Text variant="detail" color="muted">
            {t(isPlanned ? 'trips.route.emptyHint' : 'trips.route.none')}
          </Text>
        </Card>
      ) : (
        <Card style={styles.timeline}>
          {stops.length > MAX_INLINE_STOP_COUNT ? (
            <RouteSummary stops={stops} onPressStop={openMenu} onShowAll={() => setIsSheetOpen(true)} />
          ) : (
            <StopList route={route} onPressStop={openMenu} />
          )}
        </Card>
      )}
      {isSheetOpen && (
        <Sheet title={title} isList onDismiss={() => setIsSheetOpen(false)}>
          <StopList route={route} isScrollable onPressStop={openMenu} />
        </Sheet>
      )}
      {menuStop && (
        <StopMenu
          stop={menuStop}
          route={route}
          onEdit={() => onEditStop(menuStop.id)}
          onDismiss={() => setMenuStopId(null)}
        />
      )}
    </Section>
  );
}

/** The first two and the last two stops, around a row that opens the whole route. */
function RouteSummary({
  stops,
  onPressStop,
  onShowAll,
}: {
  stops: Stop[];
  onPressStop?(stop: Stop): void;
  onShowAll(): void;
}): ReactNode {
  const { t } = useTranslation();
  const renderStop = (stop: Stop): ReactNode => (
    <StopRow
      key={stop.id}
      stop={stop}
      isFirst={stop === stops[0]}
      isLast={stop === stops.at(-1)}
      onPress={onPressStop && (() => onPressStop(stop))}
    />
  );
  return (
    <>
      {stops.slice(0, 2).map(renderStop)}
      <HiddenStopsRow label={t('trips.route.showAll', { total: stops.length })} onPress={onShowAll} />
      {stops.slice(-2).map(renderStop)}
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: 0, paddingVertical: spacing.sm, gap: 0 },
});
