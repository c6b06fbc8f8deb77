import {
  deleteRoutineEndpoint,
  listRoutinesEndpoint,
  restoreRoutineRideEndpoint,
  saveRoutineEndpoint,
  setRoutineStatusEndpoint,
  skipRoutineRideEndpoint,
} from '@campus-ride/domain/routines/endpoints';
import type { Routine } from '@campus-ride/domain/routines/schemas';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { deleteRoutine } from './delete-routine.ts';
import type { RoutineKey } from './queries.ts';
import { setRoutineStatus } from './routine-status.ts';
import { getRoutineView, listRoutineViews } from './routine-view.ts';
import { saveRoutine } from './save-routine.ts';
import { restoreRoutineRide, skipRoutineRide } from './skip-routine-ride.ts';

// Each change can cancel a booking and create another, which the limit on new bookings does not count.
const CHANGE_RATE_LIMIT: RateLimit = { name: 'routine-changes', maxCount: 300, windowMs: DAY_MS };

export function registerRoutineRoutes(app: App, context: AppContext): void {
  async function changeRoutine(
    request: { user: { id: string }; params: { id: string } },
    operation: (transaction: TransactionContext, routineKey: RoutineKey) => Promise<void>,
  ): Promise<Routine> {
    const routineKey = { routineId: request.params.id, riderId: request.user.id };
    await enforceRateLimit(context.database, CHANGE_RATE_LIMIT, request.user.id, context.clock.now());
    await runInTransaction(context, (transaction) => operation(transaction, routineKey));
    return getRoutineView(context, routineKey);
  }

  app.route({ ...listRoutinesEndpoint, handler: ({ user }) => listRoutineViews(context, user.id) });
  app.route({
    ...saveRoutineEndpoint,
    handler: (request) =>
      changeRoutine(request, (transaction, routineKey) => saveRoutine(transaction, routineKey, request.body)),
  });
  app.route({
    ...setRoutineStatusEndpoint,
    handler: (request) =>
      changeRoutine(request, (transaction, routineKey) => setRoutineStatus(transaction, routineKey, request.body)),
  });
  app.route({
    ...skipRoutineRideEndpoint,
    handler: (request) =>
      changeRoutine(request, (transaction, routineKey) =>
        skipRoutineRide(transaction, routineKey, new Date(request.body.rideAt)),
      ),
  });
  app.route({
    ...restoreRoutineRideEndpoint,
    handler: (request) =>
      changeRoutine(request, (transaction, routineKey) =>
        restoreRoutineRide(transaction, routineKey, new Date(request.body.rideAt)),
      ),
  });
  app.route({
    ...deleteRoutineEndpoint,
    handler: async ({ user, params }) => {
      await deleteRoutine(context, { routineId: params.id, riderId: user.id });
      return {};
    },
  });
}
