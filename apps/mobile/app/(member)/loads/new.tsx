export { NewLoadPage as default } from '@/pages/loads/LoadFormPage';
