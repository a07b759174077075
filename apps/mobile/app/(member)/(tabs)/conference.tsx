export { ConferenceListPage as default } from '@/pages/conferences/ConferenceListPage';
