import { useEffect } from 'react';
import { z } from 'zod';
import { useIsOnline } from '../connection/use-is-online';
import { useDeviceServices } from '../device/use-device-services';
import { useStoredValue } from '../runtime/use-stored-value';
import type { StoredValue } from '../storage/local-store';

/** True after a sign-out that did not reach the server, which would keep pushing that user's notifications here. */
export const HAS_STALE_PUSH_TOKEN: StoredValue<boolean> = {
  key: 'hasStalePushToken',
  schema: z.boolean(),
  defaultValue: false,
};

/** Tries again whenever the connection changes, because Android cannot unregister offline. */
export function usePushUnregistration(): void {
  const { notifications, errorReporter } = useDeviceServices();
  const [hasStaleToken, setHasStaleToken] = useStoredValue(HAS_STALE_PUSH_TOKEN);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (hasStaleToken) notifications.unregisterPush().then(() => setHasStaleToken(false), errorReporter.reportError);
  }, [notifications, errorReporter, hasStaleToken, setHasStaleToken, isOnline]);
}
