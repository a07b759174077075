export { EditCustomerPage as default } from '@/pages/customers/CustomerFormPage';
