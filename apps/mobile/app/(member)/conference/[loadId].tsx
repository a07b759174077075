export { ConferencePage as default } from '@/pages/conferences/ConferencePage';
