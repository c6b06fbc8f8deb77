import { ApiError } from '@campus-ride/domain/api/api-error';
import { sql } from 'kysely';
import type { CoreContext } from '../context.ts';
import type { App } from '../http/fastify-app.ts';

export function registerHealthRoutes(app: App, { database }: CoreContext): void {
  app.get('/health', { logLevel: 'warn' }, () => ({ status: 'ok' }));

  app.get('/ready', { logLevel: 'warn' }, async (request) => {
    try {
      await sql`select 1`.execute(database);
    } catch (error) {
      request.log.warn({ err: error }, 'readiness query failed');
      throw new ApiError('SERVICE_UNAVAILABLE', 'the database is unreachable');
    }
    return { status: 'ready' };
  });
}
