import {
  acceptDiscrepancy,
  addTripLoads,
  cancelTrip,
  canRunTripCommand,
  closeTrip,
  deliverTrip,
  type DepartureQueryResults,
  DomainError,
  listTripVehicleIds,
  PERMISSIONS,
  recordManualCiot,
  removeTripLoad,
  startTrip,
  type Trip,
  type TripCommand,
  tripCommandSchema,
  updateTrip,
} from '@eixo/domain';
import { Filter } from 'firebase-admin/firestore';

import { defineMemberCallable } from '../core/callable';
import type { ServerTransaction } from '../core/transaction';
import { queryAdvancePayments } from '../finance/queryAdvancePayments';
import { closeTripManifest } from '../fiscal/manifests';

async function queryDepartureRecords(
  transaction: ServerTransaction,
  trip: Trip,
): Promise<DepartureQueryResults> {
  const vehicleIds = listTripVehicleIds(trip);
  if (vehicleIds.length === 0) return { startedTrips: [], plans: [] };

  const sharesVehicleOrDriver = Filter.or(
    Filter.where('vehicleId', 'in', vehicleIds),
    Filter.where('trailerIds', 'array-contains-any', vehicleIds),
    ...(trip.driverId ? [Filter.where('driverId', '==', trip.driverId)] : []),
  );
  const [startedTrips, plans] = await Promise.all([
    transaction.query('trips', (query) =>
      query.where('status', '==', 'started').where(sharesVehicleOrDriver),
    ),
    transaction.query('maintenancePlans', (query) => query.where('vehicleId', 'in', vehicleIds)),
  ]);
  return { startedTrips, plans };
}

async function applyCommand(transaction: ServerTransaction, command: TripCommand): Promise<void> {
  if (command.action === 'acceptDiscrepancy') return acceptDiscrepancy(transaction, command);

  const trip = await transaction.get('trips', command.tripId);
  switch (command.action) {
    case 'edit':
      return updateTrip(transaction, trip.id, command.changes);
    case 'addLoads':
      return addTripLoads(transaction, trip.id, command.loadIds);
    case 'removeLoad':
      return removeTripLoad(transaction, trip.id, command.loadId);
    case 'recordCiot':
      return recordManualCiot(transaction, trip.id, command.ciotCode);
    case 'start':
      return startTrip(transaction, trip, await queryDepartureRecords(transaction, trip));
    case 'deliver':
      return deliverTrip(transaction, trip, command.refusedLoadIds);
    case 'close':
      return closeTrip(transaction, trip, command.endOdometerKm);
    case 'cancel':
      return cancelTrip(transaction, trip, 'planned', command, []);
    case 'abort':
      return cancelTrip(transaction, trip, 'started', command, await queryAdvancePayments(transaction, trip));
  }
}

/** Every change to the server-only fields of a trip and its loads, each in one transaction. */
export const runTripCommand = defineMemberCallable(
  { roles: PERMISSIONS.trips.write, requestSchema: tripCommandSchema },
  async (context, command) => {
    if (!canRunTripCommand(context.user.role, command.action))
      throw new DomainError('common.permissionDenied');
    await context.runTransaction((transaction) => applyCommand(transaction, command));
    if (command.action === 'deliver' || command.action === 'abort')
      await closeTripManifest(context, command.tripId);
  },
);
