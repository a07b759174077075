import { sumNumbers } from '../core';
import type { ServiceRecord } from './schemas';

/**
 * Full-tank method: the distance between the first and last refuelling, over the litres added after the first.
 * `null` with fewer than two refuellings at different readings.
 */
export function calculateKmPerLitre(
  refuellings: Pick<ServiceRecord, 'odometerKm' | 'litres'>[],
): number | null {
  const readings = refuellings.map(({ odometerKm }) => odometerKm);
  const startKm = Math.min(...readings);
  const litres = sumNumbers(
    refuellings.filter(({ odometerKm }) => odometerKm > startKm).map((refuelling) => refuelling.litres ?? 0),
  );
  return litres > 0 ? (Math.max(...readings) - startKm) / litres : null;
}
