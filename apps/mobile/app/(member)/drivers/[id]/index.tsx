export { DriverDetailPage as default } from '@/pages/drivers/DriverDetailPage';
