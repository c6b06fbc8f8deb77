import type { AppContext } from '../context.ts';
import type { App } from '../http/fastify-app.ts';
import { registerCampusMapRoutes } from './campus-map-routes.ts';
import { registerSessionRoutes } from './session-routes.ts';
import { registerStaffRoutes } from './staff-routes.ts';

export function registerConsoleRoutes(app: App, context: AppContext): void {
  registerCampusMapRoutes(app, context);
  registerSessionRoutes(app, context);
  registerStaffRoutes(app, context);
}
