export { TripListPage as default } from '@/pages/trips/TripListPage';
