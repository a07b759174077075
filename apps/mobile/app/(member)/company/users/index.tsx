export { UserListPage as default } from '@/pages/company/UserListPage';
