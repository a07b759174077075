export { NewCustomerPage as default } from '@/pages/customers/CustomerFormPage';
