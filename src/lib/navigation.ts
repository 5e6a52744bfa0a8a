import { router } from 'expo-router';

/** Goes to Home when a deep link opened the screen without a history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
