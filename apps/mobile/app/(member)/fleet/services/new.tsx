export { ServiceFormPage as default } from '@/pages/fleet/ServiceFormPage';
