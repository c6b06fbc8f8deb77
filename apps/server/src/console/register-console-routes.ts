import type { AppContext } from '../context.ts';
import type { App } from '../http/fastify-app.ts';
import { registerBookingRecordRoutes } from './booking-routes.ts';
import { registerCampusCalendarRoutes } from './campus-calendar-routes.ts';
import { registerCampusMapRoutes } from './campus-map-routes.ts';
import { registerCampusSettingsRoutes } from './campus-settings-routes.ts';
import { registerDriverManagementRoutes } from './driver-routes.ts';
import { registerIncidentQueueRoutes } from './incident-routes.ts';
import { registerLiveRoutes } from './live-routes.ts';
import { registerMoneyRoutes } from './money-routes.ts';
import { registerReportRoutes } from './report-routes.ts';
import { registerRiderRoutes } from './rider-routes.ts';
import { registerSessionRoutes } from './session-routes.ts';
import { registerStaffBookingRoutes } from './staff-booking-routes.ts';
import { registerStaffRoutes } from './staff-routes.ts';

export function registerConsoleRoutes(app: App, context: AppContext): void {
  registerCampusMapRoutes(app, context);
  registerBookingRecordRoutes(app, context);
  registerCampusCalendarRoutes(app, context);
  registerCampusSettingsRoutes(app, context);
  registerDriverManagementRoutes(app, context);
  registerIncidentQueueRoutes(app, context);
  registerLiveRoutes(app, context);
  registerMoneyRoutes(app, context);
  registerReportRoutes(app, context);
  registerRiderRoutes(app, context);
  registerSessionRoutes(app, context);
  registerStaffBookingRoutes(app, context);
  registerStaffRoutes(app, context);
}
