export { VehicleDetailPage as default } from '@/pages/fleet/VehicleDetailPage';
