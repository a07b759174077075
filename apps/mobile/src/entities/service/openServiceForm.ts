import type { ServiceType } from '@eixo/domain';
import { router } from 'expo-router';

export function openServiceForm(vehicleId: string, type?: ServiceType): void {
  router.push({ pathname: '/fleet/services/new', params: type ? { vehicleId, type } : { vehicleId } });
}
