import type { SosEvent, SosSmsStatus, SosStaffStatus } from '@campus-ride/domain/sos/schemas';
import { applyDeliveryTimeout, selectNewerPosition } from '@campus-ride/domain/sos/sos-rules';
import type { StoredSosEvent } from './stored-sos-events';

/** `composerOpened` and `unreachable` apply only while the server lacks the report. */
export type ContactStatus = SosSmsStatus | 'composerOpened' | 'unreachable';
export type StaffStatus = SosStaffStatus | 'unreachable';

/** An event, as the device and the server together know it. */
export interface SosView {
  event: StoredSosEvent;
  /** Of the SOS message. Null if the event ended before anything was sent to the contact. */
  contactStatus: ContactStatus | null;
  /** Of the "I'm safe" message. Null unless the event has ended and the contact was alerted. */
  safeStatus: ContactStatus | null;
  staff: Omit<SosEvent['staff'], 'status'> & { status: StaffStatus };
}

function getUnsyncedStatus({ syncStatus }: StoredSosEvent): 'queued' | 'unreachable' {
  return syncStatus === 'failed' ? 'unreachable' : 'queued';
}

/** For an event of which the device has no server copy. */
export function buildStoredView(event: StoredSosEvent): SosView {
  const { wasComposerOpened, isMarkedSafe } = event.report;
  const status = getUnsyncedStatus(event);
  const staff = { status, name: null, message: null };

  const safeStatus = isMarkedSafe && (wasComposerOpened || event.isLogged) ? status : null;
  if (wasComposerOpened) return { event, staff, contactStatus: 'composerOpened', safeStatus };
  return { event, staff, contactStatus: isMarkedSafe ? null : status, safeStatus };
}

function getContactStatus({ contactSms }: SosEvent, { report }: StoredSosEvent, now: Date): ContactStatus | null {
  if (contactSms) return applyDeliveryTimeout(contactSms, now).status;
  if (!report.isMarkedSafe) return 'failed';
  return report.wasComposerOpened ? 'composerOpened' : null;
}

function getSafeStatus(serverEvent: SosEvent, event: StoredSosEvent, now: Date): ContactStatus {
  if (!serverEvent.isMarkedSafe) return getUnsyncedStatus(event);
  return serverEvent.safeSms ? applyDeliveryTimeout(serverEvent.safeSms, now).status : 'unconfirmed';
}

/** Adds the changes in `storedEvents` that have not reached the server. */
export function buildServerView(serverEvent: SosEvent, storedEvents: readonly StoredSosEvent[], now: Date): SosView {
  const { id, actorType, bookingId, triggeredAt, details, contact, staff } = serverEvent;
  const storedEvent = storedEvents.find((event) => event.id === id);
  const deviceReport = storedEvent?.report ?? serverEvent;

  const event: StoredSosEvent = {
    id,
    details,
    contact,
    isLogged: true,
    syncStatus: storedEvent?.syncStatus ?? 'synced',
    report: {
      actorType,
      bookingId,
      triggeredAt,
      position: selectNewerPosition(serverEvent.position, deviceReport.position),
      wasComposerOpened: deviceReport.wasComposerOpened || serverEvent.wasComposerOpened,
      isMarkedSafe: deviceReport.isMarkedSafe || serverEvent.isMarkedSafe,
    },
  };
  const contactStatus = getContactStatus(serverEvent, event, now);
  const hasSafeSms = event.report.isMarkedSafe && (contactStatus !== null || serverEvent.safeSms !== null);
  return { event, staff, contactStatus, safeStatus: hasSafeSms ? getSafeStatus(serverEvent, event, now) : null };
}
