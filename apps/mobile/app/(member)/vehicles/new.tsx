export { NewVehiclePage as default } from '@/pages/fleet/VehicleFormPage';
