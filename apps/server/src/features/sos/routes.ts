import {
  getOpenSosEventEndpoint,
  getSosEventEndpoint,
  listSosEventsEndpoint,
  reportSosEndpoint,
} from '@campus-ride/domain/sos/endpoints';
import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import type { AppContext } from '../../context.ts';
import { selectSosPool } from '../../database/select-sos-pool.ts';
import type { App } from '../../http/fastify-app.ts';
import { createPageErrorHandler } from '../../http/handle-error.ts';
import { sendPage } from '../../pages/send-page.ts';
import { linkParamsSchema } from '../tracking/link-token.ts';
import { reportSos } from './report-sos.ts';
import { findOpenSosEvent, getSosEvent, listSosEvents } from './sos-event-views.ts';
import { findSosPage } from './sos-page.ts';

export function registerSosRoutes(app: App, context: AppContext): void {
  app.route({
    ...reportSosEndpoint,
    // A route-level limit has its own counter, so other requests cannot exhaust an SOS's quota.
    config: { rateLimit: {}, usesSosPool: true },
    handler: ({ user, params, body }) => reportSos(selectSosPool(context), user.id, params.id, body),
  });
  app.route({
    ...getSosEventEndpoint,
    config: { usesSosPool: true },
    handler: ({ user, params }) => getSosEvent(selectSosPool(context), user.id, params.id),
  });
  app.route({
    ...getOpenSosEventEndpoint,
    handler: async ({ user }) => ({ event: await findOpenSosEvent(context, user.id) }),
  });
  app.route({ ...listSosEventsEndpoint, handler: ({ user, query }) => listSosEvents(context, user.id, query) });
  app.route({
    method: 'GET',
    url: '/t/sos/:token',
    config: { access: 'public' },
    schema: { params: linkParamsSchema },
    errorHandler: createPageErrorHandler('tracking-sos-error', { emergencyNumber: EMERGENCY_NUMBER }),
    handler: async ({ params }, reply) => {
      const page = await findSosPage(selectSosPool(context), params.token);
      return page ? sendPage(reply, 'tracking-sos', page) : sendPage(reply.status(404), 'tracking-expired', {});
    },
  });
}
