export * from './model/useIssueTaxDocument';
export * from './model/useTaxDocumentActions';
export * from './ui/CancelTaxDocumentSheet';
