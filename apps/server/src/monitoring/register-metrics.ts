import { ApiError } from '@campus-ride/domain/api/api-error';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { QueueResult } from 'pg-boss';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { AppContext } from '../context.ts';
import type { App } from '../http/fastify-app.ts';
import { isSameSecret } from '../http/is-same-secret.ts';
import { getBearerToken } from '../http/register-access-control.ts';

// The default collectors cannot be stopped, so a process starts them once, however many servers it builds.
const processRegistry = new Registry();
collectDefaultMetrics({ register: processRegistry });

/** Returns no queues during a database outage, so that the process's other metrics are still served. */
async function listQueues({ jobQueue, logger }: AppContext): Promise<QueueResult[]> {
  try {
    return await jobQueue.getQueues();
  } catch (error) {
    logger.warn({ err: error }, 'job counts could not be read');
    return [];
  }
}

function addGauges(registry: Registry, app: App, context: AppContext): void {
  new Gauge({
    name: 'open_sockets',
    help: 'WebSocket connections to this process.',
    registers: [registry],
    collect(): void {
      this.set(app.websocketServer.clients.size);
    },
  });
  new Gauge({
    name: 'jobs',
    help: 'Jobs that are ready to run or have failed their last attempt, across all processes.',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect(): Promise<void> {
      this.reset();
      for (const queue of await listQueues(context)) {
        this.set({ queue: queue.name, state: 'ready' }, queue.readyCount);
        this.set({ queue: queue.name, state: 'failed' }, queue.failedCount);
      }
    },
  });
}

export function registerMetrics(app: App, context: AppContext): void {
  const registry = Registry.merge([processRegistry]);
  addGauges(registry, app, context);

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from receiving a request to sending its response.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  app.get('/metrics', { logLevel: 'warn' }, async (request, reply) => {
    if (!isSameSecret(getBearerToken(request), context.config.metricsToken)) {
      throw new ApiError('UNAUTHENTICATED', 'the bearer token differs from METRICS_TOKEN');
    }
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
