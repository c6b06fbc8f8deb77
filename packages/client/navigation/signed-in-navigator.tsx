import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { UpdateGate } from '../app-update/update-gate';
import { CallProvider } from '../calls/call-provider';
import type { AppName } from '../device-types/device-services';
import { MessageSync } from '../messages/message-sync';
import { useNotificationAcknowledgement } from '../notifications/use-notification-acknowledgement';
import { useNotificationDelivery } from '../notifications/use-notification-delivery';

const SOS_ROUTE_NAMES = ['sos', 'safety', 'account/trusted-contact'];

interface SignedInNavigatorProps {
  appName: AppName;
  /** Replaces every screen but those of SOS while the app is below the server's minimum version. */
  updateScreen: ReactElement;
}

/** Notifications are handled here because a pressed one can open its screen only once this stack is mounted. */
export function SignedInNavigator({ appName, updateScreen }: SignedInNavigatorProps): ReactElement {
  useNotificationDelivery(appName);
  useNotificationAcknowledgement(appName);

  return (
    <CallProvider>
      <MessageSync appName={appName} />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          SOS_ROUTE_NAMES.includes(route.name) ? (
            children
          ) : (
            <UpdateGate updateScreen={updateScreen}>{children}</UpdateGate>
          )
        }
      />
    </CallProvider>
  );
}
