export interface SmsMessage {
  /** Identifies the message in its delivery reports, unless the gateway assigns an id of its own. */
  id: string;
  /** E.164. */
  to: string;
  /** Contains only GSM-7 characters. */
  text: string;
  /** Moves the message ahead of those in the gateway's queue, if the gateway has priorities. */
  isUrgent?: boolean;
  /** After this time the gateway discards an undelivered message, if it supports a validity period. */
  validityMinutes?: number;
}

export interface DeliveryReport {
  messageId: string;
  status: 'sent' | 'delivered' | 'failed';
}

/** A report that names its message by the id that `send` returned. */
export interface GatewayReport extends Pick<DeliveryReport, 'status'> {
  gatewayMessageId: string;
}

export interface ReportRequest {
  query: unknown;
  params: unknown;
  body: unknown;
}

export interface SmsSender {
  /** Rejects unless the gateway has accepted the message. Resolves to the id that the gateway assigned, if any. */
  send(message: SmsMessage): Promise<string | null>;
  /** Reads the gateway's callback. Returns null unless the callback is authentic. */
  parseDeliveryReport(request: ReportRequest): DeliveryReport | GatewayReport | null;
}

export const DELIVERY_REPORT_PATH = '/api/sms/delivery-report';
