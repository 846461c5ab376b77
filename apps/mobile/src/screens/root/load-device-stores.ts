import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import type { Adapters } from '../../adapters/adapters.ts';
import { SessionStore } from '../../features/auth/session-store.ts';
import { CallerIdStore } from '../../features/caller-id/caller-id-store.ts';
import { loadPreferences, type PreferencesStore } from '../../features/settings/preferences-store.ts';
import { openDeviceDatabase } from '../../offline/device-database.ts';
import { OpenSheets } from '../../ui/open-sheets.ts';
import { eraseDeviceData } from './erase-device-data.ts';

export interface DeviceStores {
  session: SessionStore;
  preferences: PreferencesStore;
  callerId: CallerIdStore;
  openSheets: OpenSheets;
}

/** Loads all that the first screen needs. None of it uses the network. */
export async function loadDeviceStores(adapters: Adapters): Promise<DeviceStores> {
  // Fonts load first, because the crash screen needs them when a later step fails.
  await loadAsync({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const deviceDatabase = await openDeviceDatabase(adapters.sqlite);
  const callerId = new CallerIdStore(adapters, deviceDatabase);
  const openSheets = new OpenSheets();
  const session = new SessionStore({
    adapters,
    deviceDatabase,
    closeSheets: () => openSheets.closeAll(),
    eraseDeviceData: () => eraseDeviceData(adapters, callerId),
  });
  const [preferences] = await Promise.all([loadPreferences(deviceDatabase), session.restore()]);
  return { session, preferences, callerId, openSheets };
}
