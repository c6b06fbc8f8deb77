import {
  getOwnReportEndpoint,
  listOwnReportsEndpoint,
  reportProblemEndpoint,
  reportRiderEndpoint,
} from '@campus-ride/domain/incidents/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { getOwnReport, listOwnReports } from './own-reports.ts';
import { registerStaffPageRoutes } from './page-routes.ts';
import { reportProblem } from './report-problem.ts';

export async function registerIncidentRoutes(app: App, context: AppContext): Promise<void> {
  app.route({
    ...reportProblemEndpoint,
    handler: async ({ user, params, body }) => {
      await reportProblem(context, { ...body, bookingId: params.id, userId: user.id, reporterRole: 'rider' });
      return {};
    },
  });
  app.route({
    ...reportRiderEndpoint,
    handler: async ({ user, params, body }) => {
      await reportProblem(context, { ...body, bookingId: params.id, userId: user.id, reporterRole: 'driver' });
      return {};
    },
  });
  app.route({
    ...listOwnReportsEndpoint,
    handler: ({ user, query }) => listOwnReports(context.database, user.id, query),
  });
  app.route({
    ...getOwnReportEndpoint,
    handler: ({ user, params }) => getOwnReport(context.database, user.id, params.id),
  });
  await app.register((scope: App) => registerStaffPageRoutes(scope, context));
}
