import type { AlertStatus, AlertView } from './alert-view';

/** The status of the composer's text, if it opened, then that of the server's text, if it is sending one. */
export function listTextStatuses({ alert, status, contactSms }: AlertView): AlertStatus[] {
  const { wasComposerOpened, isMarkedSafe } = alert.report;
  const statuses: AlertStatus[] = wasComposerOpened ? ['composerOpened'] : [];

  // The server sends no SOS text for an alert that was already marked safe when it synced.
  const isServerTextSkipped = isMarkedSafe && contactSms === null;
  return status === 'composerOpened' || isServerTextSkipped ? statuses : [...statuses, status];
}
