import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { Client } from 'pg';
import type { Logger } from 'pino';

const CHANNEL_NAME = 'campus_ride_events';
const RECONNECT_DELAY_MS = SECOND_MS;

interface NotifyChannelListeners {
  onMessage(message: string): void;
  onReconnect(): void;
}

/** A dedicated LISTEN/NOTIFY connection that reconnects until it is closed. */
export class NotifyChannel {
  readonly #databaseUrl: string;
  readonly #logger: Logger;
  readonly #listeners: NotifyChannelListeners;
  #client: Client | null = null;
  #reconnectTimer: NodeJS.Timeout | undefined;
  #isClosed = false;

  constructor(databaseUrl: string, logger: Logger, listeners: NotifyChannelListeners) {
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
    this.#listeners = listeners;
  }

  async connect(): Promise<void> {
    const client = new Client({ connectionString: this.#databaseUrl, keepAlive: true });
    this.#client = client;
    client.on('notification', ({ payload = '' }) => this.#listeners.onMessage(payload));
    client.on('error', (error) => this.#logger.warn({ err: error }, 'event connection failed'));
    // pg also emits `end` after a failed connection attempt, which continues the retry loop.
    client.once('end', () => this.#scheduleReconnect());

    await client.connect();
    // Notifications are not durable, so their commits need not wait for the disk.
    await client.query(`set synchronous_commit = off; listen ${CHANNEL_NAME}`);
  }

  /** Logs a failure instead of throwing it: the change is already committed, and heartbeats recover a lost event. */
  async sendMessages(messages: string[]): Promise<void> {
    try {
      await this.#client?.query('select pg_notify($1, message) from unnest($2::text[]) message', [
        CHANNEL_NAME,
        messages,
      ]);
    } catch (error) {
      this.#logger.warn({ err: error, messageCount: messages.length }, 'events were not published');
    }
  }

  async close(): Promise<void> {
    this.#isClosed = true;
    clearTimeout(this.#reconnectTimer);
    await this.#client?.end();
  }

  #scheduleReconnect(): void {
    if (this.#isClosed) return;
    this.#reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.#listeners.onReconnect(),
        (error: unknown) => this.#logger.warn({ err: error }, 'event connection could not be reopened'),
      );
    }, RECONNECT_DELAY_MS);
  }
}
