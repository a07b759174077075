export { saveFiscalSettings } from './saveFiscalSettings';
export { testFiscalConnection } from './testFiscalConnection';
export { uploadFiscalCertificate } from './uploadFiscalCertificate';
