import fc from 'fast-check';

import { buildStop } from '../../../../dev/seed/recordBuilders';
import { getLegKey, getRouteKm, moveStop, removeStop, saveStop } from './route';
import type { Stop } from './schemas';

const [campinas, registro, curitiba, joinville] = [
  buildStop('Campinas', 0),
  buildStop('Registro', 286),
  buildStop('Curitiba', 252),
  buildStop('Joinville', 130),
];
const route = [campinas, registro, curitiba, joinville];

function listPlacesToReview(stops: Stop[]): string[] {
  return stops.filter((stop) => stop.needsReview).map((stop) => stop.place);
}

test('the total adds decimal legs exactly', () => {
  expect(getRouteKm([buildStop('A', 0), buildStop('B', 0.1), buildStop('C', 0.2)])).toBe(0.3);
});

test('a move marks only the legs whose origin changed', () => {
  expect(listPlacesToReview(moveStop(route, joinville.id, 2))).toEqual(['Joinville', 'Curitiba']);
});

test('a stop moved to the start loses its leg, and the former start needs one', () => {
  expect(moveStop(route, registro.id, 0).slice(0, 2)).toMatchObject([
    { place: 'Registro', legKm: 0, needsReview: false },
    { place: 'Campinas', legKm: 0, needsReview: true },
  ]);
});

test('removing a stop marks the leg after it', () => {
  expect(listPlacesToReview(removeStop(route, registro.id))).toEqual(['Curitiba']);
});

test('renaming a stop marks the leg after it', () => {
  expect(listPlacesToReview(saveStop(route, registro.id, { ...registro, place: 'Miracatu' }))).toEqual([
    'Curitiba',
  ]);
});

test('saving a marked stop confirms its leg', () => {
  const stops = saveStop(removeStop(route, registro.id), curitiba.id, { ...curitiba, legKm: 480 });
  expect(stops[1]).toMatchObject({ legKm: 480, needsReview: false });
});

test('a repeated save appends one stop', () => {
  const input = buildStop('Itajaí', 90);
  expect(saveStop(saveStop(route, 'new', input), 'new', input)).toHaveLength(5);
});

test('moving a stop that a colleague removed is refused', () => {
  expect(() => moveStop(route, 'removed', 0)).toThrow('trips.stopRemoved');
});

test('any move keeps every stop, reaches its index and can be repeated without effect', () => {
  fc.assert(
    fc.property(fc.constantFrom(...route), fc.nat(route.length - 1), (stop, targetIndex) => {
      const stops = moveStop(route, stop.id, targetIndex);
      expect(stops.map(({ id }) => id).sort()).toEqual(route.map(({ id }) => id).sort());
      expect(stops[targetIndex].id).toBe(stop.id);
      expect(moveStop(stops, stop.id, targetIndex)).toEqual(stops);
    }),
    { seed: 1 },
  );
});

test('a leg key ignores direction, case, accents and punctuation', () => {
  expect(getLegKey('São Paulo, SP', 'Santos - SP')).toBe(getLegKey('santos/sp', 'SAO PAULO SP'));
});
