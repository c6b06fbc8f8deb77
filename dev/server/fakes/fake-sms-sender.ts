import type { SmsMessage, SmsSender } from '@campus-ride/server/features/sms/sms-sender';

type SendListener = (message: SmsMessage) => void | Promise<void>;

export class FakeSmsSender implements SmsSender {
  /** The accepted messages, oldest first. */
  readonly messages: SmsMessage[] = [];
  /** One entry for each refused attempt. */
  readonly refusedMessages: SmsMessage[] = [];
  /** Every message to one of these E.164 numbers is refused. */
  readonly refusedRecipients = new Set<string>();
  readonly #onSend: SendListener | undefined;
  #remainingRefusalCount = 0;

  constructor(onSend?: SendListener) {
    this.#onSend = onSend;
  }

  refuseNextAttempts(attemptCount: number): void {
    this.#remainingRefusalCount = attemptCount;
  }

  async send(message: SmsMessage): Promise<null> {
    if (this.#remainingRefusalCount > 0 || this.refusedRecipients.has(message.to)) {
      this.#remainingRefusalCount = Math.max(0, this.#remainingRefusalCount - 1);
      this.refusedMessages.push(message);
      throw new Error(`FakeSmsSender refused message ${message.id}`);
    }
    this.messages.push(message);
    await this.#onSend?.(message);
    return null;
  }

  /** There is no gateway to call back. Pass a report to `recordDeliveryReport` instead. */
  parseDeliveryReport(): null {
    return null;
  }
}
