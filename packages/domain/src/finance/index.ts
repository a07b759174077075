export * from './entries';
export * from './schemas';
