export { RootLayout as default } from '@/pages/system/RootLayout';
