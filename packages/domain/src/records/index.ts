export * from './callables';
export * from './changes';
export * from './collections';
export * from './malformedItems';
export * from './permissions';
export * from './RecordTransaction';
export * from './validation';
export * from './deletion';
