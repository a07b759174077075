export * from './queries';
export * from './status';
export * from './TaxDocumentNotice';
export * from './TaxDocumentRow';
export * from './useIsAbandoned';
