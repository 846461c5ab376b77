import { router } from 'expo-router';

/**
 * Stands in for a link that the system hands to the running app: `postMessage({ link: '/requests' })`.
 * A change to the browser's URL would not do, because it remounts the app's layouts.
 */
export function watchLinks(): void {
  addEventListener('message', ({ source, data }) => {
    if (source === window && typeof data?.link === 'string') {
      if (router.canDismiss()) {
        router.dismissAll();
      }
      router.navigate(data.link);
    }
  });
}
