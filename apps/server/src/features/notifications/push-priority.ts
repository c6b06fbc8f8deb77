import type { NotificationChannel, NotificationKind } from '@campus-ride/domain/notifications/schemas';

// The job queue runs a higher priority first.
const URGENT_PRIORITY = 1;
const NORMAL_PRIORITY = 0;

const URGENT_CHANNELS = new Set<NotificationChannel>(['offers', 'calls']);
const SAFETY_KINDS = new Set<NotificationKind>(['incidentUpdate', 'rideCheck']);

/** `kind` is undefined for a push that has no stored notification. */
export function getPushPriority(channel: NotificationChannel, kind: NotificationKind | undefined): number {
  const isSafetyPush = kind !== undefined && SAFETY_KINDS.has(kind);
  return URGENT_CHANNELS.has(channel) || isSafetyPush ? URGENT_PRIORITY : NORMAL_PRIORITY;
}
