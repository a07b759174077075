export * from './drillDown';
export * from './figures';
export * from './periods';
