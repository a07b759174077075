export * from './maintenance';
export * from './odometer';
export * from './schemas';
