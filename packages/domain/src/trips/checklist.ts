import { type CalendarDate, formatReference, sumNumbers } from '../core';
import { getPlanStatus } from '../fleet/maintenance';
import type { MaintenancePlan, Vehicle } from '../fleet/schemas';
import type { Load } from '../loads/schemas';
import type { Company } from '../team/schemas';
import { isCiotRequired } from './ciot';
import { MINIMUM_STOP_COUNT } from './route';
import type { Trip } from './schemas';
import { listTripVehicleIds } from './tripState';

/** The server refuses Start with the error code `trips.<kind>`. */
export type DepartureBlocker =
  | { kind: 'vehicleMissing' | 'stopsMissing' | 'ciotMissing' }
  | { kind: 'loadUnchecked' | 'loadDiscrepancy'; loadId: string; reference: string }
  | { kind: 'vehicleBusy' | 'driverBusy'; tripId: string; reference: string };

export type DepartureAdvisory =
  | { kind: 'taxDocumentMissing'; loadId: string; reference: string }
  | { kind: 'manifestMissing' }
  | { kind: 'overweight'; excessKg: number }
  | { kind: 'maintenanceDue'; vehicleId: string; reference: string }
  | { kind: 'legsUnreviewed'; stopId: string; count: number };

export type PassedDepartureCheck =
  { kind: 'routeSet' | 'ciotRecorded' } | { kind: 'loadsChecked' | 'taxDocumentsAuthorized'; count: number };

export interface DepartureChecklist {
  blockers: DepartureBlocker[];
  advisories: DepartureAdvisory[];
  passedChecks: PassedDepartureCheck[];
}

export interface DepartureContext {
  trip: Trip;
  company: Pick<Company, 'requireCiot'>;
  loads: Load[];
  /** The trip's vehicle and trailers. */
  vehicles: Vehicle[];
  /** At least the plans of `vehicles`. */
  plans: MaintenancePlan[];
  /** At least the started trips that share a vehicle or the driver with `trip`. */
  startedTrips: Trip[];
  today: CalendarDate;
}

export function getTotalWeightKg(loads: Load[]): number {
  return sumNumbers(loads.map((load) => load.weightKg ?? 0));
}

/** `null` unless every cargo-carrying vehicle has a capacity. A tractor's load rests on its trailers. */
export function getCombinedCapacityKg(vehicles: Vehicle[]): number | null {
  const hasTrailer = vehicles.some(({ kind }) => kind === 'trailer');
  const capacities = vehicles
    .filter(({ kind }) => !(hasTrailer && kind === 'tractor'))
    .map(({ capacityKg }) => capacityKg);
  return capacities.length > 0 && capacities.every((capacityKg) => capacityKg !== null)
    ? sumNumbers(capacities)
    : null;
}

/** `null` unless every vehicle has an axle count. */
export function getCombinedAxleCount(vehicles: Vehicle[]): number | null {
  const axleCounts = vehicles.map(({ axleCount }) => axleCount);
  return axleCounts.length > 0 && axleCounts.every((axleCount) => axleCount !== null)
    ? sumNumbers(axleCounts)
    : null;
}

function isClearedForDeparture({ status, check }: Load): boolean {
  return status === 'checked' || (status === 'discrepancy' && Boolean(check?.acceptance));
}

function identifyLoad({ id, number }: Load): { loadId: string; reference: string } {
  return { loadId: id, reference: formatReference('loads', number) };
}

function identifyTrip({ id, number }: Trip): { tripId: string; reference: string } {
  return { tripId: id, reference: formatReference('trips', number) };
}

function listBlockers({ trip, company, loads, startedTrips }: DepartureContext): DepartureBlocker[] {
  const blockers: DepartureBlocker[] = [];
  if (!trip.vehicleId) blockers.push({ kind: 'vehicleMissing' });
  if (trip.stops.length < MINIMUM_STOP_COUNT) blockers.push({ kind: 'stopsMissing' });
  if (isCiotRequired(trip, company) && !trip.ciotCode) blockers.push({ kind: 'ciotMissing' });

  for (const load of loads.filter((tripLoad) => !isClearedForDeparture(tripLoad))) {
    const kind = load.status === 'discrepancy' ? 'loadDiscrepancy' : 'loadUnchecked';
    blockers.push({ kind, ...identifyLoad(load) });
  }

  const vehicleIds = listTripVehicleIds(trip);
  for (const startedTrip of startedTrips) {
    if (listTripVehicleIds(startedTrip).some((vehicleId) => vehicleIds.includes(vehicleId)))
      blockers.push({ kind: 'vehicleBusy', ...identifyTrip(startedTrip) });
    if (trip.driverId && startedTrip.driverId === trip.driverId)
      blockers.push({ kind: 'driverBusy', ...identifyTrip(startedTrip) });
  }
  return blockers;
}

function listAdvisories({ trip, loads, vehicles, plans, today }: DepartureContext): DepartureAdvisory[] {
  const advisories: DepartureAdvisory[] = loads
    .filter((load) => load.taxDocument?.status !== 'authorized')
    .map((load) => ({ kind: 'taxDocumentMissing', ...identifyLoad(load) }));
  if (loads.length > 0 && trip.manifest?.status !== 'authorized')
    advisories.push({ kind: 'manifestMissing' });

  const capacityKg = getCombinedCapacityKg(vehicles);
  const excessKg = capacityKg === null ? 0 : sumNumbers([getTotalWeightKg(loads), -capacityKg]);
  if (excessKg > 0) advisories.push({ kind: 'overweight', excessKg });

  for (const { id, plate, odometerKm } of vehicles) {
    if (plans.some((plan) => plan.vehicleId === id && getPlanStatus(plan, odometerKm, today) === 'due'))
      advisories.push({ kind: 'maintenanceDue', vehicleId: id, reference: plate });
  }

  const unreviewedStops = trip.stops.filter((stop) => stop.needsReview);
  if (unreviewedStops[0])
    advisories.push({ kind: 'legsUnreviewed', stopId: unreviewedStops[0].id, count: unreviewedStops.length });
  return advisories;
}

function listPassedChecks({ trip, loads }: DepartureContext): PassedDepartureCheck[] {
  const passedChecks: PassedDepartureCheck[] = [];
  if (trip.vehicleId && trip.stops.length >= MINIMUM_STOP_COUNT) passedChecks.push({ kind: 'routeSet' });
  if (trip.ciotCode) passedChecks.push({ kind: 'ciotRecorded' });
  if (loads.length > 0 && loads.every(isClearedForDeparture))
    passedChecks.push({ kind: 'loadsChecked', count: loads.length });

  const authorizedCount = loads.filter((load) => load.taxDocument?.status === 'authorized').length;
  if (authorizedCount > 0) passedChecks.push({ kind: 'taxDocumentsAuthorized', count: authorizedCount });
  return passedChecks;
}

/** The preconditions of Start for a planned trip. Only `blockers` prevent it. */
export function getDepartureChecklist(context: DepartureContext): DepartureChecklist {
  return {
    blockers: listBlockers(context),
    advisories: listAdvisories(context),
    passedChecks: listPassedChecks(context),
  };
}
