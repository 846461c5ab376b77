import { type ComponentType, createContext } from 'react';
import { useRequiredContext } from '../required-context.ts';
import type { CallerIdAdapter } from './caller-id.ts';
import type { DateTimePickerProps } from './date-time-picker.ts';
import type { DialogsAdapter } from './dialogs.ts';
import type { LinkingAdapter } from './linking.ts';
import type { MediaAdapters } from './media.ts';
import type { NetworkAdapter } from './network.ts';
import type { NotificationsAdapter } from './notifications.ts';
import type { SecureStorageAdapter } from './secure-storage.ts';
import type { ShareSheetAdapter } from './share-sheet.ts';
import type { SqliteAdapter } from './sqlite.ts';

/** Everything that the app needs from the device. The entry point supplies it. */
export interface Adapters extends MediaAdapters {
  /** Returns a random UUID. */
  createId: () => string;
  /** Returns the SHA-256 digest of `text`. */
  hashText: (text: string) => Promise<string>;
  /** Makes system dialogs, sheets and pickers follow the app's appearance setting. */
  setSystemAppearance: (appearance: 'system' | 'light' | 'dark') => void;
  network: NetworkAdapter;
  sqlite: SqliteAdapter;
  secureStorage: SecureStorageAdapter;
  dialogs: DialogsAdapter;
  shareSheet: ShareSheetAdapter;
  linking: LinkingAdapter;
  notifications: NotificationsAdapter;
  callerId: CallerIdAdapter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
