import { router } from 'expo-router';

/** A screen opened by a deep link or a reload has no history, so it returns to the root route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
