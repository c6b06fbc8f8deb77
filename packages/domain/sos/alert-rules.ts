import { MINUTE_MS } from '../time/durations.ts';
import {
  SOS_LINK_LIFETIME_MS,
  SOS_REPEAT_WINDOW_MS,
  type SosPosition,
  type SosReport,
  type SosSmsStatus,
} from './schemas.ts';

const DELIVERY_TIMEOUT_MS = MINUTE_MS;

type AlertTiming = Pick<SosReport, 'triggeredAt' | 'isMarkedSafe'>;

/** An SMS becomes `unconfirmed` when it has made no progress for `DELIVERY_TIMEOUT_MS`. */
export function applyDeliveryTimeout(status: SosSmsStatus, updatedAt: Date, now: Date): SosSmsStatus {
  const isPending = status === 'queued' || status === 'sent';
  return isPending && now.getTime() - updatedAt.getTime() >= DELIVERY_TIMEOUT_MS ? 'unconfirmed' : status;
}

/** An open alert's link follows the user's position. */
export function isAlertOpen({ triggeredAt, isMarkedSafe }: AlertTiming, now: Date): boolean {
  return !isMarkedSafe && now.getTime() - Date.parse(triggeredAt) < SOS_LINK_LIFETIME_MS;
}

export function isRepeatPress(previousAlert: AlertTiming, pressedAt: Date): boolean {
  const intervalMs = Math.abs(pressedAt.getTime() - Date.parse(previousAlert.triggeredAt));
  return !previousAlert.isMarkedSafe && intervalMs < SOS_REPEAT_WINDOW_MS;
}

/** Of two positions with the same time, returns `second`. */
export function selectNewerPosition(first: SosPosition | null, second: SosPosition | null): SosPosition | null {
  if (!first || !second) return first ?? second;
  return Date.parse(first.reportedAt) > Date.parse(second.reportedAt) ? first : second;
}
