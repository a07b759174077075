import type { Load } from '../loads/schemas';
import type { Conference, ConferenceStage } from './schemas';

export type CargoComparison = Pick<
  Conference,
  'flaggedKeys' | 'unscannedKeys' | 'volumesExpected' | 'volumesCounted'
>;

export function compareCargo(
  load: Pick<Load, 'invoiceKeys' | 'volumeCount'>,
  { scannedKeys, volumesCounted }: Pick<Conference, 'scannedKeys' | 'volumesCounted'>,
): CargoComparison {
  const expectedKeySet = new Set(load.invoiceKeys);
  const scannedKeySet = new Set(scannedKeys);
  return {
    flaggedKeys: scannedKeys.filter((key) => !expectedKeySet.has(key)),
    unscannedKeys: load.invoiceKeys.filter((key) => !scannedKeySet.has(key)),
    volumesExpected: load.volumeCount ?? 0,
    volumesCounted,
  };
}

/** The load's invoice keys at the time of the check. */
export function listExpectedKeys({ scannedKeys, flaggedKeys, unscannedKeys }: Conference): string[] {
  const flaggedKeySet = new Set(flaggedKeys);
  return [...scannedKeys.filter((key) => !flaggedKeySet.has(key)), ...unscannedKeys];
}

/** Unscanned invoices do not force a discrepancy: the checker confirms them. */
export function isDiscrepancyForced(comparison: CargoComparison): boolean {
  return comparison.flaggedKeys.length > 0 || comparison.volumesCounted !== comparison.volumesExpected;
}

/** The check that `load` can take now, or `null` when it can take none. */
export function getOpenConferenceStage({
  status,
  trip,
}: Pick<Load, 'status' | 'trip'>): ConferenceStage | null {
  if (['ready', 'awaitingCheck', 'checked', 'discrepancy'].includes(status)) return 'loading';
  const isOnOpenTrip = status === 'inTransit' || (status === 'delivered' && trip?.status === 'delivered');
  return isOnOpenTrip ? 'delivery' : null;
}

/** Whether a discrepancy reached the server after the load had left, so that no manager could accept it. */
export function hasLateDiscrepancy({ status, check }: Pick<Load, 'status' | 'check'>): boolean {
  const hasLeft = status === 'inTransit' || status === 'delivered';
  return hasLeft && check?.result === 'discrepancy' && check.acceptance === null;
}
