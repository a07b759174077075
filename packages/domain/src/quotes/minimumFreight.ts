import Big from 'big.js';

import { type CalendarDate, roundCents } from '../core';
import { type CargoType, MINIMUM_FREIGHT_TABLE } from './minimumFreightTable';

/** An empty return is paid at this share of the cost per km. */
const EMPTY_RETURN_FACTOR = '0.92';

/** The usual payload of a rig with each axle count. */
const PAYLOADS = [
  { axleCount: 2, payloadKg: 8_000 },
  { axleCount: 3, payloadKg: 14_000 },
  { axleCount: 4, payloadKg: 20_000 },
  { axleCount: 5, payloadKg: 27_000 },
  { axleCount: 6, payloadKg: 33_000 },
  { axleCount: 7, payloadKg: 38_000 },
];

export interface MinimumFreightInput {
  distanceKm: number;
  axleCount: number;
  cargoType?: CargoType;
  isTractorOnly?: boolean;
  hasEmptyReturn?: boolean;
}

export interface MinimumFreight {
  /** For a full load, without tolls. */
  amountCents: number;
  /** The listed axle count that was applied: the next lower one, or the lowest when none is lower. */
  axleCount: number;
  tableDate: CalendarDate;
}

export function calculateMinimumFreight({
  distanceKm,
  axleCount,
  cargoType = 'general',
  isTractorOnly = false,
  hasEmptyReturn = false,
}: MinimumFreightInput): MinimumFreight {
  const rows = MINIMUM_FREIGHT_TABLE[isTractorOnly ? 'tractor' : 'rig'][cargoType];
  const [listedAxleCount, costPerKm, handlingCost] =
    rows.filter(([rowAxleCount]) => rowAxleCount <= axleCount).at(-1) ?? rows[0];
  const distanceCost = new Big(distanceKm).times(costPerKm);
  const returnCost = hasEmptyReturn ? distanceCost.times(EMPTY_RETURN_FACTOR) : 0;
  return {
    amountCents: roundCents(distanceCost.plus(returnCost).plus(handlingCost).times(100)),
    axleCount: listedAxleCount,
    tableDate: MINIMUM_FREIGHT_TABLE.date,
  };
}

/** The smallest rig that usually carries `weightKg`, for a quote, which has no vehicle yet. */
export function estimateAxleCount(weightKg: number): number {
  return PAYLOADS.find(({ payloadKg }) => weightKg <= payloadKg)?.axleCount ?? 9;
}
