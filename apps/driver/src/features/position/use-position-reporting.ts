import { usePermission } from '@campus-ride/client/device/use-permission';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';

const START_RETRY_INTERVAL_MS = 3 * SECOND_MS;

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
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) void positionReporter.startReporting();
    });
    // Turning location on from Android's quick settings causes no focus change.
    const intervalId = setInterval(() => {
      const isLocationOff = positionReporter.store.getState().startFailure === 'locationOff';
      if (isLocationOff && focusManager.isFocused()) void positionReporter.startReporting();
    }, START_RETRY_INTERVAL_MS);

    return (): void => {
      unsubscribeFromFocus();
      clearInterval(intervalId);
    };
  }, [positionReporter, isOnDuty, status]);
}
