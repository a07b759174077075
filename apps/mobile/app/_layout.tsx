export { RootCrashPage as ErrorBoundary } from '@/pages/system/CrashPage';
export { RootLayout as default } from '@/pages/system/RootLayout';
