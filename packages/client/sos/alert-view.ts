import { applyDeliveryTimeout } from '@campus-ride/domain/sos/alert-rules';
import type { SosEvent, SosSmsStatus } from '@campus-ride/domain/sos/schemas';
import type { StoredAlert } from './stored-alerts';

/** `composerOpened` and `unreachable` apply only until the server has logged the alert. */
export type AlertStatus = SosSmsStatus | 'composerOpened' | 'unreachable';

export interface AlertView {
  alert: StoredAlert;
  status: AlertStatus;
  contactSms: SosEvent['contactSms'];
}

/** For an alert of which the device has no server copy. */
export function buildStoredAlertView(alert: StoredAlert): AlertView {
  if (alert.report.wasComposerOpened) return { alert, status: 'composerOpened', contactSms: null };
  return { alert, status: alert.syncStatus === 'failed' ? 'unreachable' : 'queued', contactSms: null };
}

/** Adds the changes in `storedAlerts` that have not reached the server. */
export function buildEventView(event: SosEvent, storedAlerts: readonly StoredAlert[], now: Date): AlertView {
  const { id, details, contactSms, ...report } = event;
  const storedAlert = storedAlerts.find(({ eventId }) => eventId === id);
  const deviceReport = storedAlert?.report ?? report;

  const alert: StoredAlert = {
    id: storedAlert?.id ?? id,
    eventId: id,
    syncStatus: storedAlert?.syncStatus ?? 'synced',
    details,
    report: {
      ...report,
      position: deviceReport.position ?? report.position,
      wasComposerOpened: deviceReport.wasComposerOpened || report.wasComposerOpened,
      isMarkedSafe: deviceReport.isMarkedSafe || report.isMarkedSafe,
    },
  };
  const status = contactSms ? applyDeliveryTimeout(contactSms.status, new Date(contactSms.updatedAt), now) : 'failed';
  return { alert, status, contactSms };
}
