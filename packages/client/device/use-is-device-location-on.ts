import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDeviceServices } from './use-device-services';

// A change from Android's quick settings causes no event.
const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Follows the device's location switch while the calling screen is focused. */
export function useIsDeviceLocationOn(): boolean {
  const { location } = useDeviceServices();
  const [isOn, setIsOn] = useState(() => location.isDeviceLocationOn());

  useFocusEffect(
    useCallback(() => {
      const readSwitch = (): void => setIsOn(location.isDeviceLocationOn());
      readSwitch();
      const intervalId = setInterval(readSwitch, POLL_INTERVAL_MS);
      return (): void => clearInterval(intervalId);
    }, [location]),
  );

  return isOn;
}
