export interface SmsMessage {
  /** Identifies the message in its delivery reports. */
  id: string;
  /** E.164. */
  to: string;
  /** Contains only GSM-7 characters. */
  text: string;
  /** Moves the message ahead of those in the gateway's queue. */
  isUrgent?: boolean;
}

export interface DeliveryReport {
  messageId: string;
  status: 'sent' | 'delivered' | 'failed';
}

export interface SmsSender {
  /** Resolves once the gateway has accepted the message, and rejects if it has not. */
  send(message: SmsMessage): Promise<void>;
  /** Reads the query of the gateway's callback. Returns null unless the callback is authentic. */
  parseDeliveryReport(query: unknown): DeliveryReport | null;
}

export const DELIVERY_REPORT_PATH = '/api/sms/delivery-report';
