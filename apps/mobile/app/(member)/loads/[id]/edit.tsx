export { EditLoadPage as default } from '@/pages/loads/LoadFormPage';
