import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { Adapters } from '@campus-ride/server/context';
import type { TestServer } from './start-test-server.ts';

export type ReusableServer = ReturnType<typeof createReusableServer>;

/** Lets consecutive tests share `server`, since registering its routes takes longer than most tests do. */
export function createReusableServer(server: TestServer) {
  const { context, fastify } = server;
  const initialContext = { ...context };
  const initialConfig = structuredClone(context.config);
  const initialLogLevel = context.logger.level;

  const pendingResponses = new Set<ServerResponse>();
  fastify.server.on('request', (_request, response) => {
    pendingResponses.add(response);
    response.once('close', () => pendingResponses.delete(response));
  });

  /** Undoes the previous test's changes to the context. */
  function resetContext(adapters: Adapters) {
    Object.assign(context, initialContext, adapters);
    Object.assign(context.config, structuredClone(initialConfig));
    context.logger.level = initialLogLevel;
  }

  /** Waits for the requests in progress, and closes every WebSocket. */
  async function disconnectClients() {
    const sockets = [...fastify.websocketServer.clients];
    const closeEvents = [...sockets, ...pendingResponses].map((emitter) => once(emitter, 'close'));
    for (const socket of sockets) socket.terminate();
    await Promise.all(closeEvents);
  }
  return { server, resetContext, disconnectClients };
}
