import { isAlertOpen } from '@campus-ride/domain/sos/alert-rules';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useEffect } from 'react';
import { usePermission } from '../device/use-permission';
import { useIsOnline } from '../query/use-is-online';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useStoredValue } from '../runtime/use-stored-value';
import { STORED_ALERTS, updateReport } from './stored-alerts';
import { syncPendingAlerts } from './sync-alerts';

const SYNC_INTERVAL_MS = 8 * SECOND_MS;

/** Sends stored alerts until the server has them, and keeps an open alert's position current. Mount it once. */
export function useSosSync(): void {
  const runtime = useAppRuntime();
  const isOnline = useIsOnline();
  const [alerts] = useStoredValue(STORED_ALERTS);
  const hasUnsyncedAlert = alerts.some((alert) => alert.syncStatus !== 'synced');

  usePositionReports(alerts.find((alert) => isAlertOpen(alert.report, runtime.serverClock.now()))?.id);

  useEffect(() => {
    const flushAlerts = (): Promise<boolean> => syncPendingAlerts(runtime);
    runtime.outboxes.add(flushAlerts);
    return (): void => void runtime.outboxes.delete(flushAlerts);
  }, [runtime]);

  useEffect(() => {
    if (isOnline) void syncPendingAlerts(runtime);
  }, [isOnline, runtime]);

  useEffect(() => {
    if (!hasUnsyncedAlert) return undefined;
    const intervalId = setInterval(() => void syncPendingAlerts(runtime), SYNC_INTERVAL_MS);
    return (): void => clearInterval(intervalId);
  }, [hasUnsyncedAlert, runtime]);
}

function usePositionReports(alertId: string | undefined): void {
  const { services, localStore, serverClock } = useAppRuntime();
  const isGranted = usePermission('location').status === 'granted';

  useEffect(() => {
    if (alertId === undefined || !isGranted) return undefined;

    const subscription = services.location
      .watchPosition((coordinates) => {
        updateReport(localStore, alertId, {
          position: { ...coordinates, reportedAt: serverClock.now().toISOString() },
        });
      })
      .catch(services.errorReporter.reportError);
    return (): void => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [alertId, isGranted, services, localStore, serverClock]);
}
