export { CustomerListPage as default } from '@/pages/customers/CustomerListPage';
