export * from './model/useCiotRequest';
export * from './ui/CiotRequestError';
export * from './ui/ManualCiotSheet';
