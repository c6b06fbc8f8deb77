import formBody from '@fastify/formbody';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { selectSosPool } from '../../database/select-sos-pool.ts';
import type { App } from '../../http/fastify-app.ts';
import { createPageErrorHandler } from '../../http/handle-error.ts';
import { sendPage } from '../../pages/send-page.ts';
import { linkParamsSchema } from '../tracking/link-token.ts';
import { handleIncident } from './handle-incident.ts';
import { findRecipientByToken, STAFF_PAGE_PATH } from './incident-recipients.ts';
import { getStaffPage } from './staff-page.ts';

const ROUTE_OPTIONS = {
  url: `${STAFF_PAGE_PATH}/:token`,
  config: { access: 'public' },
  schema: { params: linkParamsSchema },
  errorHandler: createPageErrorHandler('incident-error'),
} as const;

/** Adds a form body parser to `scope`. */
export async function registerStaffPageRoutes(scope: App, context: AppContext): Promise<void> {
  await scope.register(formBody);

  // Messaging apps fetch a link to preview it, so a GET must not acknowledge.
  scope.route({
    ...ROUTE_OPTIONS,
    method: 'GET',
    handler: async ({ params }, reply) => {
      const recipient = await findRecipientByToken(context.sosDatabase, params.token);
      if (!recipient) return sendPage(reply.status(404), 'incident-expired', {});
      return sendPage(reply, 'incident', await getStaffPage(selectSosPool(context), recipient.incidentId));
    },
  });
  scope.route({
    ...ROUTE_OPTIONS,
    method: 'POST',
    handler: async ({ params }, reply) => {
      const recipient = await findRecipientByToken(context.sosDatabase, params.token);
      if (!recipient) return sendPage(reply.status(404), 'incident-expired', {});

      const action = { incidentId: recipient.incidentId, staffName: recipient.name };
      const actor = { id: null, name: `${recipient.name} (SMS link)` };
      await runInTransaction(selectSosPool(context), (transaction) =>
        handleIncident(transaction, { ...action, type: 'acknowledge' }, actor),
      );
      return reply.redirect(`${STAFF_PAGE_PATH}/${recipient.token}`, 303);
    },
  });
}
