import '@expo/metro-runtime';
import './src/preview.css';
import { AppRoot } from '@realtor/mobile/src/app-root.tsx';
import { registerRootComponent } from 'expo';
import { createPreviewAdapters } from './src/create-preview-adapters.ts';
import { applyFontScale } from './src/font-scale.ts';
import { watchLinks } from './src/links.ts';
import { PhoneFrame, shouldShowPhoneFrame, SystemBars } from './src/phone-frame.tsx';

if (shouldShowPhoneFrame()) {
  registerRootComponent(PhoneFrame);
} else {
  const adapters = createPreviewAdapters();
  applyFontScale();
  watchLinks();
  registerRootComponent(() => (
    <>
      <AppRoot adapters={adapters} />
      <SystemBars />
    </>
  ));
}
