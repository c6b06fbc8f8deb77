import type { EmailMessage, EmailSender } from '@campus-ride/server/features/auth/email-sender';

export class FakeEmailSender implements EmailSender {
  readonly messages: EmailMessage[] = [];
  isAvailable = true;
  readonly #onSend: ((message: EmailMessage) => void) | undefined;

  constructor(onSend?: (message: EmailMessage) => void) {
    this.#onSend = onSend;
  }

  send(message: EmailMessage): Promise<void> {
    if (!this.isAvailable) return Promise.reject(new Error('FakeEmailSender.isAvailable is false'));
    this.messages.push(message);
    this.#onSend?.(message);
    return Promise.resolve();
  }
}
