export { AccountStatusPage as default } from '@/pages/auth/AccountStatusPage';
