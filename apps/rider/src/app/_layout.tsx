import '@campus-ride/client/runtime/disable-zod-jit';
import { resolveApiUrl } from '@campus-ride/client/api/resolve-api-url';
import { createDeviceServices } from '@campus-ride/client/device/create-device-services';
import { RootNavigator } from '@campus-ride/client/navigation/root-navigator';
import { AppProviders } from '@campus-ride/client/runtime/app-providers';
import { createAppRuntime } from '@campus-ride/client/runtime/app-runtime';
import type { ReactElement } from 'react';
import { createContactsService } from '../features/groups/contacts-service';

const runtime = createAppRuntime({
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
  services: createDeviceServices({
    appName: 'rider',
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    contacts: createContactsService(),
  }),
});

export default function RootLayout(): ReactElement {
  return (
    <AppProviders runtime={runtime}>
      <RootNavigator />
    </AppProviders>
  );
}
