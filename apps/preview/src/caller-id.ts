import type { CallerIdAdapter } from '@realtor/mobile/src/adapters/caller-id.ts';
import { showSystemDialog } from './system-dialog.ts';

const STATUS_KEY = 'caller-id-status';
const ENTRIES_KEY = 'caller-id-entries';

/** Keeps the status and the list in `localStorage`, where the phone would keep them in the system. */
export const previewCallerId: CallerIdAdapter = {
  getStatus: async () => (localStorage.getItem(STATUS_KEY) === 'enabled' ? 'enabled' : 'disabled'),
  requestActivation: async () => {
    const buttons = [{ label: 'Cancel' }, { label: 'Turn on' }];
    if (
      (await showSystemDialog({ title: 'Call Blocking & Identification', message: 'Realtor', buttons })) ===
      'Turn on'
    ) {
      localStorage.setItem(STATUS_KEY, 'enabled');
    }
  },
  replaceEntries: async (entries) => {
    localStorage.setItem(ENTRIES_KEY, entries);
    return 'replaced';
  },
};
