import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../device-types/device-services';
import type { AppRuntime } from '../runtime/app-runtime';
import { STORED_SOS_EVENTS, updateSosReport } from './stored-sos-events';
import { syncPendingSosEvents } from './sync-sos-events';

const SYNC_INTERVAL_MS = 8 * SECOND_MS;

/** True while an SOS is open, and until the server has its "I'm safe". Both end with the link's lifetime. */
function needsBackgroundService({ localStore, serverClock }: AppRuntime): boolean {
  return localStore.read(STORED_SOS_EVENTS).some(({ report, syncStatus }) => {
    const isMarkedSafe = report.isMarkedSafe && syncStatus === 'synced';
    return isSosOpen({ ...report, isMarkedSafe }, serverClock.now());
  });
}

function savePosition({ localStore, serverClock }: AppRuntime, coordinates: Coordinates): void {
  const now = serverClock.now();
  const openEvent = localStore.read(STORED_SOS_EVENTS).find(({ report }) => isSosOpen(report, now));
  if (openEvent)
    updateSosReport(localStore, openEvent.id, { position: { ...coordinates, reportedAt: now.toISOString() } });
}

/** Sends stored events until the server has them, and keeps an open event's position current. It needs no screen. */
export function startSosMonitor(runtime: AppRuntime): Unsubscribe {
  const { sosBackgroundService, errorReporter } = runtime.services;
  const syncEvents = (): Promise<boolean> => syncPendingSosEvents(runtime);
  // Unknown at first, because the system restores a service that was running when the app was killed.
  let isServiceStarted: boolean | undefined;
  let lastServiceCall = Promise.resolve();

  /** A start has several steps, and a stop that overtook one would leave the service running. */
  function enqueueServiceCall(callService: () => Promise<void>): void {
    lastServiceCall = lastServiceCall.then(callService).catch(errorReporter.reportError);
  }

  function startService(): void {
    enqueueServiceCall(() => sosBackgroundService.start((coordinates) => savePosition(runtime, coordinates)));
  }

  function updateService(): void {
    const isNeeded = needsBackgroundService(runtime);
    if (isNeeded === isServiceStarted) return;
    isServiceStarted = isNeeded;
    if (isNeeded) startService();
    else enqueueServiceCall(() => sosBackgroundService.stop());
  }

  function runCycle(): void {
    updateService();
    void syncEvents();
  }

  const intervalId = setInterval(runCycle, SYNC_INTERVAL_MS);
  const subscriptions = [
    runtime.localStore.watch(STORED_SOS_EVENTS, updateService),
    onlineManager.subscribe((isOnline) => {
      if (isOnline) void syncEvents();
    }),
    // Android refuses a start from the background, and the user may have granted location in the settings.
    focusManager.subscribe((isFocused) => {
      if (isFocused && isServiceStarted) startService();
    }),
  ];
  runtime.outboxes.add(syncEvents);
  runCycle();

  return () => {
    clearInterval(intervalId);
    for (const unsubscribe of subscriptions) unsubscribe();
    runtime.outboxes.delete(syncEvents);
  };
}
