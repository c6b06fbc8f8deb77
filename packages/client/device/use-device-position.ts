import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDeviceServices } from './use-device-services';
import { useIsDeviceLocationOn } from './use-is-device-location-on';
import { usePermission } from './use-permission';

// An older position would select a stop that the user has left.
const MAX_CACHED_POSITION_AGE_MS = 5 * MINUTE_MS;

/** Follows the device while the calling screen is focused. Null while it cannot be located. Never prompts. */
export function useDevicePosition(): Coordinates | null {
  const { location, errorReporter } = useDeviceServices();
  const isGranted = usePermission('location').status === 'granted';
  const canLocate = useIsDeviceLocationOn() && isGranted;
  const [position, setPosition] = useState<Coordinates | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!canLocate) return undefined;

      location
        .getLastKnownPosition(MAX_CACHED_POSITION_AGE_MS)
        .then((lastKnownPosition) => setPosition((currentPosition) => currentPosition ?? lastKnownPosition))
        .catch(errorReporter.reportError);
      const subscription = location.watchPosition(setPosition).catch(errorReporter.reportError);
      return (): void => void subscription.then((unsubscribe) => unsubscribe?.());
    }, [location, errorReporter, canLocate]),
  );

  return canLocate ? position : null;
}
