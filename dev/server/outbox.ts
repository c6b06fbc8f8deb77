import { formatTime } from '@campus-ride/domain/time/campus-time';
import { Eta } from 'eta';
import { fastify } from 'fastify';

const MAX_MESSAGE_COUNT = 50;
const LOOPBACK_HOSTNAMES = new Set(['localhost', '127.0.0.1']);

export interface OutboxMessage {
  channel: 'Email' | 'SMS';
  to: string;
  text: string;
}

export interface Outbox {
  url: string;
  addMessage(message: OutboxMessage): void;
  close(): Promise<void>;
}

/** The page shows sign-in codes, so it has its own listener, on loopback only. */
export async function startOutbox(port: number): Promise<Outbox> {
  const messages: (OutboxMessage & { time: string })[] = [];
  const eta = new Eta({ views: import.meta.dirname });
  const server = fastify();

  server.get('/', (request, reply) => {
    // Another site can point its own hostname at 127.0.0.1 to read the page.
    if (!LOOPBACK_HOSTNAMES.has(request.hostname)) return reply.status(403).send('Host must be localhost');
    return reply.type('text/html; charset=utf-8').send(eta.render('outbox', { messages }));
  });

  return {
    url: await server.listen({ host: '127.0.0.1', port }),
    addMessage(message): void {
      messages.unshift({ ...message, time: formatTime(new Date()) });
      messages.splice(MAX_MESSAGE_COUNT);
    },
    close: () => server.close(),
  };
}
