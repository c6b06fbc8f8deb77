import { buildApp } from './app.ts';
import type { AppContext } from './context.ts';
import { closeApp } from './http/close-app.ts';
import type { App } from './http/fastify-app.ts';
import { startWorkers, stopWorkers } from './jobs/start-workers.ts';
import { WORKERS } from './workers.ts';

export interface RunningServer {
  url: string;
  fastify: App;
  /** Finishes the requests and jobs in progress. The context stays open. */
  close: () => Promise<void>;
}

export async function startServer(
  context: AppContext,
  address: { host: string; port: number },
): Promise<RunningServer> {
  await startWorkers(context, WORKERS);
  const fastify = await buildApp(context);
  const url = await fastify.listen(address);

  async function closeServer(): Promise<void> {
    await closeApp(fastify);
    await stopWorkers(context.jobQueue, WORKERS);
  }
  return { url, fastify, close: closeServer };
}
