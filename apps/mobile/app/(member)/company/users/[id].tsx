export { UserDetailPage as default } from '@/pages/company/UserDetailPage';
