import { describePosition } from '@campus-ride/domain/sos/describe-position';
import { composeSafeSms, composeSosDetailsSms } from '@campus-ride/domain/sos/sos-sms';
import { convertToGsm7 } from '@campus-ride/domain/text/convert-to-gsm7';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { updateSosReport, type StoredSosEvent } from './stored-sos-events';
import type { SosContext } from './use-sos-context';

/** A phone with no data left still reports a connection, so the composer opens when no response arrives in this time. */
export const COMPOSER_FALLBACK_DELAY_MS = 5 * SECOND_MS;

/** An event from version 1.0 has no `contact`, and goes to the current one. Resolves to whether the composer opened. */
async function openComposer(context: SosContext, event: StoredSosEvent, text: string): Promise<boolean> {
  const { smsComposer, errorReporter } = context.runtime.services;
  const contact = event.contact ?? context.contact;
  if (!contact) return false;
  try {
    return await smsComposer.openComposer({ phone: contact.phone, text: convertToGsm7(text) });
  } catch (error) {
    errorReporter.reportError(error);
    return false;
  }
}

/** Resolves to whether the composer opened. */
export async function openSosComposer(context: SosContext, event: StoredSosEvent): Promise<boolean> {
  const { localStore } = context.runtime;
  const { triggeredAt, position, wasComposerOpened } = event.report;
  const details = { ...event.details, locationName: position && describePosition(context.stops, position) };
  const text = composeSosDetailsSms(context.sender, { triggeredAt, position, details });

  // The composer's promise settles only when the user returns, and the system may end the app before that.
  updateSosReport(localStore, event.id, { wasComposerOpened: true });
  const hasOpened = await openComposer(context, event, text);
  if (!hasOpened) updateSosReport(localStore, event.id, { wasComposerOpened });
  return hasOpened;
}

/** Resolves to whether the composer opened. */
export function openSafeComposer(context: SosContext, event: StoredSosEvent): Promise<boolean> {
  return openComposer(context, event, composeSafeSms(context.sender));
}
