import type { Generated, Selectable } from 'kysely';

/** `sos` is for a trusted contact, and `operatorAlert` for staff. */
export type SmsPurpose = 'notification' | 'guest' | 'operatorAlert' | 'sos';
export type SmsStatus = 'queued' | 'sent' | 'delivered' | 'failed';

interface SmsMessagesTable {
  id: Generated<string>;
  accountId: string | null;
  bookingId: string | null;
  purpose: SmsPurpose;
  recipient: string;
  /** Erased when the message leaves the queue, since it can hold a pickup code, a link or a position. */
  text: string | null;
  status: SmsStatus;
  /** Counted for urgent messages only. */
  failedAttemptCount: Generated<number>;
  /** When the latest attempt started. Null again once an urgent message's attempt has failed. */
  attemptStartedAt: Date | null;
  /** True while the status is `failed` by cancellation. An attempt that had already started may still succeed. */
  isCancelled: Generated<boolean>;
  /** Set while this message waits for the gateway to accept that one. */
  precedingSmsId: string | null;
  createdAt: Date;
  updatedAt: Date;
}
export type SmsMessageRow = Selectable<SmsMessagesTable>;

interface SmsGatewayMessagesTable {
  /** The id that the gateway assigned. */
  id: string;
  /** Null for a verification SMS, which is not stored, and until the sender has stored the gateway's response. */
  messageId: string | null;
  /** Null until the final delivery report. */
  status: 'delivered' | 'failed' | null;
  createdAt: Date;
}

export interface SmsTables {
  smsGatewayMessages: SmsGatewayMessagesTable;
  smsMessages: SmsMessagesTable;
}
