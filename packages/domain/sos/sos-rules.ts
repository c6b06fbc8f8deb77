import { MINUTE_MS } from '../time/durations.ts';
import { SOS_LINK_LIFETIME_MS, type SosPosition, type SosReport, type SosSms } from './schemas.ts';

const DELIVERY_TIMEOUT_MS = MINUTE_MS;

/** An SMS becomes `unconfirmed` when it has made no progress for `DELIVERY_TIMEOUT_MS`. */
export function applyDeliveryTimeout(sms: SosSms, now: Date): SosSms {
  const isPending = sms.status === 'queued' || sms.status === 'sent';
  const isOverdue = isPending && now.getTime() - Date.parse(sms.updatedAt) >= DELIVERY_TIMEOUT_MS;
  return isOverdue ? { ...sms, status: 'unconfirmed' } : sms;
}

/** An open event's link follows the user's position. */
export function isSosOpen(
  { triggeredAt, isMarkedSafe }: Pick<SosReport, 'triggeredAt' | 'isMarkedSafe'>,
  now: Date,
): boolean {
  return !isMarkedSafe && now.getTime() - Date.parse(triggeredAt) < SOS_LINK_LIFETIME_MS;
}

/** Of two positions with the same time, returns `second`. */
export function selectNewerPosition(first: SosPosition | null, second: SosPosition | null): SosPosition | null {
  if (!first || !second) return first ?? second;
  return Date.parse(first.reportedAt) > Date.parse(second.reportedAt) ? first : second;
}
