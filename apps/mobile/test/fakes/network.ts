const { fetch, WebSocket } = globalThis.nodeGlobals;

/** Node's real network, with a switch that cuts it. */
export function createFakeNetwork(apiUrl: string) {
  const listeners = new Set<(isOnline: boolean) => void>();
  const sockets = new Set<WebSocket>();
  const requestedPaths: string[] = [];
  let isOnline = true;
  return {
    apiUrl,
    requestedPaths,
    // The signal is the sandbox's class, which Node's fetch rejects.
    fetch: async (url, { signal: _signal, ...options }) => {
      if (!isOnline) {
        throw new TypeError('Network request failed');
      }
      requestedPaths.push(new URL(url).pathname);
      return fetch(url, { ...options, headers: [...options.headers] });
    },
    openSocket: (url: string) => {
      const socket = new WebSocket(url);
      sockets.add(socket);
      if (!isOnline) {
        socket.close();
      }
      return socket;
    },
    watchConnectivity: (listener: (isOnline: boolean) => void) => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: (value: boolean) => {
      isOnline = value;
      if (!isOnline) {
        sockets.forEach((socket) => socket.close());
      }
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
