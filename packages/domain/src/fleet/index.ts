export * from './fuel';
export * from './maintenance';
export * from './odometer';
export * from './savePlan';
export * from './saveVehicle';
export * from './schemas';
export * from './serviceLog';
export * from './serviceVoiding';
