export * from './MissingFieldList';
export * from './useCertificateStatus';
export * from './useFiscalSettings';
