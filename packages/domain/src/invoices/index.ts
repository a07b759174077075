export * from './invoice';
export * from './invoiceLoads';
export * from './parseInvoiceXml';
export * from './readInvoiceFile';
export * from './planInvoiceImport';
