import {
  deleteRoutineEndpoint,
  listRoutinesEndpoint,
  saveRoutineEndpoint,
  setRoutineStatusEndpoint,
  skipRoutineRideEndpoint,
} from '@campus-ride/domain/routines/endpoints';
import type { Routine } from '@campus-ride/domain/routines/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { deleteRoutine } from './delete-routine.ts';
import { lockRoutine, type RoutineKey } from './queries.ts';
import { setRoutineStatus } from './routine-status.ts';
import { getRoutineView, listRoutineViews } from './routine-view.ts';
import { saveRoutine } from './save-routine.ts';
import { skipRoutineRide } from './skip-routine-ride.ts';

export function registerRoutineRoutes(app: App, context: AppContext): void {
  async function changeRoutine(
    request: { user: { id: string }; params: { id: string } },
    operation: (transaction: TransactionContext, routineKey: RoutineKey) => Promise<void>,
  ): Promise<Routine> {
    const routineKey = { routineId: request.params.id, riderId: request.user.id };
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
      changeRoutine(request, async (transaction, routineKey) => {
        await setRoutineStatus(transaction, await lockRoutine(transaction, routineKey), request.body.status);
      }),
  });
  app.route({
    ...skipRoutineRideEndpoint,
    handler: (request) =>
      changeRoutine(request, async (transaction, routineKey) => {
        await skipRoutineRide(transaction, await lockRoutine(transaction, routineKey), new Date(request.body.rideAt));
      }),
  });
  app.route({
    ...deleteRoutineEndpoint,
    handler: async ({ user, params }) => {
      await deleteRoutine(context, { routineId: params.id, riderId: user.id });
      return {};
    },
  });
}
