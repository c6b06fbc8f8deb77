import { useDeviceServices } from '@campus-ride/client/device/use-device-services';
import { deactivateKeepAwake, useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const WAKE_LOCK_TAG = 'onDuty';

/** Keeps the screen on while mounted. */
export function ScreenWakeLock(): null {
  const { errorReporter } = useDeviceServices();

  // expo-keep-awake retains the tag of an activity that Android destroyed, and would then leave the new one unchanged.
  useEffect(() => {
    if (Platform.OS === 'android') deactivateKeepAwake(WAKE_LOCK_TAG).catch(errorReporter.reportError);
  }, [errorReporter]);
  useKeepAwake(WAKE_LOCK_TAG, { suppressDeactivateWarnings: true });
  return null;
}
