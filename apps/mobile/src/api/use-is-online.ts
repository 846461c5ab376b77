import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/adapters.ts';

/** The device's own estimate. Use it for hints, and let the result of a request decide. */
export function useIsOnline(): boolean {
  const { network } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.watchConnectivity(setIsOnline), [network]);
  return isOnline;
}
