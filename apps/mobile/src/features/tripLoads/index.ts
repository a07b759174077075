export * from './ui/AcceptDiscrepancySheet';
export * from './ui/AssignToTripSheet';
