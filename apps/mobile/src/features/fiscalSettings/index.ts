export * from './model/useCertificateForm';
export * from './model/useFiscalSettingsForm';
export * from './ui/CertificateFields';
export * from './ui/SettingsFields';
export * from './ui/TaxFields';
