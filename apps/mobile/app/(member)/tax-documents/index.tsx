export { TaxDocumentListPage as default } from '@/pages/taxDocuments/TaxDocumentListPage';
