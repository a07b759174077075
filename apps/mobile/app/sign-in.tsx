export { SignInPage as default } from '@/pages/auth/SignInPage';
