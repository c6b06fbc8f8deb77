import { EMERGENCY_NUMBER, type SosReport } from '@campus-ride/domain/sos/schemas';
import { isSosOpen } from '@campus-ride/domain/sos/sos-rules';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { ContactStatus, SosView } from './sos-view';

export interface SosHeadline {
  title: string;
  subtitle: string;
}

const STALE_POSITION_AGE_MS = MINUTE_MS;
const PROGRESSING_STATUSES = new Set<ContactStatus | null>([null, 'queued', 'sent', 'delivered']);

/** Whether the user should send the SMS themselves. */
export function needsComposer({ event, contactStatus, safeStatus }: SosView): boolean {
  return !PROGRESSING_STATUSES.has(event.report.isMarkedSafe ? safeStatus : contactStatus);
}

export function getContactName({ event }: SosView): string {
  return event.contact?.name ?? 'your contact';
}

function describeSmsContent({ event }: SosView): string {
  if (!event.details.car) return 'The text has a link to follow where you are.';
  if (!event.report.position) return 'The text has the car’s details and a link to follow this ride.';
  return 'The text has your location, the car’s details and a link to follow this ride.';
}

function describeSafeSms(view: SosView): string {
  const contactName = getContactName(view);
  switch (view.safeStatus) {
    case null:
      return 'Your location is no longer shared.';
    case 'delivered':
      return `We’ve told ${contactName}, and your location is no longer shared.`;
    case 'queued':
    case 'deferred':
    case 'sent':
      return `We’re letting ${contactName} and campus staff know.`;
    case 'composerOpened':
    case 'unreachable':
      return `We’ll let ${contactName} and campus staff know when you’re back online.`;
    case 'unconfirmed':
      return `We can’t confirm that ${contactName} knows. Text or call them yourself.`;
    case 'retrying':
    case 'failed':
      return `We couldn’t tell ${contactName}. Text or call them yourself.`;
  }
}

export function describeSos(view: SosView): SosHeadline {
  if (view.event.report.isMarkedSafe) return { title: 'You’re marked safe', subtitle: describeSafeSms(view) };
  if (view.staff.status === 'acknowledged') {
    return {
      title: `${view.staff.name ?? 'Someone'} has your alert`,
      subtitle: `Campus staff may call you. If you’re in danger now, call ${EMERGENCY_NUMBER}.`,
    };
  }

  const contactName = getContactName(view);
  const advice = `Text them from your phone, or call ${EMERGENCY_NUMBER}.`;
  switch (view.contactStatus) {
    case null:
    case 'queued':
      return { title: `Texting ${contactName}…`, subtitle: `If you’re in danger now, call ${EMERGENCY_NUMBER}.` };
    case 'deferred':
      return { title: `We’ll text ${contactName} within a minute`, subtitle: `Can’t wait? ${advice}` };
    case 'sent':
    case 'delivered':
      return { title: `We’ve texted ${contactName}`, subtitle: describeSmsContent(view) };
    case 'unconfirmed':
      return {
        title: `${contactName} may not have the text`,
        subtitle: `Their network hasn’t confirmed it. ${advice}`,
      };
    case 'retrying':
      return { title: `We can’t text ${contactName} yet`, subtitle: `We’ll try again. ${advice}` };
    case 'failed':
      return { title: `We couldn’t text ${contactName}`, subtitle: advice };
    case 'composerOpened':
      return {
        title: `Send the text to ${contactName}`,
        subtitle: 'We can’t connect, so we’ve written it for you in Messages. Tap Send there.',
      };
    case 'unreachable':
      return {
        title: `We can’t reach ${contactName} yet`,
        subtitle: `There’s no connection and this device can’t send texts. We’ll keep trying. Call ${EMERGENCY_NUMBER} if you can.`,
      };
  }
}

/** A moving car has left an old position, so the user must not give it as the current one. */
export function formatLocationCaption(report: SosReport, now: Date): string {
  if (!isSosOpen(report, now)) return 'Last location';
  const { position } = report;
  const isStale = position !== null && now.getTime() - Date.parse(position.reportedAt) >= STALE_POSITION_AGE_MS;
  return isStale ? `Where you were at ${formatTime(position.reportedAt)}` : 'If you call, tell them';
}
