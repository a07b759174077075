export * from './fiscalText';
export * from './missingFields';
export * from './missingSettings';
export * from './settings';
