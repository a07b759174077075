import type { LocationService } from '@/shared/services';

export function createFakeLocation(): LocationService {
  return {};
}
