export * from './model/useInvoiceFiles';
export * from './model/useInvoiceImport';
export * from './model/useSaveImport';
export * from './ui/ImportProblems';
export * from './ui/LoadDraftCard';
