export { CrashPage as ErrorBoundary } from '@/pages/system/CrashPage';
export { MemberLayout as default } from '@/pages/system/MemberLayout';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
