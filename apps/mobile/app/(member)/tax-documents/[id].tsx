export { TaxDocumentDetailPage as default } from '@/pages/taxDocuments/TaxDocumentDetailPage';
