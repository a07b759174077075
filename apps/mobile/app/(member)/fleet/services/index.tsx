export { ServiceListPage as default } from '@/pages/fleet/ServiceListPage';
