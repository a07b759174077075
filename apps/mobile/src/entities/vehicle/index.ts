export * from './PlanProgress';
export * from './queries';
export * from './useReadingConfirmation';
export * from './VehicleCard';
export * from './VehiclePickerField';
export * from './VehicleRow';
