import { MemoryStore } from '../../../../test/support/memoryStore';
import { createTrip, type TripInput, updateTrip } from './saveTrip';
import type { Trip } from './schemas';

const INPUT: TripInput = {
  plannedDate: '2027-01-11',
  vehicleId: null,
  trailerIds: [],
  driverId: null,
  aggregateId: null,
  agreedFreightCents: 0,
  advanceCents: 0,
  crossedStates: [],
};

let store: MemoryStore;
beforeEach(() => (store = new MemoryStore()));

function addContractedTrip(fields: Partial<Trip> = {}): Trip {
  return store.add('trips', {
    vehicleId: store.add('vehicles').id,
    aggregateId: store.add('aggregates').id,
    agreedFreightCents: 500_000,
    advanceCents: 200_000,
    ciotCode: '123456789012',
    ciotSource: 'gateway',
    ...fields,
  });
}

async function editTrip(trip: Trip, changes: Partial<TripInput>): Promise<Trip> {
  await store.runTransaction((transaction) => updateTrip(transaction, trip.id, changes));
  return store.read('trips', trip.id);
}

test('a repeated creation makes one trip with one number and the display names', async () => {
  const input = { ...INPUT, vehicleId: store.add('vehicles').id, driverId: store.add('drivers').id };
  await store.runTransaction((transaction) => createTrip(transaction, 'trip', input, []));
  await store.runTransaction((transaction) => createTrip(transaction, 'trip', input, []));
  expect(store.list('trips')).toMatchObject([
    { number: 1, vehiclePlate: 'RKT4B27', driverName: 'João Ribeiro' },
  ]);
});

test.each([
  ['vehicle', () => ({ vehicleId: store.add('vehicles').id })],
  ['aggregate', () => ({ aggregateId: store.add('aggregates').id })],
  ['agreed freight', () => ({ agreedFreightCents: 510_000 })],
])('changing the %s voids the CIOT', async (_term, buildChanges) => {
  expect(await editTrip(addContractedTrip(), buildChanges())).toMatchObject({
    ciotCode: null,
    ciotSource: null,
  });
});

test('resending an unchanged term, or changing another field, keeps the CIOT', async () => {
  const trip = await editTrip(addContractedTrip(), { agreedFreightCents: 500_000, advanceCents: 100_000 });
  expect(trip).toMatchObject({ ciotCode: '123456789012', advanceCents: 100_000 });
});

test('removing the aggregate clears the freight and the advance', async () => {
  const trip = await editTrip(addContractedTrip(), { aggregateId: null });
  expect(trip).toMatchObject({ aggregateName: '', agreedFreightCents: 0, advanceCents: 0 });
});

test('a new vehicle changes the plate that the loads show', async () => {
  const load = store.add('loads');
  await editTrip(addContractedTrip({ loadIds: [load.id] }), {
    vehicleId: store.add('vehicles', { plate: 'ABC1D23' }).id,
  });
  expect(store.read('loads', load.id).trip).toMatchObject({ plate: 'ABC1D23', status: 'planned' });
});

test.each([
  ['trips.advanceAboveFreight', {}, () => ({ advanceCents: 500_001 })],
  ['trips.trailerAsVehicle', {}, () => ({ vehicleId: store.add('vehicles', { kind: 'trailer' }).id })],
  ['trips.vehicleAsTrailer', {}, () => ({ trailerIds: [store.add('vehicles').id] })],
  ['common.notFound', {}, () => ({ driverId: store.add('drivers', { companyId: 'other' }).id })],
  ['trips.alreadyStarted', { status: 'started' }, () => ({ plannedDate: '2027-02-01' })],
  [
    'trips.liveManifest',
    { manifest: { id: 'manifest', status: 'pending' } },
    () => ({ plannedDate: '2027-02-01' }),
  ],
])('an edit is refused with %s', async (code, fields, buildChanges) => {
  await expect(editTrip(addContractedTrip(fields), buildChanges())).rejects.toMatchObject({ code });
});
