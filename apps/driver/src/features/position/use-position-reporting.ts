import { usePermission } from '@campus-ride/client/device/use-permission';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';

/** Unmounting does not stop the reports: Android can destroy the app's screen while the driver is in a navigation app. */
export function usePositionReporting(isOnDuty: boolean): void {
  const { positionReporter } = useDriverRuntime();
  const { status } = usePermission('location');

  useEffect(() => {
    if (status === undefined) return undefined;
    if (!isOnDuty || status !== 'granted') {
      void positionReporter.stopReporting();
      return undefined;
    }

    void positionReporter.startReporting();
    // The system can end updates in the background, and allows a restart only in the foreground.
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void positionReporter.startReporting();
    });
  }, [positionReporter, isOnDuty, status]);
}
