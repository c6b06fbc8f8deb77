import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import { NotifyChannel } from './notify-channel.ts';
import type { Topic } from './topic.ts';

const MAX_NOTIFY_BYTES = 7999;
const RECONNECT_EVENT = Symbol('reconnect');

type Unsubscribe = () => void;

/** Delivers events to every server process, in order and at most once. */
export interface EventBus {
  publish<Payload>(topic: Topic<Payload>, id: string, payload: Payload): Promise<void>;
  subscribe<Payload>(topic: Topic<Payload>, id: string, listener: (payload: Payload) => void): Unsubscribe;
  /** Calls `listener` after an outage, during which events may have been lost. */
  onReconnect(listener: () => void): Unsubscribe;
  close(): Promise<void>;
}

/** Messages that arrive while a statement is in flight share the next statement. */
function createBatchSender(channel: NotifyChannel): (message: string) => Promise<void> {
  const pendingMessages: string[] = [];
  let lastBatch = Promise.resolve();

  return (message) => {
    pendingMessages.push(message);
    if (pendingMessages.length === 1) lastBatch = lastBatch.then(() => channel.sendMessages(pendingMessages.splice(0)));
    return lastBatch;
  };
}

/** A message is `<topic>:<id> <JSON payload>`, so a process parses only the payloads that it has subscribers for. */
export async function connectEventBus(databaseUrl: string, logger: Logger): Promise<EventBus> {
  const emitter = new EventEmitter().setMaxListeners(0);
  const channel = new NotifyChannel(databaseUrl, logger, {
    onMessage(message): void {
      const separatorIndex = message.indexOf(' ');
      try {
        emitter.emit(message.slice(0, separatorIndex), message.slice(separatorIndex + 1));
      } catch (error) {
        logger.error({ err: error }, 'event listener failed');
      }
    },
    onReconnect(): void {
      emitter.emit(RECONNECT_EVENT);
    },
  });
  await channel.connect();
  const sendMessage = createBatchSender(channel);

  function addListener(eventName: string | symbol, listener: (payloadJson: string) => void): Unsubscribe {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  }

  return {
    async publish(topic, id, payload): Promise<void> {
      const message = `${topic.name}:${id} ${JSON.stringify(payload)}`;
      const byteCount = Buffer.byteLength(message);
      if (byteCount > MAX_NOTIFY_BYTES) {
        throw new RangeError(`${topic.name} event must be at most ${MAX_NOTIFY_BYTES} bytes, received ${byteCount}`);
      }
      await sendMessage(message);
    },
    subscribe: (topic, id, listener) =>
      addListener(`${topic.name}:${id}`, (payloadJson) => listener(topic.payloadSchema.parse(JSON.parse(payloadJson)))),
    onReconnect: (listener) => addListener(RECONNECT_EVENT, listener),
    close: () => channel.close(),
  };
}
