import type { ExpoConfig } from 'expo/config';
import mobilePackageJson from '../mobile/package.json';

const config: ExpoConfig = {
  name: 'Realtor preview',
  slug: 'realtor-preview',
  scheme: 'realtor',
  version: mobilePackageJson.version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../mobile/assets/icon.png' },
};

export default config;
