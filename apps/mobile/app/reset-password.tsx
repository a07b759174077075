export { ResetPasswordPage as default } from '@/pages/auth/ResetPasswordPage';
