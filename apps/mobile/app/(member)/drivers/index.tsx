export { DriverListPage as default } from '@/pages/drivers/DriverListPage';
