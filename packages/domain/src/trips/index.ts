export * from './newTrip';
export * from './schemas';
