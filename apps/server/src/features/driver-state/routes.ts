import { getDriverStateEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getDriverState } from './get-driver-state.ts';

export function registerDriverStateRoutes(app: App, context: AppContext): void {
  app.route({ ...getDriverStateEndpoint, handler: ({ user }) => getDriverState(context, user) });
}
