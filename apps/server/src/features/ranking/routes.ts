import { estimatePickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { estimatePickup } from './estimate-pickup.ts';

export function registerRankingRoutes(app: App, context: AppContext): void {
  app.route({ ...estimatePickupEndpoint, handler: ({ body }) => estimatePickup(context, body) });
}
