export { TripDetailPage as default } from '@/pages/trips/TripDetailPage';
