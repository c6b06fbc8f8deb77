import { stopDetailsSchema } from '@campus-ride/domain/campus-config/schemas';
import {
  editCampusConfigEndpoint,
  getCampusConfigEndpoint,
  removeStopEndpoint,
  saveStopEndpoint,
} from '@campus-ride/domain/console/campus-settings';
import type { AppContext } from '../context.ts';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { editCampusConfig } from '../features/campus-management/edit-campus-config.ts';
import { removeStop, saveStop } from '../features/campus-management/edit-stops.ts';
import { getCampusConfig } from '../features/campus-management/get-campus-config.ts';
import type { App } from '../http/fastify-app.ts';
import { buildAffectedBookings } from './affected-bookings.ts';
import { runChangeOnce } from './run-change-once.ts';
import { runChange } from './run-change.ts';

export function registerCampusSettingsRoutes(app: App, context: AppContext): void {
  app.route({
    ...getCampusConfigEndpoint,
    handler: ({ params }) => getCampusConfig(context.database, params.campusId),
  });

  app.route({
    ...editCampusConfigEndpoint,
    handler: async ({ staff: actor, params, body: { reason, ...edit } }) =>
      buildAffectedBookings(
        await runInTransaction(context, (transaction) =>
          editCampusConfig(transaction, { ...edit, ...params }, { actor, reason }),
        ),
      ),
  });

  app.route({
    ...saveStopEndpoint,
    handler: (request) => {
      const stop = { ...stopDetailsSchema.parse(request.body), ...request.params };
      return runChangeOnce(context, request, (transaction, operatorRequest) =>
        saveStop(transaction, stop, operatorRequest),
      );
    },
  });

  app.route({
    ...removeStopEndpoint,
    handler: ({ staff: actor, params, body: { reason } }) =>
      runChange(context, (transaction) => removeStop(transaction, params, { actor, reason })),
  });
}
