import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { SosDetails, SosReport } from '@campus-ride/domain/sos/schemas';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../device-types/device-services';
import { waitForForeground } from '../runtime/app-focus';
import { COMPOSER_FALLBACK_DELAY_MS, openSosComposer } from './sos-composer';
import { findStoredSosEvent, saveSosEvent, updateSosReport, type StoredSosEvent } from './stored-sos-events';
import { syncSosEvent } from './sync-sos-events';
import type { SosContext } from './use-sos-context';

const CACHED_POSITION_TIMEOUT_MS = 300;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

/** What the screen knows of the ride. `position` is used only if the device has no position of its own. */
export interface SosSubject
  extends Pick<SosReport, 'actorType' | 'bookingId' | 'position'>, Pick<SosDetails, 'car' | 'trip'> {
  riderNames?: string[];
}

function readCachedPosition({ location, errorReporter }: DeviceServices): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(null), CACHED_POSITION_TIMEOUT_MS);
    location.getLastKnownPosition(MAX_POSITION_AGE_MS).then(resolve, errorReporter.reportError);
  });
}

async function fallBackToComposer(context: SosContext, unsentEvent: StoredSosEvent): Promise<void> {
  // From the background, Android would refuse to open the composer, or open it over an emergency call.
  await waitForForeground();

  // The stored event is erased if the server has revoked the session.
  const event = findStoredSosEvent(context.runtime.localStore, unsentEvent.id) ?? unsentEvent;
  if (!event.isLogged && !event.report.isMarkedSafe) await openSosComposer(context, event);
}

async function deliverSosEvent(context: SosContext, raisedEvent: StoredSosEvent): Promise<void> {
  const { localStore, serverClock, services } = context.runtime;
  const responseDeadlineMs = Date.now() + COMPOSER_FALLBACK_DELAY_MS;

  const coordinates = await readCachedPosition(services);
  if (coordinates) {
    const position = { ...coordinates, reportedAt: serverClock.now().toISOString() };
    updateSosReport(localStore, raisedEvent.id, { position });
  }

  const event = findStoredSosEvent(localStore, raisedEvent.id) ?? raisedEvent;
  const isSynced = await syncSosEvent(context.runtime, event.id, responseDeadlineMs - Date.now());
  if (!isSynced) await fallBackToComposer(context, event);
}

/** Stores the press on the device as a new event, and returns its id. Delivery continues in the background. */
export function raiseSos(context: SosContext, { car, trip, riderNames = [], ...subject }: SosSubject): string {
  const { localStore, serverClock } = context.runtime;
  const event: StoredSosEvent = {
    id: randomUUID(),
    report: { ...subject, triggeredAt: serverClock.now().toISOString(), wasComposerOpened: false, isMarkedSafe: false },
    details: { locationName: null, car, trip, riderNames },
    contact: context.contact,
    isLogged: false,
    syncStatus: 'pending',
  };

  saveSosEvent(localStore, event);
  void deliverSosEvent(context, event);
  return event.id;
}
