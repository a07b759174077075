import type { LocationService } from '@/shared/services';

export const FAKE_LOCATION_RESULTS = ['position', 'denied', 'timeout'] as const;

const FAKE_POSITION = { latitude: -22.9056, longitude: -47.0608, place: 'Campinas, SP' };

export interface FakeLocation extends LocationService {
  /** What the next `getCurrentPosition` call reports. */
  result: (typeof FAKE_LOCATION_RESULTS)[number];
}

export function createFakeLocation(): FakeLocation {
  const location: FakeLocation = {
    result: 'position',
    getCurrentPosition: async () =>
      location.result === 'position' ? { status: 'position', ...FAKE_POSITION } : { status: location.result },
  };
  return location;
}
