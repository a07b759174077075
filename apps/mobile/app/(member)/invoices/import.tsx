export { InvoiceImportPage as default } from '@/pages/invoices/InvoiceImportPage';
