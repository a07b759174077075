import { router } from 'expo-router';

/** Goes to Home when a deep link left no screen to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
