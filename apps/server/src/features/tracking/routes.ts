import {
  createShareLinkEndpoint,
  getShareLinkEndpoint,
  revokeShareLinkEndpoint,
} from '@campus-ride/domain/tracking/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { registerTrackingPageRoutes } from './page-routes.ts';
import { registerGuestAnswerRoute } from './ride-check-route.ts';
import { createShareUrl, findShareUrl, revokeShareLink } from './tracking-links.ts';

export async function registerTrackingRoutes(app: App, context: AppContext): Promise<void> {
  registerTrackingPageRoutes(app, context);
  await app.register((scope: App) => registerGuestAnswerRoute(scope, context));

  app.route({
    ...getShareLinkEndpoint,
    handler: async ({ user, params }) => ({
      url: await findShareUrl(context, { bookingId: params.id, userId: user.id }),
    }),
  });
  app.route({
    ...createShareLinkEndpoint,
    handler: async ({ user, params }) => ({
      url: await createShareUrl(context, { bookingId: params.id, userId: user.id }),
    }),
  });
  app.route({
    ...revokeShareLinkEndpoint,
    handler: async ({ user, params }) => {
      await revokeShareLink(context.database, { bookingId: params.id, userId: user.id });
      return {};
    },
  });
}
