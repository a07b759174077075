export { ServiceDetailPage as default } from '@/pages/fleet/ServiceDetailPage';
