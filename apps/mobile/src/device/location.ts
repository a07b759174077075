import { getStateCodeByName } from '@brazilian-utils/brazilian-utils/get-state-code-by-name';
import {
  Accuracy,
  getCurrentPositionAsync,
  type LocationObjectCoords,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import pTimeout, { TimeoutError } from 'p-timeout';

import type { LocationService } from '@/shared/services';

const POSITION_TIMEOUT_MS = 10_000;
const GEOCODING_TIMEOUT_MS = 4_000;

/** The system geocoder needs a connection, so its failure leaves the coordinates as the place. */
async function describePlace({ latitude, longitude }: LocationObjectCoords): Promise<string> {
  const [address] = await pTimeout(reverseGeocodeAsync({ latitude, longitude }), {
    milliseconds: GEOCODING_TIMEOUT_MS,
  }).catch(() => []);
  // In Brazil, Android reports the municipality as `subregion` and the state by its full name.
  const city = address?.city ?? address?.subregion;
  if (!city) return `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
  return address?.region ? `${city}, ${getStateCodeByName(address.region) ?? address.region}` : city;
}

export const deviceLocation: LocationService = {
  async getCurrentPosition() {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      const { coords } = await pTimeout(getCurrentPositionAsync({ accuracy: Accuracy.Balanced }), {
        milliseconds: POSITION_TIMEOUT_MS,
      });
      const { latitude, longitude } = coords;
      return { status: 'position', latitude, longitude, place: await describePlace(coords) };
    } catch (error) {
      return { status: error instanceof TimeoutError ? 'timeout' : 'unavailable' };
    }
  },
};
