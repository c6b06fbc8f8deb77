import type { PermissionStatus } from '@campus-ride/client/device-types/device-services';
import { usePermission } from '@campus-ride/client/device/use-permission';
import { Linking, Platform } from 'react-native';

interface LocationAccess {
  status: PermissionStatus | undefined;
  /** Shows the permission prompt if it is needed, or opens the system settings after a refusal. */
  requestAccess: (onGranted?: () => void) => void;
}

export function useLocationAccess(): LocationAccess {
  const { status, requestPermission } = usePermission('location');

  function requestAccess(onGranted?: () => void): void {
    if (status === 'granted') onGranted?.();
    else if (status === 'denied' && Platform.OS !== 'web') void Linking.openSettings();
    else requestPermission(onGranted);
  }

  return { status, requestAccess };
}
