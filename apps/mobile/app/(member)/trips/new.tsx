export { NewTripPage as default } from '@/pages/trips/TripFormPage';
