import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium.ts';
import type { DeviceOptions } from './support/fixtures.ts';

// The demo data is seeded for the process's time zone, which the browser must share.
const TIME_ZONE = 'Europe/Moscow';
process.env.TZ = TIME_ZONE;

const PHONE_VIEWPORT = { width: 390, height: 844 };

export default defineConfig<DeviceOptions>({
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic'],
      // Without a UTF-8 locale, Chromium drops the non-ASCII name of a download.
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
    },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'light-en', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'dark-ru',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, locale: 'ru-RU', colorScheme: 'dark' },
    },
    {
      name: 'narrow-ru',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, locale: 'ru-RU', viewport: { width: 320, height: 640 } },
    },
    {
      name: 'large-text-ru',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, locale: 'ru-RU', isMobile: true, fontScale: 1.3 },
    },
  ],
});
