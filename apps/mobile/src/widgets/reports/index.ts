export * from './AgingCard';
export * from './CustomerRevenueCard';
export * from './ResultCard';
export * from './TripsCard';
export * from './VehicleCostCard';
export * from './WinRateCard';
