export interface NetworkAdapter {
  /** The origin of the API, without a trailing slash. */
  apiUrl: string;
  fetch: typeof fetch;
  openSocket: (url: string) => WebSocket;
  /** Calls `listener` with the current state and on each change. Returns the function that unsubscribes. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
