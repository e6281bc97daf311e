import { router } from 'expo-router';

/** A reloaded page or a deep link may have nothing behind it. */
export const goBack = () =>
  router.canGoBack() ? router.back() : router.replace('/');
