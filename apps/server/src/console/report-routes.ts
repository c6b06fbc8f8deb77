import { exportReportEndpoint, getReportEndpoint } from '@campus-ride/domain/console/reports';
import type { AppContext } from '../context.ts';
import { buildReport } from '../features/reports/build-report.ts';
import { formatReportCsv } from '../features/reports/format-report-csv.ts';
import type { App } from '../http/fastify-app.ts';

export function registerReportRoutes(app: App, { database }: AppContext): void {
  app.route({ ...getReportEndpoint, handler: ({ params, query }) => buildReport(database, params.campusId, query) });

  app.route({
    ...exportReportEndpoint,
    handler: async ({ params, query }) => ({
      csv: formatReportCsv(await buildReport(database, params.campusId, query), query.by),
    }),
  });
}
