import { reportSosEndpoint } from '@campus-ride/domain/sos/endpoints';
import type { SosEvent } from '@campus-ride/domain/sos/schemas';
import { reportUnexpectedError } from '../errors/report-unexpected-error';
import type { AppRuntime } from '../runtime/app-runtime';
import { cacheSosEvent } from './queries';
import { findStoredSosEvent, saveSosEvent, STORED_SOS_EVENTS, type StoredSosEvent } from './stored-sos-events';

async function sendReport(
  runtime: AppRuntime,
  { id, report }: StoredSosEvent,
  timeoutMs?: number,
): Promise<SosEvent | null> {
  try {
    return await runtime.api.request(reportSosEndpoint, { params: { id }, body: report }, { timeoutMs });
  } catch (error) {
    reportUnexpectedError(runtime.services.errorReporter, error);
    return null;
  }
}

/** Sends the stored report, and resolves to whether the server accepted it. Never rejects. */
export async function syncSosEvent(runtime: AppRuntime, eventId: string, timeoutMs?: number): Promise<boolean> {
  const { localStore, queryClient } = runtime;
  const sentEvent = findStoredSosEvent(localStore, eventId);
  if (!sentEvent) return false;

  const serverEvent = await sendReport(runtime, sentEvent, timeoutMs);
  // The report can change, or another sync can finish, while the request is in flight.
  const event = findStoredSosEvent(localStore, eventId);
  if (!event) return serverEvent !== null;

  if (!serverEvent) {
    if (event.syncStatus === 'pending') saveSosEvent(localStore, { ...event, syncStatus: 'failed' });
    return event.syncStatus === 'synced';
  }

  const isReportCurrent = JSON.stringify(event.report) === JSON.stringify(sentEvent.report);
  cacheSosEvent(queryClient, serverEvent);
  saveSosEvent(localStore, {
    ...event,
    report: { ...event.report, isMarkedSafe: event.report.isMarkedSafe || serverEvent.isMarkedSafe },
    contact: serverEvent.contact ?? event.contact,
    isLogged: true,
    syncStatus: isReportCurrent ? 'synced' : 'pending',
  });
  return true;
}

/** Resolves to whether the server accepted them all. Never rejects. */
export async function syncPendingSosEvents(runtime: AppRuntime): Promise<boolean> {
  const pendingEvents = runtime.localStore.read(STORED_SOS_EVENTS).filter(({ syncStatus }) => syncStatus !== 'synced');
  const results: boolean[] = [];
  // The latest press goes first, because the server defers the SMS of each press that follows within a minute.
  for (const { id } of pendingEvents) results.push(await syncSosEvent(runtime, id));
  return results.every((isAccepted) => isAccepted);
}
