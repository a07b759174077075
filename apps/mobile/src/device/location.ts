import type { LocationService } from '@/shared/services';

export const deviceLocation: LocationService = {};
