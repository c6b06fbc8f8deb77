import type {
  PushMessage,
  PushReceiptStatus,
  PushSender,
  PushTicket,
} from '@campus-ride/server/features/notifications/push-sender';

/** Uses a message's token as its receipt id. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];
  readonly unregisteredTokens = new Set<string>();

  send(message: PushMessage): Promise<PushTicket> {
    if (this.unregisteredTokens.has(message.token)) return Promise.resolve({ status: 'deviceNotRegistered' });
    this.messages.push(message);
    return Promise.resolve({ status: 'accepted', receiptId: message.token });
  }

  getReceiptStatus(receiptId: string): Promise<PushReceiptStatus> {
    return Promise.resolve(this.unregisteredTokens.has(receiptId) ? 'deviceNotRegistered' : 'delivered');
  }
}
