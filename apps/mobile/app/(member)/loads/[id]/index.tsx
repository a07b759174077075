export { LoadDetailPage as default } from '@/pages/loads/LoadDetailPage';
