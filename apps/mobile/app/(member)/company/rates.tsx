export { CompanyRatesPage as default } from '@/pages/company/CompanyRatesPage';
