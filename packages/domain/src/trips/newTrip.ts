import type { RecordMetadata } from '../core';
import type { Trip } from './schemas';

/** The fields of a planned trip with nothing filled in. */
export const EMPTY_TRIP: Omit<Trip, keyof RecordMetadata | 'number' | 'plannedDate'> = {
  vehicleId: null,
  vehiclePlate: '',
  trailerIds: [],
  driverId: null,
  driverName: '',
  aggregateId: null,
  aggregateName: '',
  agreedFreightCents: 0,
  advanceCents: 0,
  stops: [],
  crossedStates: [],
  status: 'planned',
  loadIds: [],
  ciotCode: null,
  ciotSource: null,
  manifest: null,
  startedAt: null,
  startedDate: null,
  deliveredAt: null,
  deliveredDate: null,
  closedAt: null,
  cancellationReason: '',
  startOdometerKm: null,
  endOdometerKm: null,
  advanceEntryId: null,
  settledAt: null,
  settlement: null,
};
