import { renderRouter } from 'expo-router/testing-library';
import { useRef } from 'react';
import { AdaptersContext } from '../src/adapters/adapters.ts';
import { createTestDevice } from './test-device.ts';

// Reanimated's mock returns a new ref on each render, which the photo grid warns about.
jest.requireMock('react-native-reanimated').useAnimatedRef = function useAnimatedRef() {
  return useRef(null);
};

/** Launches the whole app on `device`. Call it again after unmounting for a restart. */
export async function launchApp(device, initialUrl = '/') {
  const wrapper = ({ children }) => <AdaptersContext value={device.adapters}>{children}</AdaptersContext>;
  // The app also renders when the server or SQLite answers, which no `act` scope can enclose.
  // Testing Library sets the flag again for the duration of each event that it fires.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // renderRouter switches to fake timers, which a real server cannot follow.
  const rendering = renderRouter('./src/app', { initialUrl, wrapper });
  jest.useRealTimers();
  await rendering;
  return device;
}

/** Launches the app on a new device, signed in to the demo `account`, or signed out for null. */
export async function renderApp(initialUrl: string, account: string | null = 'agent') {
  return launchApp(await createTestDevice(account), initialUrl);
}
