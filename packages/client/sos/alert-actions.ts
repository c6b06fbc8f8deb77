import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { TrustedContact } from '@campus-ride/domain/profile/schemas';
import { isRepeatPress } from '@campus-ride/domain/sos/alert-rules';
import type { SosDetails, SosReport } from '@campus-ride/domain/sos/schemas';
import { composeSafeText, composeSosText, describePosition } from '@campus-ride/domain/sos/sos-texts';
import { convertToGsm7 } from '@campus-ride/domain/text/convert-to-gsm7';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { waitForModalDismissal } from '@campus-ride/ui/layout/wait-for-modal-dismissal';
import { randomUUID } from 'expo-crypto';
import type { DeviceServices } from '../device-types/device-services';
import { waitForForeground } from '../runtime/app-focus';
import type { AppRuntime } from '../runtime/app-runtime';
import { findAlert, saveAlert, STORED_ALERTS, updateReport, type StoredAlert } from './stored-alerts';
import { syncAlert } from './sync-alerts';

// A phone with no data left still reports a connection, so only a response shows that the server is reachable.
const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;
const CACHED_POSITION_TIMEOUT_MS = 300;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

export interface SosContext {
  runtime: AppRuntime;
  senderName: string;
  contact: TrustedContact | null;
  stops: readonly Stop[];
}

/** What the screen knows of the ride. `position` is used only if the device has no position of its own. */
export type SosSubject = Pick<SosReport, 'actorType' | 'bookingId' | 'position'> & Pick<SosDetails, 'car' | 'trip'>;

function readCachedPosition({ location, errorReporter }: DeviceServices): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(null), CACHED_POSITION_TIMEOUT_MS);
    location.getLastKnownPosition(MAX_POSITION_AGE_MS).then(resolve, errorReporter.reportError);
  });
}

/** Resolves to whether the composer opened. */
async function openComposer({ runtime, contact }: SosContext, text: string): Promise<boolean> {
  if (!contact) return false;
  try {
    return await runtime.services.smsComposer.openComposer({ phone: contact.phone, text: convertToGsm7(text) });
  } catch (error) {
    runtime.services.errorReporter.reportError(error);
    return false;
  }
}

function composeAlertText({ senderName, stops }: SosContext, alert: StoredAlert): string {
  const { triggeredAt, position } = alert.report;
  const details = { ...alert.details, locationName: position && describePosition(stops, position) };
  return composeSosText({ senderName, triggeredAt, position, details, trackingUrl: null });
}

/** Resolves to whether the composer opened. */
export async function openAlertComposer(context: SosContext, alert: StoredAlert): Promise<boolean> {
  const { localStore } = context.runtime;
  const { wasComposerOpened } = alert.report;

  // The composer's promise settles only when the user returns, and the system may end the app before that.
  saveAlert(localStore, alert);
  updateReport(localStore, alert.id, { wasComposerOpened: true });
  const hasOpened = await openComposer(context, composeAlertText(context, alert));
  if (!hasOpened) updateReport(localStore, alert.id, { wasComposerOpened });
  return hasOpened;
}

async function fallBackToComposer(context: SosContext, unsentAlert: StoredAlert): Promise<void> {
  // From the background, Android would refuse to open the composer, or open it over an emergency call.
  await waitForForeground();

  const alert = findAlert(context.runtime.localStore, unsentAlert.id);
  // The stored alert is erased if the server has revoked the session.
  if (!alert) await openComposer(context, composeAlertText(context, unsentAlert));
  else if (alert.eventId === null && !alert.report.isMarkedSafe) await openAlertComposer(context, alert);
}

async function deliverAlert(context: SosContext, raisedAlert: StoredAlert): Promise<void> {
  const { localStore, serverClock, services } = context.runtime;
  const responseDeadlineMs = Date.now() + RESPONSE_TIMEOUT_MS;

  const coordinates = await readCachedPosition(services);
  if (coordinates) {
    const position = { ...coordinates, reportedAt: serverClock.now().toISOString() };
    updateReport(localStore, raisedAlert.id, { position });
  }

  const alert = findAlert(localStore, raisedAlert.id) ?? raisedAlert;
  const isSynced = await syncAlert(context.runtime, alert.id, responseDeadlineMs - Date.now());
  if (!isSynced) await fallBackToComposer(context, alert);
}

function storeNewAlert({ localStore, serverClock }: AppRuntime, { car, trip, ...subject }: SosSubject): StoredAlert {
  const alert: StoredAlert = {
    id: randomUUID(),
    report: { ...subject, triggeredAt: serverClock.now().toISOString(), wasComposerOpened: false, isMarkedSafe: false },
    details: { locationName: null, car, trip },
    eventId: null,
    syncStatus: 'pending',
  };
  saveAlert(localStore, alert);
  return alert;
}

/** Stores the alert on the device and returns its id. Delivery continues in the background. */
export function raiseAlert(context: SosContext, subject: SosSubject): string {
  const { localStore, serverClock } = context.runtime;
  const repeatedAlert = localStore.read(STORED_ALERTS).find(({ report }) => isRepeatPress(report, serverClock.now()));
  const alert = repeatedAlert ?? storeNewAlert(context.runtime, subject);

  void deliverAlert(context, alert);
  return alert.id;
}

export async function markAlertSafe(context: SosContext, alert: StoredAlert): Promise<void> {
  saveAlert(context.runtime.localStore, {
    ...alert,
    report: { ...alert.report, isMarkedSafe: true },
    syncStatus: 'pending',
  });
  if (await syncAlert(context.runtime, alert.id, RESPONSE_TIMEOUT_MS)) return;

  // Offline, the sync fails while the confirmation dialog is still closing.
  await waitForModalDismissal();
  await waitForForeground();
  await openComposer(context, composeSafeText(context.senderName));
}
