export * from './model/useIssueTaxDocument';
export * from './model/useSharing';
export * from './model/useTaxDocumentActions';
export * from './ui/CancelTaxDocumentSheet';
export * from './ui/DocumentTotalCard';
export * from './ui/MonthArchiveSheet';
