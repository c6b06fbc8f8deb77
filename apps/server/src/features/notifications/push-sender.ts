import type { NotificationChannel, NotificationTarget } from '@campus-ride/domain/notifications/schemas';

export interface PushMessage {
  token: string;
  title: string;
  body: string;
  target: NotificationTarget;
  channel: NotificationChannel;
  ttlSeconds: number;
}

export type PushTicket = { status: 'accepted'; receiptId: string } | { status: 'deviceNotRegistered' };

export type PushReceiptStatus = 'pending' | 'delivered' | 'deviceNotRegistered';

/** Both methods reject on any failure that their result cannot express. */
export interface PushSender {
  send(message: PushMessage): Promise<PushTicket>;
  getReceiptStatus(receiptId: string): Promise<PushReceiptStatus>;
}
