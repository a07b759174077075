export { NewDriverPage as default } from '@/pages/drivers/DriverFormPage';
