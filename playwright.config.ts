import { loadEnvironmentFile } from '@campus-ride/server/load-environment-file';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/prerequisites/find-chromium.ts';

const DISABLED_FEATURES = [
  // Chromium renders its address bar's popups for each new context, which takes a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The argument replaces Playwright's own. These are its entries for navigation, contexts and background requests.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'AimEnabled',
  'MediaRouter',
];

loadEnvironmentFile();

export default defineConfig({
  globalSetup: './test/support/global-setup.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GH',
    actionTimeout: 20_000,
    // A worker hides requests from `page.route`, and each new context would install it again.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
        `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e' },
    { name: 'services', testDir: 'test/services' },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
