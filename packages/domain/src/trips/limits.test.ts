import { buildStop } from '../../../../dev/seed/recordBuilders';
import { MemoryStore } from '../../../../test/support/memoryStore';
import { tripCommandSchema } from './commands';
import { saveStop, updateTripRoute } from './route';
import { addTripLoads } from './tripLoads';

const repeat = <Item>(length: number, item: Item): Item[] => Array.from({ length }, () => item);

describe.each([
  ['trips.tooManyTrailers', 3, (count) => ({ action: 'edit', changes: { trailerIds: repeat(count, 'id') } })],
  [
    'trips.tooManyStates',
    25,
    (count) => ({ action: 'edit', changes: { crossedStates: repeat(count, 'SP') } }),
  ],
  ['common.tooManyLoads', 200, (count) => ({ action: 'addLoads', loadIds: repeat(count, 'id') })],
  [
    'common.amountTooLarge',
    100_000_000_000,
    (count) => ({ action: 'edit', changes: { agreedFreightCents: count } }),
  ],
  [
    'common.noteTooLong',
    2_000,
    (count) => ({ action: 'cancel', reason: 'x'.repeat(count), wasAdvancePaid: false }),
  ],
  ['common.quantityTooLarge', 100_000_000, (count) => ({ action: 'close', endOdometerKm: count })],
])('a command with the limit behind %s', (code, limit, buildCommand) => {
  const getErrorCode = (count: number) =>
    tripCommandSchema.safeParse({ tripId: 'trip', ...buildCommand(count) }).error?.issues[0].message;

  test(`accepts ${limit}`, () => expect(getErrorCode(limit)).toBeUndefined());
  test(`refuses ${limit + 1}`, () => expect(getErrorCode(limit + 1)).toBe(code));
});

test('a trip takes its 100th stop and refuses the next', async () => {
  const store = new MemoryStore();
  const trip = store.add('trips', { stops: Array.from({ length: 99 }, () => buildStop('Campinas', 1)) });
  const addStop = (stopId: string) =>
    store.runTransaction((transaction) =>
      updateTripRoute(transaction, trip.id, (stops) => saveStop(stops, stopId, buildStop('Santos', 1))),
    );
  await addStop('last');
  await expect(addStop('excess')).rejects.toMatchObject({ code: 'common.tooManyStops' });
});

test('a trip takes its 200th load and refuses the next', async () => {
  const store = new MemoryStore();
  const trip = store.add('trips', { loadIds: repeat(199, 'id') });
  const addLoad = () =>
    store.runTransaction((transaction) => addTripLoads(transaction, trip.id, [store.add('loads').id]));
  await addLoad();
  await expect(addLoad()).rejects.toMatchObject({ code: 'common.tooManyLoads' });
});
