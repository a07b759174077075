export * from './api/saveLoadChanges';
export * from './model/useLoadActions';
export * from './model/useLoadForm';
export * from './ui/FiscalFields';
export * from './ui/InvoiceKeysField';
export * from './ui/ManifestFields';
