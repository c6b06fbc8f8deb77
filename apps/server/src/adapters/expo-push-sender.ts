import { ANDROID_CHANNEL_IDS, findNotificationTag } from '@campus-ride/domain/notifications/channels';
import { Expo, type ExpoClientOptions, type ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { PushReceiptStatus, PushSender, PushTicket } from '../features/notifications/push-sender.ts';

/** Expo's own message quotes the push token, so only the error code is reported. */
function assertDeviceNotRegistered({ details }: ExpoPushErrorReceipt): void {
  if (details?.error !== 'DeviceNotRegistered') {
    throw new Error(`Expo rejected the push: ${details?.error ?? 'no error code'}`);
  }
}

export function createExpoPushSender(options: Partial<ExpoClientOptions>): PushSender {
  const expo = new Expo(options);

  return {
    async send({ token, title, body, target, channel, ttlSeconds }): Promise<PushTicket> {
      const tag = findNotificationTag(channel);
      const [ticket] = await expo.sendPushNotificationsAsync([
        {
          to: token,
          title,
          body,
          data: target,
          channelId: ANDROID_CHANNEL_IDS[channel],
          tag,
          // iOS has no tag. `collapseId` would also apply to Android, where FCM throttles collapsible messages.
          threadId: tag,
          ttl: ttlSeconds,
          priority: 'high',
          sound: 'default',
        },
      ]);
      if (!ticket) throw new Error('Expo returned no ticket for 1 message');
      if (ticket.status === 'ok') return { status: 'accepted', receiptId: ticket.id };

      assertDeviceNotRegistered(ticket);
      return { status: 'deviceNotRegistered' };
    },

    async getReceiptStatus(receiptId): Promise<PushReceiptStatus> {
      const receipt = (await expo.getPushNotificationReceiptsAsync([receiptId]))[receiptId];
      if (!receipt) return 'pending';
      if (receipt.status === 'ok') return 'delivered';

      assertDeviceNotRegistered(receipt);
      return 'deviceNotRegistered';
    },
  };
}
