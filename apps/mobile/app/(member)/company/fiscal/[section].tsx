export { FiscalSectionPage as default } from '@/pages/fiscalSettings/FiscalSectionPage';
