import { router } from 'expo-router';

/** After a reload or a deep link there is no screen behind, so it opens Today. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
