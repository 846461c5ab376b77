import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Appearance, Linking } from 'react-native';
import type { Adapters } from '../adapters.ts';
import { createNativeCallerId } from './caller-id.ts';
import { NativeDateTimePicker } from './date-time-picker.tsx';
import { nativeDialogs } from './dialogs.ts';
import { createNativeMediaAdapters } from './media.ts';
import { createNativeNetwork, readApiUrl } from './network.ts';
import { createNativeNotifications } from './notifications.ts';
import { nativeSecureStorage } from './secure-storage.ts';
import { nativeShareSheet } from './share-sheet.ts';
import { nativeSqlite } from './sqlite.ts';

export function createNativeAdapters(): Adapters {
  return {
    ...createNativeMediaAdapters(),
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    setSystemAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    network: createNativeNetwork(readApiUrl()),
    sqlite: nativeSqlite,
    secureStorage: nativeSecureStorage,
    dialogs: nativeDialogs,
    shareSheet: nativeShareSheet,
    linking: { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() },
    notifications: createNativeNotifications(),
    callerId: createNativeCallerId(),
    DateTimePicker: NativeDateTimePicker,
  };
}
