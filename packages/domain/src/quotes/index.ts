export * from './freight';
export * from './schemas';
