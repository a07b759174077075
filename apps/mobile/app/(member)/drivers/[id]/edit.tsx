export { EditDriverPage as default } from '@/pages/drivers/DriverFormPage';
