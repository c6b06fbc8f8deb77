export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface EmailSender {
  /** Rejects unless the mail server accepted the message. */
  send(message: EmailMessage): Promise<void>;
}
