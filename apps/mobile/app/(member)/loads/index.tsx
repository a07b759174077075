export { LoadListPage as default } from '@/pages/loads/LoadListPage';
