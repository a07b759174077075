import type { Vehicle } from '@eixo/domain';
import { router } from 'expo-router';

import { memoizeRow, Row, type RowProps } from '@/shared/ui';

export function describeVehicle(vehicle: Vehicle): RowProps {
  return { title: vehicle.plate, subtitle: vehicle.model, icon: 'truck-outline' };
}

export const VehicleRow = memoizeRow(function VehicleRow({ vehicle }: { vehicle: Vehicle }) {
  return <Row {...describeVehicle(vehicle)} onPress={() => router.push(`/vehicles/${vehicle.id}`)} />;
});
