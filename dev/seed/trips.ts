import { advanceOdometer, formatReference, type Load, type Trip, type TripStatus } from '@eixo/domain';

import type { CompanyBuilder } from './CompanyBuilder';
import { addPayable } from './freight';
import { buildStop } from './recordBuilders';
import type { Crew, Lane } from './registry';

interface TripPlan {
  lane: Lane;
  crew: Crew;
  loads: Load[];
  dayOffset: number;
  status: Exclude<TripStatus, 'cancelled'>;
}

export function addTrip(
  builder: CompanyBuilder,
  { lane, crew: { vehicle, driver, aggregate }, loads, dayOffset, status }: TripPlan,
): Trip {
  const agreedFreightCents = aggregate ? Math.round((lane.distanceKm * 6.3 + 700) / 50) * 5_000 : 0;
  const trip = builder.add('trips', dayOffset, {
    number: builder.allocateNumber('trips'),
    status,
    plannedDate: builder.getDate(dayOffset),
    vehicleId: vehicle.id,
    vehiclePlate: vehicle.plate,
    driverId: driver?.id ?? null,
    driverName: driver?.name ?? '',
    aggregateId: aggregate?.id ?? null,
    aggregateName: aggregate?.name ?? '',
    agreedFreightCents,
    advanceCents: (agreedFreightCents * 2) / 5,
    stops: [buildStop(lane.customer.city, 0), buildStop(lane.destination, lane.distanceKm)],
    loadIds: loads.map((load) => load.id),
  });
  for (const load of loads) {
    load.trip = { id: trip.id, number: trip.number, plate: vehicle.plate, status };
    if (status !== 'planned') load.status = status === 'started' ? 'inTransit' : 'delivered';
  }
  if (status === 'planned') return trip;

  trip.startedAt = builder.getInstant(dayOffset);
  trip.startedDate = builder.getDate(dayOffset);
  trip.startOdometerKm = vehicle.odometerKm;
  if (aggregate) {
    trip.ciotCode = builder.random.string.numeric(12);
    trip.ciotSource = 'gateway';
    trip.advanceEntryId = addAggregatePayable(
      builder,
      trip,
      'advance',
      trip.advanceCents,
      Math.min(dayOffset, -1),
    );
  }
  if (status === 'started') return trip;

  trip.deliveredAt = builder.getInstant(dayOffset + 1);
  trip.deliveredDate = builder.getDate(dayOffset + 1);
  if (status === 'delivered') return trip;

  trip.closedAt = trip.deliveredAt;
  trip.endOdometerKm = vehicle.odometerKm + lane.distanceKm;
  Object.assign(vehicle, advanceOdometer(vehicle, trip.endOdometerKm, trip.deliveredDate));
  return trip;
}

export function settleTrip(builder: CompanyBuilder, trip: Trip, dayOffset: number): void {
  const balanceCents = trip.agreedFreightCents - trip.advanceCents;
  const balanceEntryId = addAggregatePayable(builder, trip, 'settlement', balanceCents, dayOffset);
  trip.settledAt = builder.getInstant(dayOffset);
  trip.settlement = {
    id: builder.createId(),
    deductions: [],
    balanceCents,
    balanceEntryId,
    withholdingEntryId: null,
  };
}

function addAggregatePayable(
  builder: CompanyBuilder,
  trip: Trip,
  source: 'advance' | 'settlement',
  amountCents: number,
  dayOffset: number,
): string {
  return addPayable(builder, dayOffset, dayOffset, {
    source,
    category: 'aggregate',
    partyName: trip.aggregateName,
    aggregateId: trip.aggregateId,
    tripId: trip.id,
    reference: formatReference('trips', trip.number),
    amountCents,
  }).id;
}
