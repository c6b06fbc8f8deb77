import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { waitForModalDismissal } from '@campus-ride/ui/layout/wait-for-modal-dismissal';
import { waitForForeground } from '../runtime/app-focus';
import { COMPOSER_FALLBACK_DELAY_MS, openSafeComposer } from './sos-composer';
import { saveSosEvent, STORED_SOS_EVENTS, type StoredSosEvent } from './stored-sos-events';
import { syncPendingSosEvents, syncSosEvent } from './sync-sos-events';
import type { SosContext } from './use-sos-context';

async function fallBackToComposer(context: SosContext, events: StoredSosEvent[]): Promise<void> {
  // Offline, the sync fails while the confirmation dialog is still closing.
  await waitForModalDismissal();

  const eventByPhone = new Map(events.map((event) => [event.contact?.phone, event]));
  for (const event of eventByPhone.values()) {
    await waitForForeground();
    await openSafeComposer(context, event);
  }
}

/** Ends `shownEvent`, which another device may have raised, and every other open event that this device holds. */
export async function markSosSafe(context: SosContext, shownEvent: StoredSosEvent): Promise<void> {
  const { runtime } = context;
  const { localStore, serverClock } = runtime;
  saveSosEvent(localStore, shownEvent);

  const openEvents = localStore.read(STORED_SOS_EVENTS).filter(({ report }) => isSosOpen(report, serverClock.now()));
  for (const event of openEvents) {
    saveSosEvent(localStore, { ...event, report: { ...event.report, isMarkedSafe: true }, syncStatus: 'pending' });
  }

  const [latestEvent = shownEvent] = openEvents;
  const isSynced = await syncSosEvent(runtime, latestEvent.id, COMPOSER_FALLBACK_DELAY_MS);
  void syncPendingSosEvents(runtime);
  if (!isSynced) await fallBackToComposer(context, openEvents);
}
