export * from './api';
export * from './queries';
export * from './status';
export * from './TripPickerField';
export * from './TripRow';
export * from './TripCard';
export * from './crewQueries';
export * from './withholdingQueries';
