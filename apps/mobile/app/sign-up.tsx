export { SignUpPage as default } from '@/pages/auth/SignUpPage';
