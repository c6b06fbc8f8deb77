import { createDataExportLinkEndpoint } from '@campus-ride/domain/privacy/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { createPageErrorHandler } from '../../http/handle-error.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { createExportToken, getExportUserId } from './export-token.ts';
import { exportUserData } from './export-user-data.ts';

const DOWNLOAD_PATH = '/my-data';
const EXPORT_NOTE = 'Amounts are in pesewas: 100 pesewas make GH₵1. Times are in Ghana time (UTC).';

const LINK_RATE_LIMIT: RateLimit = { name: 'data-export-links', maxCount: 5, windowMs: HOUR_MS };
// A browser can request one link twice, when it hands the download to the system.
const DOWNLOAD_RATE_LIMIT: RateLimit = { name: 'data-export-downloads', maxCount: 15, windowMs: HOUR_MS };

export function registerDataExportRoutes(app: App, context: AppContext): void {
  const { database, clock } = context;

  app.route({
    ...createDataExportLinkEndpoint,
    handler: async ({ user }) => {
      await enforceRateLimit(database, LINK_RATE_LIMIT, user.id, clock.now());
      return { path: `${DOWNLOAD_PATH}?token=${createExportToken(context, user.sessionId)}` };
    },
  });
  app.route({
    method: 'GET',
    url: DOWNLOAD_PATH,
    config: { access: 'public' },
    schema: { querystring: z.object({ token: z.string() }) },
    errorHandler: createPageErrorHandler('notice', {
      title: 'Your download didn’t start',
      text: 'A link works for a few minutes. Go back to Account and tap “Download my data” again.',
    }),
    handler: async ({ query }, reply) => {
      const userId = await getExportUserId(context, query.token);
      await enforceRateLimit(database, DOWNLOAD_RATE_LIMIT, userId, clock.now());
      const document = { exportedAt: clock.now(), note: EXPORT_NOTE, data: await exportUserData(database, userId) };
      return reply
        .type('application/json; charset=utf-8')
        .header('content-disposition', 'attachment; filename="campus-ride-data.json"')
        .send(JSON.stringify(document, null, 2));
    },
  });
}
