export * from './MissingFieldList';
