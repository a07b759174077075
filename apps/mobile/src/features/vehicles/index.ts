export * from './model/useVehicleForm';
export * from './ui/NewVehicleSheet';
export * from './ui/VehicleFields';
