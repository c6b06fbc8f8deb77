import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE_CODES } from '@campus-ride/domain/realtime/socket-protocol';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { SocketConnection } from '../device-types/device-services';

// Short enough for one reconnection before `ConnectionMonitor` reports `noData`.
const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 3 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 15 * SECOND_MS;

interface ReconnectingSocketOptions {
  openConnection: () => SocketConnection;
  token: string;
  onMessage: (data: unknown) => void;
  onLiveChange: (isLive: boolean) => void;
  /** The connection closed unexpectedly, missed its heartbeat or failed to open. */
  onFailure: () => void;
  onUnauthenticated: () => void;
}

/** Exponential backoff. The jitter spreads a campus's reconnections after a server restart. */
function calculateReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Live from the server's first message until the connection closes or misses its heartbeat. */
export class ReconnectingSocket {
  readonly #options: ReconnectingSocketOptions;
  #status: 'connecting' | 'live' | 'waiting' | 'closed' = 'waiting';
  #connection: SocketConnection | undefined;
  #timeoutId: ReturnType<typeof setTimeout> | undefined;
  #timerDeadlineMs = 0;
  #failureCount = 0;

  constructor(options: ReconnectingSocketOptions) {
    this.#options = options;
  }

  get isConnecting(): boolean {
    return this.#status === 'connecting';
  }

  /** Skips any remaining backoff delay. Does nothing while a connection is within its timeout, or after `close`. */
  connect(): void {
    // Timers stop while the phone sleeps, so on resuming, the timeout can be overdue without having fired.
    if (this.#connection && Date.now() > this.#timerDeadlineMs) this.#disconnect('waiting');
    if (this.#status !== 'waiting') return;

    const connection = this.#options.openConnection();
    connection.onopen = (): void =>
      connection.send(JSON.stringify({ type: 'authenticate', token: this.#options.token }));
    connection.onmessage = ({ data }): void => this.#handleMessage(data);
    connection.onclose = ({ code }): void => this.#handleClose(code);
    this.#connection = connection;
    this.#status = 'connecting';
    this.#restartTimer(() => this.#scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  /** Returns false, and discards `message`, unless the socket is live. */
  send(message: unknown): boolean {
    if (this.#status !== 'live') return false;
    this.#connection?.send(JSON.stringify(message));
    return true;
  }

  close(): void {
    this.#disconnect('closed');
  }

  #handleMessage(data: unknown): void {
    this.#restartTimer(() => this.#scheduleReconnect(), HEARTBEAT_TIMEOUT_MS);
    if (this.#status !== 'live') {
      this.#status = 'live';
      this.#failureCount = 0;
      this.#options.onLiveChange(true);
    }
    this.#options.onMessage(data);
  }

  #handleClose(code: number): void {
    if (code === SOCKET_CLOSE_CODES.unauthenticated) {
      this.close();
      this.#options.onUnauthenticated();
    } else if (code === SOCKET_CLOSE_CODES.notFound) {
      this.close();
    } else {
      this.#scheduleReconnect();
    }
  }

  #scheduleReconnect(): void {
    this.#disconnect('waiting');
    this.#restartTimer(() => this.connect(), calculateReconnectDelayMs(this.#failureCount));
    this.#failureCount += 1;
    this.#options.onFailure();
  }

  #disconnect(nextStatus: 'waiting' | 'closed'): void {
    clearTimeout(this.#timeoutId);
    if (this.#connection) {
      // A dead connection may report its close minutes later, after its replacement has opened.
      Object.assign(this.#connection, { onopen: null, onmessage: null, onclose: null });
      this.#connection.close();
      this.#connection = undefined;
    }

    const wasLive = this.#status === 'live';
    this.#status = nextStatus;
    if (wasLive) this.#options.onLiveChange(false);
  }

  #restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.#timeoutId);
    this.#timeoutId = setTimeout(callback, delayMs);
    this.#timerDeadlineMs = Date.now() + delayMs;
  }
}
