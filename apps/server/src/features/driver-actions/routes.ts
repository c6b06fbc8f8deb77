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
import { runInTransaction } from '../../database/run-in-transaction.ts';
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
  async function getStateAfter(driver: DriverSession, action: Promise<unknown>): Promise<DriverState> {
    await action;
    return getDriverState(context, driver);
  }

  app.route({
    ...setDutyEndpoint,
    handler: ({ user, body }) => getStateAfter(user, setDuty(context, user, body)),
  });
  app.route({
    ...acceptOfferEndpoint,
    handler: ({ user, params }) => getStateAfter(user, acceptOffer(context, user, params.id)),
  });
  app.route({
    ...declineOfferEndpoint,
    handler: ({ user, params }) => getStateAfter(user, declineOffer(context, user, params.id)),
  });
  app.route({
    ...cancelAssignmentEndpoint,
    handler: ({ user, params }) => getStateAfter(user, cancelAssignment(context, user.id, params.id)),
  });
  app.route({
    ...arriveAtPickupEndpoint,
    handler: ({ user, params, body }) => getStateAfter(user, arriveAtPickup(context, user.id, params.id, body ?? {})),
  });
  app.route({
    ...pickUpRiderEndpoint,
    handler: ({ user, params, body }) =>
      getStateAfter(
        user,
        pickUpRider(context, { driverId: user.id, bookingId: params.id, pickupCode: body.pickupCode }),
      ),
  });
  app.route({
    ...dropOffRiderEndpoint,
    handler: ({ user, params, body }) =>
      getStateAfter(
        user,
        runInTransaction(context, (transaction) => dropOffRider(transaction, user.id, params.id, body ?? {})),
      ),
  });
  app.route({
    ...confirmCashReceivedEndpoint,
    handler: ({ user, params, body }) =>
      getStateAfter(
        user,
        runInTransaction(context, (transaction) =>
          confirmCashReceived(transaction, user.id, params.id, body.cashChargeIds),
        ),
      ),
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
    handler: ({ user, params }) =>
      getStateAfter(
        user,
        runInTransaction(context, (transaction) => reportNoShow(transaction, user.id, params.id)),
      ),
  });
  app.route({
    ...reportBreakdownEndpoint,
    handler: ({ user, params }) =>
      getStateAfter(
        user,
        runInTransaction(context, (transaction) => reportBreakdown(transaction, user.id, params.id)),
      ),
  });
}
