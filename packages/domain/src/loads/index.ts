export * from './newLoad';
export * from './schemas';
