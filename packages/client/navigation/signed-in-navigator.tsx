import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CallProvider } from '../calls/call-provider';
import type { AppName } from '../device-types/device-services';
import { useNotificationDelivery } from '../notifications/use-notification-delivery';

/** Notifications are handled here because a pressed one can open its screen only once this stack is mounted. */
export function SignedInNavigator({ appName }: { appName: AppName }): ReactElement {
  useNotificationDelivery(appName);

  return (
    <CallProvider>
      <Stack screenOptions={{ headerShown: false }} />
    </CallProvider>
  );
}
