import type { PermissionStatus } from '@campus-ride/client/device-types/device-services';
import { useOpenSettings } from '@campus-ride/client/device/use-open-settings';
import { usePermission } from '@campus-ride/client/device/use-permission';
import { ConfirmDialog } from '@campus-ride/ui/layout/confirm-dialog';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

interface LocationAccess {
  status: PermissionStatus | undefined;
  /** Asks for the permission if it is needed, or opens the system settings after a refusal. */
  requestAccess: () => void;
  /** Explains background location before the system's prompt. The caller must render it. */
  disclosureDialog: ReactNode;
}

export function useLocationAccess(onGranted?: () => void): LocationAccess {
  const { status, requestPermission } = usePermission('location');
  const openSettings = useOpenSettings();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);

  function requestAccess(): void {
    if (status === 'granted') onGranted?.();
    // A browser has no background location, and no settings that a page can open.
    else if (Platform.OS === 'web') requestPermission(onGranted);
    else if (status === 'denied') openSettings();
    else setIsDisclosureOpen(true);
  }

  function acceptDisclosure(): void {
    setIsDisclosureOpen(false);
    requestPermission(onGranted);
  }

  const disclosureDialog = isDisclosureOpen && (
    <ConfirmDialog
      title="Share your location on duty"
      message="Campus Ride Driver collects your location to bring you nearby rides and to show riders and campus staff where your car is, even when the app is closed or your phone is locked. It stops when you go off duty."
      confirmLabel="Continue"
      cancelLabel="Not now"
      isDestructive={false}
      onConfirm={acceptDisclosure}
      onCancel={() => setIsDisclosureOpen(false)}
    />
  );
  return { status, requestAccess, disclosureDialog };
}
