import type { UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import { Platform } from 'react-native';
import { z } from 'zod';
import { usePermission } from '../device/use-permission';
import { useUserMessages } from '../realtime/user-socket';
import { useAppRuntime } from '../runtime/app-runtime-context';
import type { StoredValue } from '../storage/local-store';

export const HAS_PROMPTED: StoredValue<boolean> = {
  key: 'hasPromptedForNotifications',
  schema: z.boolean(),
  defaultValue: false,
};

function isRideActivity(message: UserServerMessage): boolean {
  if (message.type === 'changed') return message.resource === 'bookings' || message.resource === 'routines';
  return message.type === 'driverState';
}

/** Asks for permission once, when the user first has a ride to be notified about. */
export function useNotificationPrompt(): void {
  const { localStore } = useAppRuntime();
  const { status, requestPermission } = usePermission('notifications');

  useUserMessages((message) => {
    // Browsers allow the prompt only after a click, so there the Notifications screen offers it.
    const canPrompt = Platform.OS !== 'web' && status === 'undetermined' && !localStore.read(HAS_PROMPTED);
    if (!canPrompt || !isRideActivity(message)) return;
    localStore.write(HAS_PROMPTED, true);
    requestPermission();
  });
}
