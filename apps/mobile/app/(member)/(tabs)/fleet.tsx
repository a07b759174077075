export { FleetPage as default } from '@/pages/fleet/FleetPage';
