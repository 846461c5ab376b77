import '@expo/metro-runtime';
import './src/polyfills.ts';
import { registerRootComponent } from 'expo';
import { createNativeAdapters } from './src/adapters/native/create-native-adapters.ts';
import { AppRoot } from './src/app-root.tsx';

const adapters = createNativeAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
