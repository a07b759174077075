export * from './ui/AcceptDiscrepancySheet';
export * from './ui/AssignToTripSheet';
export * from './ui/TripLoadsSection';
