import Big from 'big.js';

import { roundCents } from '../core';
import type { FiscalSettingsFields } from './settings';

const SOUTH_AND_SOUTHEAST_STATES = ['MG', 'SP', 'RJ', 'PR', 'SC', 'RS'];

export interface StatePair {
  originState: string;
  destinationState: string;
}

export interface TaxAmount {
  ratePct: number;
  amountCents: number;
}

export interface TransportTaxes {
  icms: TaxAmount;
  /** The service value without ICMS. */
  ibsCbsBaseCents: number;
  ibsState: TaxAmount;
  ibsCity: TaxAmount;
  cbs: TaxAmount;
  /** The service value, which includes ICMS, plus IBS and CBS. */
  totalCents: number;
}

export interface TransportTaxRates {
  icmsPct: number;
  ibsStatePct: number;
  ibsCityPct: number;
  cbsPct: number;
}

/** `null` when `settings` has no rate for the pair of states. */
export function findIcmsRate(
  settings: FiscalSettingsFields,
  { originState, destinationState }: StatePair,
): number | null {
  if (originState !== destinationState) {
    const isReduced =
      SOUTH_AND_SOUTHEAST_STATES.includes(originState) &&
      !SOUTH_AND_SOUTHEAST_STATES.includes(destinationState);
    return isReduced ? settings.icmsReducedInterstatePct : settings.icmsInterstatePct;
  }
  if (originState === settings.address.state) return settings.icmsIntrastatePct;
  return settings.icmsOtherStateRates.find(({ state }) => state === originState)?.ratePct ?? null;
}

/** Whether the company's CT-e adds IBS and CBS to the freight. False until it has entered their rates. */
export function addsIbsCbs({ taxRegime, cbsPct }: FiscalSettingsFields): boolean {
  return taxRegime !== 'simples' && cbsPct !== null;
}

export function applyTaxRate(baseCents: number, ratePct: number): TaxAmount {
  return { ratePct, amountCents: roundCents(new Big(baseCents).times(ratePct).div(100)) };
}

export function calculateTransportTaxes(serviceCents: number, rates: TransportTaxRates): TransportTaxes {
  const icms = applyTaxRate(serviceCents, rates.icmsPct);
  const ibsCbsBaseCents = serviceCents - icms.amountCents;
  const ibsState = applyTaxRate(ibsCbsBaseCents, rates.ibsStatePct);
  const ibsCity = applyTaxRate(ibsCbsBaseCents, rates.ibsCityPct);
  const cbs = applyTaxRate(ibsCbsBaseCents, rates.cbsPct);
  const totalCents = serviceCents + ibsState.amountCents + ibsCity.amountCents + cbs.amountCents;
  return { icms, ibsCbsBaseCents, ibsState, ibsCity, cbs, totalCents };
}
