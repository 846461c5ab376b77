import type { NetworkAdapter } from '@realtor/mobile/src/adapters/network.ts';

/** Each end-to-end test has its own server, and passes its address in `localStorage`. */
function readApiUrl(): string {
  return (
    localStorage.getItem('api-url') ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${location.hostname}:3000`
  );
}

export function createPreviewNetwork(): NetworkAdapter {
  return {
    apiUrl: readApiUrl(),
    fetch: fetch.bind(window),
    openSocket: (url) => new WebSocket(url),
    watchConnectivity: (listener) => {
      const subscription = new AbortController();
      const reportState = (): void => listener(navigator.onLine);
      window.addEventListener('online', reportState, { signal: subscription.signal });
      window.addEventListener('offline', reportState, { signal: subscription.signal });
      reportState();
      return () => subscription.abort();
    },
  };
}
