export { NotFoundPage as default } from '@/pages/system/NotFoundPage';
