import {
  acceptOfferEndpoint,
  arriveAtPickupEndpoint,
  cancelAssignmentEndpoint,
  declineOfferEndpoint,
  estimatePickupEndpoint,
  getDriverStateEndpoint,
  pickUpRiderEndpoint,
  setDutyEndpoint,
} from '@campus-ride/domain/dispatch/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { arriveAtPickup } from '../rides/arrive-at-pickup.ts';
import { pickUpRider } from '../rides/pick-up-rider.ts';
import { acceptOffer } from './accept-offer.ts';
import { cancelAssignment } from './cancel-assignment.ts';
import { declineOffer } from './decline-offer.ts';
import { setDuty } from './driver-duty.ts';
import { estimatePickup } from './estimate-pickup.ts';
import { getDriverState } from './get-driver-state.ts';

const DRIVER_ACTIONS = [
  { endpoint: acceptOfferEndpoint, applyAction: acceptOffer },
  { endpoint: declineOfferEndpoint, applyAction: declineOffer },
  { endpoint: arriveAtPickupEndpoint, applyAction: arriveAtPickup },
  { endpoint: cancelAssignmentEndpoint, applyAction: cancelAssignment },
];

export function registerDispatchRoutes(app: App, context: AppContext): void {
  app.route({ ...estimatePickupEndpoint, handler: ({ body }) => estimatePickup(context, body) });
  app.route({ ...getDriverStateEndpoint, handler: ({ user }) => getDriverState(context, user.id) });
  app.route({
    ...setDutyEndpoint,
    handler: async ({ user, body }) => {
      await setDuty(context, user.id, body);
      return getDriverState(context, user.id);
    },
  });
  app.route({
    ...pickUpRiderEndpoint,
    handler: async ({ user, params, body }) => {
      await pickUpRider(context, { driverId: user.id, bookingId: params.id, pickupCode: body.pickupCode });
      return getDriverState(context, user.id);
    },
  });

  for (const { endpoint, applyAction } of DRIVER_ACTIONS) {
    app.route({
      ...endpoint,
      handler: async ({ user, params }) => {
        await applyAction(context, user.id, params.id);
        return getDriverState(context, user.id);
      },
    });
  }
}
