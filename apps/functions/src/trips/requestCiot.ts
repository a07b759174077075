import { createHash } from 'node:crypto';

import {
  assertTripStatus,
  CIOT_TERM_FIELDS,
  DomainError,
  formatReference,
  getRouteKm,
  getTotalWeightKg,
  getTripLoads,
  isCiotRequired,
  listTripVehicleIds,
  MINIMUM_STOP_COUNT,
  PERMISSIONS,
  type RecordTransaction,
  type Trip,
  tripRequestSchema,
} from '@eixo/domain';
import { warn } from 'firebase-functions/logger';
import pTimeout from 'p-timeout';

import { defineMemberCallable } from '../core/callable';
import {
  CIOT_TIMEOUT_MS,
  type CiotGateway,
  type CiotReply,
  type CiotRequest,
} from '../gateways/ciot/CiotGateway';

/** Every attempt for the same trip and terms sends the same key, so a retry never makes a second code. */
function getIdempotencyKey(trip: Trip): string {
  const terms = [trip.companyId, trip.id, ...CIOT_TERM_FIELDS.map((field) => trip[field])];
  return createHash('sha256').update(JSON.stringify(terms)).digest('hex');
}

/** `null` when the trip already has a code. */
async function prepareRequest(transaction: RecordTransaction, tripId: string): Promise<CiotRequest | null> {
  const trip = await transaction.get('trips', tripId);
  if (trip.ciotCode) return null;
  assertTripStatus(trip, 'planned');
  const [company, aggregate, vehicles, loads] = await Promise.all([
    transaction.get('companies', trip.companyId),
    trip.aggregateId ? transaction.get('aggregates', trip.aggregateId) : null,
    Promise.all(listTripVehicleIds(trip).map((vehicleId) => transaction.get('vehicles', vehicleId))),
    getTripLoads(transaction, trip),
  ]);
  if (!isCiotRequired(trip, company)) throw new DomainError('trips.ciotNotRequired');
  if (!trip.vehicleId || trip.stops.length < MINIMUM_STOP_COUNT)
    throw new DomainError('trips.ciotNeedsRoute');

  return {
    companyId: company.id,
    idempotencyKey: getIdempotencyKey(trip),
    operation: {
      reference: formatReference('trips', trip.number),
      plannedDate: trip.plannedDate,
      contractor: { name: company.name, taxId: company.taxId },
      hauler: aggregate && { name: aggregate.name, taxId: aggregate.taxId, rntrc: aggregate.rntrc },
      plates: vehicles.map(({ plate }) => plate),
      places: trip.stops.map(({ place }) => place),
      distanceKm: getRouteKm(trip.stops),
      weightKg: getTotalWeightKg(loads),
      freightCents: trip.agreedFreightCents,
      advanceCents: trip.advanceCents,
    },
  };
}

async function obtainCode(gateway: CiotGateway, request: CiotRequest): Promise<string> {
  const reply = await pTimeout(gateway.requestCode(request), {
    milliseconds: CIOT_TIMEOUT_MS,
    fallback: (): CiotReply => ({ status: 'unavailable', reason: `No reply within ${CIOT_TIMEOUT_MS} ms.` }),
  });
  if (reply.status === 'granted') return reply.code;
  if (reply.status === 'refused') throw new DomainError('trips.ciotRefused', { reason: reply.reason });
  warn('The CIOT gateway is unavailable.', { companyId: request.companyId, reason: reply.reason });
  throw new DomainError('trips.ciotUnavailable');
}

/** Returns the trip's CIOT, which it requests from the payment institution when the trip has none. */
export const requestCiot = defineMemberCallable(
  { roles: PERMISSIONS.trips.write, requestSchema: tripRequestSchema },
  async ({ ciotGateway, readRecords, runTransaction }, { tripId }) => {
    const request = await readRecords((transaction) => prepareRequest(transaction, tripId));
    const grantedCode = request && (await obtainCode(ciotGateway, request));

    return runTransaction(async (transaction) => {
      const trip = await transaction.get('trips', tripId);
      if (trip.ciotCode) return { ciotCode: trip.ciotCode };
      assertTripStatus(trip, 'planned');
      if (getIdempotencyKey(trip) !== request?.idempotencyKey)
        throw new DomainError('trips.ciotTermsChanged');
      await transaction.update('trips', tripId, { ciotCode: grantedCode, ciotSource: 'gateway' });
      return { ciotCode: grantedCode };
    });
  },
);
