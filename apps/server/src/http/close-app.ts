import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { App } from './fastify-app.ts';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;

function destroyConnections(app: App): void {
  app.server.closeAllConnections();
  for (const socket of app.websocketServer.clients) socket.terminate();
}

/** Fastify alone would wait for the keep-alive timeout of each connection whose request was in progress. */
export async function closeApp(app: App): Promise<void> {
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimeout = setTimeout(() => destroyConnections(app), DRAIN_TIMEOUT_MS);
  await app.close();
  clearInterval(idleCheck);
  clearTimeout(drainTimeout);
}
