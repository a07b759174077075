export { billLoad } from './billing';
export { cancelTaxDocument } from './cancelTaxDocument';
export { getTaxDocumentPrintout } from './getTaxDocumentPrintout';
export { issueTaxDocument } from './issueTaxDocument';
export { closeManifest } from './manifests';
export { retryTaxDocuments } from './retryTaxDocuments';
