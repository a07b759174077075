export { CompanyTermsPage as default } from '@/pages/company/CompanyTermsPage';
