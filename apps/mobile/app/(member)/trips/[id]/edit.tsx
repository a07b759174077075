export { EditTripPage as default } from '@/pages/trips/TripFormPage';
