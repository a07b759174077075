import { moveStop, removeStop, type Stop, type Trip, updateTripRoute } from '@eixo/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction, useFeedback } from '@/shared/feedback';
import { useWorkspace } from '@/shared/session';

export interface RouteActions {
  /** The stored stops, or the new order while it is being saved. */
  stops: Stop[];
  isSaving: boolean;
  moveStopTo(stop: Stop, targetIndex: number): void;
  deleteStop(stop: Stop): void;
}

export function useRouteActions(trip: Trip): RouteActions {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showMessage } = useFeedback();
  // Shown until `baseStops` is replaced, which happens a render after the write resolves.
  const [preview, setPreview] = useState<{ baseStops: Stop[]; stops: Stop[] } | null>(null);

  const change = useAction(async (changeStops: (stops: Stop[]) => Stop[], message: string) => {
    setPreview({ baseStops: trip.stops, stops: changeStops(trip.stops) });
    try {
      await workspace.write((transaction) => updateTripRoute(transaction, trip.id, changeStops));
    } catch (error) {
      setPreview(null);
      throw error;
    }
    showMessage(message);
  });

  const stops = preview?.baseStops === trip.stops ? preview.stops : trip.stops;
  return {
    stops,
    isSaving: change.isRunning,
    moveStopTo: (stop, targetIndex) => {
      if (stops[targetIndex] === undefined || stops[targetIndex].id === stop.id) return;
      void change.run(
        (storedStops) => moveStop(storedStops, stop.id, targetIndex),
        t('trips.route.reordered'),
      );
    },
    deleteStop: ({ id, place }) =>
      void change.run((storedStops) => removeStop(storedStops, id), t('trips.route.stopRemoved', { place })),
  };
}
