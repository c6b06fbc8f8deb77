import type { Generated } from 'kysely';

export interface SmsMessagesTable {
  id: Generated<string>;
  accountId: string | null;
  purpose: 'notification' | 'guest' | 'operatorAlert' | 'sos';
  recipient: string;
  /** Erased when the message leaves the queue, since it can hold a pickup code, a link or a position. */
  text: string | null;
  status: 'queued' | 'sent' | 'delivered' | 'failed';
  createdAt: Date;
  updatedAt: Date;
}

export interface SmsTables {
  smsMessages: SmsMessagesTable;
}
