import {
  confirmCashReceivedEndpoint,
  dropOffRiderEndpoint,
  reportBreakdownEndpoint,
  reportNoShowEndpoint,
} from '@campus-ride/domain/bookings/driver-endpoints';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { getDriverState } from '../dispatch/get-driver-state.ts';
import { confirmCashReceived, dropOffRider, reportBreakdown, reportNoShow } from './driver-actions.ts';

export function registerDriverActionRoutes(app: App, context: AppContext): void {
  async function runDriverAction(
    { user, params }: { user: { id: string }; params: { id: string } },
    action: (transaction: TransactionContext, driverId: string, bookingId: string) => Promise<void>,
  ): Promise<DriverState> {
    await runInTransaction(context, (transaction) => action(transaction, user.id, params.id));
    return getDriverState(context, user.id);
  }

  app.route({
    ...dropOffRiderEndpoint,
    handler: (request) =>
      runDriverAction(request, (transaction, driverId, bookingId) =>
        dropOffRider(transaction, driverId, bookingId, request.body?.cashChargeIds),
      ),
  });
  app.route({
    ...confirmCashReceivedEndpoint,
    handler: (request) =>
      runDriverAction(request, (transaction, driverId, bookingId) =>
        confirmCashReceived(transaction, driverId, bookingId, request.body.cashChargeIds),
      ),
  });
  app.route({ ...reportNoShowEndpoint, handler: (request) => runDriverAction(request, reportNoShow) });
  app.route({ ...reportBreakdownEndpoint, handler: (request) => runDriverAction(request, reportBreakdown) });
}
