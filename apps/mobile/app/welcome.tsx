export { WelcomePage as default } from '@/pages/auth/WelcomePage';
