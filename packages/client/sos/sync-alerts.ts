import { reportSosEndpoint } from '@campus-ride/domain/sos/endpoints';
import type { SosEvent } from '@campus-ride/domain/sos/schemas';
import { reportUnexpectedError } from '../errors/report-unexpected-error';
import type { AppRuntime } from '../runtime/app-runtime';
import { cacheSosEvent } from './queries';
import { findAlert, saveAlert, STORED_ALERTS, type StoredAlert } from './stored-alerts';

async function sendReport(runtime: AppRuntime, alert: StoredAlert, timeoutMs?: number): Promise<SosEvent | null> {
  const input = { params: { id: alert.eventId ?? alert.id }, body: alert.report };
  try {
    return await runtime.api.request(reportSosEndpoint, input, { timeoutMs });
  } catch (error) {
    reportUnexpectedError(runtime.services.errorReporter, error);
    return null;
  }
}

/** Sends the stored report, and resolves to whether the server accepted it. Never rejects. */
export async function syncAlert(runtime: AppRuntime, alertId: string, timeoutMs?: number): Promise<boolean> {
  const { localStore, queryClient } = runtime;
  const sentAlert = findAlert(localStore, alertId);
  if (!sentAlert) return false;

  const event = await sendReport(runtime, sentAlert, timeoutMs);
  // The report can change, or another sync can finish, while the request is in flight.
  const alert = findAlert(localStore, alertId);
  if (!alert) return event !== null;

  if (!event) {
    if (alert.syncStatus === 'pending') saveAlert(localStore, { ...alert, syncStatus: 'failed' });
    return alert.syncStatus === 'synced';
  }

  const isReportCurrent = JSON.stringify(alert.report) === JSON.stringify(sentAlert.report);
  cacheSosEvent(queryClient, event);
  saveAlert(localStore, { ...alert, eventId: event.id, syncStatus: isReportCurrent ? 'synced' : 'pending' });
  return true;
}

/** Resolves to whether the server accepted them all. Never rejects. */
export async function syncPendingAlerts(runtime: AppRuntime): Promise<boolean> {
  const pendingAlerts = runtime.localStore.read(STORED_ALERTS).filter((alert) => alert.syncStatus !== 'synced');
  const results = await Promise.all(pendingAlerts.map((alert) => syncAlert(runtime, alert.id)));
  return results.every((isAccepted) => isAccepted);
}
