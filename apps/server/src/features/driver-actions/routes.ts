import {
  confirmCashReceivedEndpoint,
  dropOffRiderEndpoint,
  reportBreakdownEndpoint,
  reportNoShowEndpoint,
} from '@campus-ride/domain/bookings/driver-endpoints';
import { reportUnpaidCashEndpoint } from '@campus-ride/domain/debts/endpoints';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import {
  acceptOfferEndpoint,
  arriveAtPickupEndpoint,
  cancelAssignmentEndpoint,
  declineOfferEndpoint,
  pickUpRiderEndpoint,
  setDutyEndpoint,
} from '@campus-ride/domain/dispatch/endpoints';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { getDriverState } from '../driver-state/get-driver-state.ts';
import type { DriverSession } from '../drivers/duty-session.ts';
import { acceptOffer } from './accept-offer.ts';
import { arriveAtPickup } from './arrive-at-pickup.ts';
import { cancelAssignment } from './cancel-assignment.ts';
import { confirmCashReceived } from './confirm-cash-received.ts';
import { declineOffer } from './decline-offer.ts';
import { setDuty } from './driver-duty.ts';
import { dropOffRider } from './drop-off-rider.ts';
import { pickUpRider } from './pick-up-rider.ts';
import { reportBreakdown } from './report-breakdown.ts';
import { reportNoShow } from './report-no-show.ts';
import { reportUnpaidCash } from './report-unpaid-cash.ts';

/** An action can be a late replay from the driver's offline queue, so each does nothing once its effect is obsolete. */
export function registerDriverActionRoutes(app: App, context: AppContext): void {
  async function runAction(
    driver: DriverSession,
    action: (transaction: TransactionContext) => Promise<void>,
  ): Promise<DriverState> {
    await runInTransaction(context, action);
    return getDriverState(context, driver);
  }

  app.route({
    ...setDutyEndpoint,
    handler: ({ user, body }) => runAction(user, (transaction) => setDuty(transaction, user, body)),
  });

  app.route({
    ...acceptOfferEndpoint,
    handler: async ({ user, params }) => {
      await acceptOffer(context, user, params.id);
      return getDriverState(context, user);
    },
  });

  app.route({
    ...declineOfferEndpoint,
    handler: ({ user, params }) => runAction(user, (transaction) => declineOffer(transaction, user, params.id)),
  });

  app.route({
    ...cancelAssignmentEndpoint,
    handler: ({ user, params }) => runAction(user, (transaction) => cancelAssignment(transaction, user.id, params.id)),
  });

  app.route({
    ...arriveAtPickupEndpoint,
    handler: ({ user, params, body }) =>
      runAction(user, (transaction) => arriveAtPickup(transaction, user.id, params.id, body ?? {})),
  });

  app.route({
    ...pickUpRiderEndpoint,
    handler: async ({ user, params, body }) => {
      await pickUpRider(context, { driverId: user.id, bookingId: params.id, pickupCode: body.pickupCode });
      return getDriverState(context, user);
    },
  });

  app.route({
    ...dropOffRiderEndpoint,
    handler: ({ user, params, body }) =>
      runAction(user, (transaction) => dropOffRider(transaction, user.id, params.id, body ?? {})),
  });

  app.route({
    ...confirmCashReceivedEndpoint,
    handler: ({ user, params, body }) =>
      runAction(user, (transaction) => confirmCashReceived(transaction, user.id, params.id, body.cashChargeIds)),
  });

  app.route({
    ...reportUnpaidCashEndpoint,
    handler: async ({ user, params, body }) => {
      await runInTransaction(context, (transaction) =>
        reportUnpaidCash(transaction, user.id, params.id, body.cashChargeIds),
      );
      return {};
    },
  });

  app.route({
    ...reportNoShowEndpoint,
    handler: ({ user, params }) => runAction(user, (transaction) => reportNoShow(transaction, user.id, params.id)),
  });

  app.route({
    ...reportBreakdownEndpoint,
    handler: ({ user, params }) => runAction(user, (transaction) => reportBreakdown(transaction, user.id, params.id)),
  });
}
