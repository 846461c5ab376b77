import type { Adapters } from '@realtor/mobile/src/adapters/adapters.ts';
import { previewCallerId } from './caller-id.ts';
import { PreviewDateTimePicker } from './date-time-picker.tsx';
import { createPreviewMediaAdapters } from './media.ts';
import { createPreviewNetwork } from './network.ts';
import { createPreviewNotifications } from './notifications.ts';
import { createPreviewSqlite } from './sqlite.ts';
import { previewDialogs, previewLinking, previewShareSheet } from './system-stand-ins.ts';

export function createPreviewAdapters(): Adapters {
  return {
    ...createPreviewMediaAdapters(),
    createId: () => crypto.randomUUID(),
    hashText: async (text) =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))).join(),
    setSystemAppearance: (appearance) => {
      document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
    },
    network: createPreviewNetwork(),
    sqlite: createPreviewSqlite(),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    dialogs: previewDialogs,
    shareSheet: previewShareSheet,
    linking: previewLinking,
    notifications: createPreviewNotifications(),
    callerId: previewCallerId,
    DateTimePicker: PreviewDateTimePicker,
  };
}
