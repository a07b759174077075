export * from './figures';
export * from './periods';
