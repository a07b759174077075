export { DataExportPage as default } from '@/pages/company/DataExportPage';
