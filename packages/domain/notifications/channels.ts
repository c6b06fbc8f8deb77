import type { NotificationChannel } from './schemas.ts';

/** Android keeps the importance, sound and vibration that a channel was created with, so a change needs a new id. */
export const ANDROID_CHANNEL_IDS: Record<NotificationChannel, string> = {
  updates: 'updates',
  calls: 'calls',
  offers: 'offers-chime',
};

/** An offer's or a call's notification is tagged with its channel, so that the app can dismiss it when that ends. */
export type NotificationTag = Extract<NotificationChannel, 'offers' | 'calls'>;

export function findNotificationTag(channel: NotificationChannel): NotificationTag | undefined {
  return channel === 'offers' || channel === 'calls' ? channel : undefined;
}
