export * from './DepartureChecklistCard';
export * from './TripActionBar';
export * from './TripFacts';
export * from './TripHeader';
export * from './TripMenu';
export * from './TripSheets';
