import { setTimeout } from 'node:timers/promises';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import { confirmCashReceivedEndpoint, dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import {
  acceptOfferEndpoint,
  arriveAtPickupEndpoint,
  getDriverStateEndpoint,
  pickUpRiderEndpoint,
  setDutyEndpoint,
} from '@campus-ride/domain/dispatch/endpoints';
import { reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { createSession } from '@campus-ride/server/features/auth/sessions';
import { registerDriver } from '@campus-ride/server/features/driver-management/register-driver';
import { createTestPlate } from '@campus-ride/test-support/drivers';
import { createTestIdentity } from '@campus-ride/test-support/users';
import type { HttpClient } from '../../dev/server/http-client.ts';
import { catchExpectedError, type Simulation } from './simulation.ts';

const IDLE_INTERVAL_MS = 500;
const VEHICLE = { vehicleModel: 'Toyota Vitz', vehicleColor: 'White' };

// After the driver fetched the state, the rider can cancel, or a gap in positions can cause a rematch.
const STALE_PICKUP_CODES: ErrorCode[] = ['BOOKING_STATUS_CONFLICT', 'NOT_FOUND'];

function createFix({ lat, lng }: Coordinates) {
  return { lat, lng, headingDegrees: null, accuracyMeters: 5, recordedAt: new Date().toISOString() };
}

/** Resolves to the driver's new state, or to null if no action was performed. */
async function performNextAction(simulation: Simulation, api: HttpClient, state: DriverState) {
  const [collection] = state.cashCollections;
  const [waypoint] = state.waypoints;
  if (state.offer) {
    const acceptance = api.request(acceptOfferEndpoint, { params: { id: state.offer.id } });
    return catchExpectedError(acceptance, ['OFFER_UNAVAILABLE']);
  }
  if (collection) {
    return api.request(confirmCashReceivedEndpoint, {
      params: { id: collection.bookingId },
      body: { cashChargeIds: collection.cashChargeIds },
    });
  }
  if (!waypoint) return null;

  const params = { id: waypoint.bookingId };
  const body = { position: createFix(waypoint.location) };
  if (waypoint.kind === 'dropOff') return api.request(dropOffRiderEndpoint, { params, body });
  if (!waypoint.arrivedAt) {
    return catchExpectedError(api.request(arriveAtPickupEndpoint, { params, body }), STALE_PICKUP_CODES);
  }

  // The passenger has no code until the booking's response, or a guest's SMS, arrives.
  const pickupCode = simulation.pickupCodeByBookingId.get(waypoint.bookingId);
  if (!pickupCode) return null;
  return catchExpectedError(api.request(pickUpRiderEndpoint, { params, body: { pickupCode } }), STALE_PICKUP_CODES);
}

/** Serves every offer, with no driving time between waypoints, until the simulation is aborted. */
export async function runDriver(simulation: Simulation, startPosition: Coordinates): Promise<never> {
  const { context, campusId, network, signal } = simulation;
  const driverId = await registerDriver(context, {
    ...createTestIdentity(),
    ...VEHICLE,
    plate: createTestPlate(simulation),
    name: 'Kwame',
    campusId,
  });
  const api = network.createApiClient(await createSession(context, driverId));
  let position = startPosition;
  const startDuty = () => api.request(setDutyEndpoint, { body: { isOnDuty: true, fix: createFix(position) } });
  let state = await startDuty();

  for (;;) {
    // Offers that expire during faults can end the driver's duty.
    if (!state.isOnDuty) state = await startDuty();
    position = state.waypoints[0]?.location ?? position;
    const nextState = await performNextAction(simulation, api, state);
    if (!nextState) await setTimeout(IDLE_INTERVAL_MS, null, { signal });
    state = nextState ?? state;

    const { stateVersion } = await api.request(reportPositionEndpoint, { body: { fixes: [createFix(position)] } });
    if (stateVersion > state.version) state = await api.request(getDriverStateEndpoint, {});
  }
}
