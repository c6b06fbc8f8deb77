import '@expo/metro-runtime';
import '@campus-ride/client/runtime/disable-zod-jit';
import { resolveApiUrl } from '@campus-ride/client/api/resolve-api-url';
import { createDeviceServices } from '@campus-ride/client/device/create-device-services';
import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { startApp } from '@campus-ride/driver/src/runtime/start-app';
import { createSimulatedLocationTracker, simulatedLocationService } from './simulated-gps';

const appRuntime = createAppRuntime({
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
  services: {
    ...createDeviceServices({ appName: 'driver', sentryDsn: undefined }),
    location: simulatedLocationService,
  },
});

startApp(appRuntime, createSimulatedLocationTracker(appRuntime));
