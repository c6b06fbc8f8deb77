import '@expo/metro-runtime';
import '@campus-ride/client/runtime/disable-zod-jit';
import { resolveApiUrl } from '@campus-ride/client/api/resolve-api-url';
import { createDeviceServices } from '@campus-ride/client/device/create-device-services';
import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { createLocationTracker } from './src/device/location-tracker';
import { startApp } from './src/runtime/start-app';

const appRuntime = createAppRuntime({
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
  services: createDeviceServices({ appName: 'driver', sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
});

startApp(appRuntime, createLocationTracker());
