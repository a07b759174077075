export { ConferenceDetailPage as default } from '@/pages/conferences/ConferenceDetailPage';
