export { DeletionPage as default } from '@/pages/settings/DeletionPage';
