export { CompanyDetailsPage as default } from '@/pages/company/CompanyDetailsPage';
