import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import type { NetworkAdapter } from '../network.ts';

const DEVELOPMENT_API_PORT = 3000;

/** Returns `EXPO_PUBLIC_API_URL`, or in a development build the API on Metro's host. */
export function readApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
  }
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  }
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}

export function createNativeNetwork(apiUrl: string): NetworkAdapter {
  // The default probe goes to Google, so a network that blocks Google would look offline.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/reachability`, useNativeReachability: false });
  return {
    apiUrl,
    fetch,
    openSocket: (url) => new WebSocket(url),
    watchConnectivity: (listener) => {
      // Both fields are null while unknown, which counts as online.
      const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      // iOS misses network changes while the app is in the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
