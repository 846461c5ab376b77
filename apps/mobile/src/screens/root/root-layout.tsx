import { SplashScreen, Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/adapters.ts';
import { SessionContext } from '../../features/auth/session-context.ts';
import { CallerIdContext } from '../../features/caller-id/caller-id-store.ts';
import { PreferencesContext } from '../../features/settings/preferences-store.ts';
import { OpenSheetsContext } from '../../ui/open-sheets.ts';
import { ToastHost } from '../../ui/toast.tsx';
import { AppearanceProvider } from './appearance-provider.tsx';
import { type DeviceStores, loadDeviceStores } from './load-device-stores.ts';

void SplashScreen.preventAutoHideAsync();

export const RootLayout = observer(function RootLayout(): ReactNode {
  const stores = useDeviceStores();
  if (!stores) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SessionContext value={stores.session}>
            <PreferencesContext value={stores.preferences}>
              <CallerIdContext value={stores.callerId}>
                <AppearanceProvider preferences={stores.preferences.values}>
                  <OpenSheetsContext value={stores.openSheets}>
                    <RootStack isSignedIn={stores.session.scope !== null} />
                  </OpenSheetsContext>
                  <ToastHost />
                </AppearanceProvider>
              </CallerIdContext>
            </PreferencesContext>
          </SessionContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});

function RootStack({ isSignedIn }: { isSignedIn: boolean }): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="reset-password" />
      </Stack.Protected>
    </Stack>
  );
}

/** Returns null while the splash screen shows. A failure goes to the error boundary. */
function useDeviceStores(): DeviceStores | null {
  const adapters = useAdapters();
  const [stores, setStores] = useState<DeviceStores | null>(null);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    void loadDeviceStores(adapters).then(setStores, setError).then(SplashScreen.hideAsync);
  }, [adapters]);
  if (error) {
    throw error;
  }
  return stores;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
