import { type CalendarDate, getBusinessDate } from '@eixo/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';

const DATE_CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export function useBusinessDate(timeZone: string): CalendarDate {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => getBusinessDate(clock.now(), timeZone));
}
