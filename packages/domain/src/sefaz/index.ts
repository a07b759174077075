export * from './missingFields';
export * from './settings';
