export { CustomerDetailPage as default } from '@/pages/customers/CustomerDetailPage';
