import { requireNativeModule } from 'expo';
import type { CallerIdAdapter, CallerIdStatus } from '../caller-id.ts';

interface CallerIdModule {
  getStatus: () => Promise<CallerIdStatus>;
  requestActivation: () => Promise<void>;
  /** Resolves to the `CXErrorCodeCallDirectoryManagerError` of the reload, or null when it succeeded. */
  replaceEntries: (entries: string) => Promise<number | null | undefined>;
}

const LOADING_INTERRUPTED = 2;
const EXTENSION_DISABLED = 6;
const CURRENTLY_LOADING = 7;

export function createNativeCallerId(): CallerIdAdapter {
  const module = requireNativeModule<CallerIdModule>('CallerId');
  return {
    getStatus: () => module.getStatus(),
    requestActivation: () => module.requestActivation(),
    replaceEntries: async (entries) => {
      const errorCode = (await module.replaceEntries(entries)) ?? null;
      // A disabled extension reads the stored file when the user enables it.
      if (errorCode === null || errorCode === EXTENSION_DISABLED) {
        return 'replaced';
      }
      if (errorCode === LOADING_INTERRUPTED || errorCode === CURRENTLY_LOADING) {
        return 'busy';
      }
      throw new Error(`The Call Directory extension failed to reload with code ${errorCode}`);
    },
  };
}
