export * from './CustomerCard';
export * from './queries';
