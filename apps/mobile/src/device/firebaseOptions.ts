import type { FirebaseOptions } from 'firebase/app';

/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it bundles. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. See apps/mobile/.env.example.`);
  return value;
}
