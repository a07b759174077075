export * from './MinimumFreightNotice';
