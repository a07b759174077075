import * as Location from 'expo-location';

import { deviceLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const expoLocation = jest.mocked(Location);
const COORDINATES = { latitude: -22.9056, longitude: -47.0608 };

beforeEach(() => {
  jest.resetAllMocks();
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getCurrentPositionAsync.mockResolvedValue({ coords: COORDINATES });
});
afterEach(() => jest.useRealTimers());

test.each([
  ['iOS', { city: 'Campinas', subregion: null, region: 'SP' }],
  ['Android', { city: null, subregion: 'Campinas', region: 'São Paulo' }],
])('an address in the form of %s becomes the city and state', async (_platform, address) => {
  expoLocation.reverseGeocodeAsync.mockResolvedValue([address]);
  expect(await deviceLocation.getCurrentPosition()).toEqual({
    status: 'position',
    ...COORDINATES,
    place: 'Campinas, SP',
  });
});

test('a failed geocoder leaves the coordinates as the place', async () => {
  expoLocation.reverseGeocodeAsync.mockRejectedValue(new Error('No network'));
  expect(await deviceLocation.getCurrentPosition()).toMatchObject({ place: '-22.90560, -47.06080' });
});

test('a denied permission reads no position', async () => {
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'denied' });
  expect(expoLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a position that takes more than 10 seconds times out', async () => {
  jest.useFakeTimers();
  expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const result = deviceLocation.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ status: 'timeout' });
});

test('disabled location services are reported as unavailable', async () => {
  expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await deviceLocation.getCurrentPosition()).toEqual({ status: 'unavailable' });
});
