export { EditVehiclePage as default } from '@/pages/fleet/VehicleFormPage';
