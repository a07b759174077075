export { SearchPage as default } from '@/pages/home/SearchPage';
