export * from './invoice';
export * from './invoiceLoads';
export { parseInvoiceXml } from './parseInvoiceXml';
export * from './readInvoiceFile';
export * from './planInvoiceImport';
