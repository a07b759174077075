import { buildVehicleInput } from '../../../../test/support/fleetInputs';
import { MemoryStore } from '../../../../test/support/memoryStore';
import {
  addTrailerDistance,
  createVehicle,
  findContradictingReading,
  getPlanStatus,
  updateOdometer,
  updateVehicle,
} from '.';

let store: MemoryStore;

const addVehicle = (id: string, plate: string) =>
  store.runTransaction((transaction) =>
    createVehicle(transaction, id, buildVehicleInput({ plate }), '2027-01-01'),
  );

const saveReading = (odometerKm: number, date: string, isCorrection = false) =>
  store.runTransaction((transaction) =>
    updateOdometer(transaction, { vehicleId: 'first', odometerKm, date, isCorrection }),
  );

beforeEach(async () => {
  store = new MemoryStore();
  await addVehicle('first', 'ABC1234');
});

test.each(['ABC1234', 'ABC1C34'])('another vehicle cannot take the plate as %s', async (plate) => {
  await expect(addVehicle('second', plate)).rejects.toMatchObject({
    code: 'fleet.plateTaken',
    params: { plate: 'ABC1234' },
  });
});

test('a repeated creation has no further effect', async () => {
  await addVehicle('first', 'ABC1234');
  expect(store.list('vehicles')).toHaveLength(1);
});

test('a vehicle keeps its reservation when it changes to the Mercosul format', async () => {
  await store.runTransaction((transaction) =>
    updateVehicle(transaction, store.read('vehicles', 'first'), buildVehicleInput({ plate: 'ABC1C34' })),
  );
  expect(store.list('plateReservations')).toMatchObject([{ vehicleId: 'first' }]);
});

test('an edit keeps a reading that was saved while the form was open', async () => {
  const openedVehicle = store.read('vehicles', 'first');
  await saveReading(51_000, '2027-01-02');
  await store.runTransaction((transaction) =>
    updateVehicle(transaction, openedVehicle, buildVehicleInput({ model: 'Volvo FH' })),
  );
  expect(store.read('vehicles', 'first')).toMatchObject({ model: 'Volvo FH', odometerKm: 51_000 });
});

test('a lower reading is refused unless it is a correction', async () => {
  await expect(saveReading(49_999, '2027-01-02')).rejects.toMatchObject({ code: 'fleet.odometerDecrease' });
});

test('a correction discards the readings above it', async () => {
  await saveReading(510_000, '2027-01-02');
  await saveReading(51_000, '2027-01-03', true);
  expect(store.read('vehicles', 'first').odometerReadings).toEqual([
    { date: '2027-01-01', odometerKm: 50_000 },
    { date: '2027-01-03', odometerKm: 51_000 },
  ]);
});

test.each([
  ['2027-01-02', { date: '2027-01-01', odometerKm: 50_000 }],
  ['2026-12-20', undefined],
])('a reading of 49,000 km on %s is contradicted by %j', (date, expected) => {
  expect(findContradictingReading(store.read('vehicles', 'first'), 49_000, date)).toEqual(expected);
});

test('a correction lowers the last km of only the plans that are above it', async () => {
  const planIds = [510_000, 40_000].map(
    (lastKm) => store.add('maintenancePlans', { vehicleId: 'first', lastKm }).id,
  );
  await saveReading(510_000, '2027-01-02');
  await store.runTransaction((transaction) =>
    updateOdometer(transaction, {
      vehicleId: 'first',
      odometerKm: 51_000,
      date: '2027-01-03',
      isCorrection: true,
      planIds,
    }),
  );
  expect(store.list('maintenancePlans')).toMatchObject([{ lastKm: 51_000 }, { lastKm: 40_000 }]);
});

test('a trip’s distance brings a trailer’s plan due', async () => {
  const plan = store.add('maintenancePlans', { everyKm: 10_000, everyDays: null, lastKm: 40_500 });
  await store.runTransaction((transaction) =>
    addTrailerDistance(transaction, ['first'], 499.6, '2027-01-02'),
  );
  const { odometerKm } = store.read('vehicles', 'first');
  expect([odometerKm, getPlanStatus(plan, odometerKm, '2027-01-02')]).toEqual([50_500, 'due']);
});
