import { ApiError } from '@campus-ride/domain/api/api-error';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  type HeartbeatMessage,
} from '@campus-ride/domain/realtime/socket-protocol';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { WebSocket } from '@fastify/websocket';
import type { z } from 'zod';
import type { CoreContext } from '../context.ts';
import type { Topic } from './topic.ts';

const MAX_MESSAGES_PER_MINUTE = 240;
const MAX_BUFFERED_BYTES = 256 * 1024;

const CLOSE_CODE_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  INVALID_REQUEST: SOCKET_CLOSE_CODES.invalidMessage,
  UNAUTHENTICATED: SOCKET_CLOSE_CODES.unauthenticated,
  NOT_FOUND: SOCKET_CLOSE_CODES.notFound,
};

type Task = () => Promise<void> | void;

function parseMessage<Message>(schema: z.ZodType<Message>, data: Buffer): Message {
  try {
    return schema.parse(JSON.parse(data.toString()));
  } catch {
    throw new ApiError('INVALID_REQUEST', 'socket message must be JSON that matches the schema');
  }
}

/**
 * Runs a socket's handlers one at a time, so snapshots are sent in order. A handler that throws closes the socket,
 * and closing releases every subscription and timer.
 */
export class SocketConnection<ServerMessage> {
  readonly #socket: WebSocket;
  readonly #context: CoreContext;
  #lastTask = Promise.resolve();
  #recentMessageCount = 0;
  #handleMessage: ((data: Buffer) => Promise<void> | void) | null = null;

  constructor(socket: WebSocket, context: CoreContext) {
    this.#socket = socket.setMaxListeners(0);
    this.#context = context;

    socket.on('message', (data: Buffer) => {
      this.#recentMessageCount += 1;
      if (this.#recentMessageCount > MAX_MESSAGES_PER_MINUTE) this.close(SOCKET_CLOSE_CODES.limitExceeded);
      else this.#enqueueTask(() => this.#handleMessage?.(data));
    });
    this.repeatTask(MINUTE_MS, () => {
      this.#recentMessageCount = 0;
    });
    // Reconnecting gives the client a new snapshot in place of the lost events.
    this.onClose(context.eventBus.onReconnect(() => this.close(SOCKET_CLOSE_CODES.serviceRestart)));
  }

  send(message: ServerMessage | HeartbeatMessage): void {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(message));
  }

  close(code: number): void {
    this.#socket.close(code);
  }

  /** Replaces the previous message handler. */
  onMessage<Message>(schema: z.ZodType<Message>, handleMessage: (message: Message) => Promise<void> | void): void {
    this.#handleMessage = (data): Promise<void> | void => handleMessage(parseMessage(schema, data));
  }

  onClose(listener: () => void): void {
    if (this.#socket.readyState === this.#socket.CLOSED) listener();
    else this.#socket.once('close', listener);
  }

  /** Subscribe before reading the first snapshot, so that no change falls between the two. */
  subscribe<Payload>(topic: Topic<Payload>, id: string, handleEvent: (payload: Payload) => Promise<void> | void): void {
    this.onClose(
      this.#context.eventBus.subscribe(topic, id, (payload) => this.#enqueueTask(() => handleEvent(payload))),
    );
  }

  repeatTask(intervalMs: number, task: Task): void {
    const timer = setInterval(() => this.#enqueueTask(task), intervalMs);
    this.onClose(() => clearInterval(timer));
  }

  startHeartbeat(getVersion?: () => Promise<number | undefined>): void {
    this.repeatTask(HEARTBEAT_INTERVAL_MS, async () => this.send({ type: 'heartbeat', version: await getVersion?.() }));
  }

  #enqueueTask(task: Task): void {
    this.#lastTask = this.#lastTask
      .then(() => (this.#socket.readyState === this.#socket.OPEN ? task() : undefined))
      .catch((error: unknown) => this.#closeWithError(error));
  }

  #closeWithError(error: unknown): void {
    const closeCode = error instanceof ApiError ? CLOSE_CODE_BY_ERROR_CODE[error.code] : undefined;
    if (closeCode === undefined) this.#context.logger.error({ err: error }, 'socket handler failed');
    this.close(closeCode ?? SOCKET_CLOSE_CODES.internalError);
  }
}
