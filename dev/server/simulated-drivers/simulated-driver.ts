import { confirmCashReceivedEndpoint, dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import type { DriverState, DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import {
  acceptOfferEndpoint,
  arriveAtPickupEndpoint,
  getDriverStateEndpoint,
  pickUpRiderEndpoint,
  setDutyEndpoint,
} from '@campus-ride/domain/dispatch/endpoints';
import { reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import type { Clock } from '@campus-ride/server/context';
import type { SimulatedCar } from '../../simulated-car.ts';
import type { HttpClient } from '../http-client.ts';

export type GetPickupCode = (bookingId: string) => Promise<string>;

interface SimulatedDriverOptions {
  api: HttpClient;
  car: SimulatedCar;
  clock: Clock;
  getPickupCode: GetPickupCode;
  boardingDurationMs: number;
}

/** Accepts every offer and completes every trip, through the public driver API only. */
export class SimulatedDriver {
  readonly #options: SimulatedDriverOptions;
  #state: DriverState | undefined;

  constructor(options: SimulatedDriverOptions) {
    this.#options = options;
  }

  /** A driver who has waypoints stays on duty. One who is on duty through an earlier run's session takes over. */
  async setDuty(isAvailable: boolean): Promise<void> {
    const { api, car, clock } = this.#options;
    const state = this.#state ?? this.applyState(await api.request(getDriverStateEndpoint, {}));
    const isOnDuty = isAvailable || state.waypoints.length > 0 || state.cashCollections.length > 0;
    if (state.isOnDuty === isOnDuty && !state.isOnAnotherDevice) return;

    this.applyState(await api.request(setDutyEndpoint, { body: { isOnDuty, fix: car.getFix(clock.now()) } }));
  }

  /** Drives for `elapsedMs`, reports the position and performs the actions that are due. */
  async runStep(elapsedMs: number): Promise<void> {
    const { api, car, clock } = this.#options;
    if (!this.#state?.isOnDuty) return;

    car.drive(elapsedMs);
    const { stateVersion } = await api.request(reportPositionEndpoint, { body: { fixes: [car.getFix(clock.now())] } });
    if (stateVersion > this.#state.version) this.applyState(await api.request(getDriverStateEndpoint, {}));

    let nextState = await this.#performNextAction(this.#state);
    while (nextState) nextState = await this.#performNextAction(this.applyState(nextState));
  }

  /** Keeps and returns the newer of `state` and the current state. */
  applyState(state: DriverState): DriverState {
    if (this.#state && this.#state.version > state.version) return this.#state;
    this.#state = state;
    this.#options.car.followRoute(state);
    return state;
  }

  async #performNextAction({
    offer,
    cashCollections: [cashCollection],
    waypoints: [waypoint],
  }: DriverState): Promise<DriverState | null> {
    const { api, car } = this.#options;
    if (offer) return api.request(acceptOfferEndpoint, { params: { id: offer.id } });
    if (cashCollection) {
      return api.request(confirmCashReceivedEndpoint, {
        params: { id: cashCollection.bookingId },
        body: { cashChargeIds: cashCollection.cashChargeIds },
      });
    }
    return waypoint && car.hasArrived ? this.#serveWaypoint(waypoint) : null;
  }

  async #serveWaypoint({ bookingId, kind, arrivedAt, scheduledFor }: DriverWaypoint): Promise<DriverState | null> {
    const { api, car, clock, getPickupCode, boardingDurationMs } = this.#options;
    const params = { id: bookingId };
    const body = { position: car.getFix(clock.now()) };
    if (kind === 'dropOff') return api.request(dropOffRiderEndpoint, { params, body });
    if (!arrivedAt) return api.request(arriveAtPickupEndpoint, { params, body });

    const boardingTimeMs = Math.max(Date.parse(arrivedAt) + boardingDurationMs, Date.parse(scheduledFor ?? arrivedAt));
    if (clock.now().getTime() < boardingTimeMs) return null;
    return api.request(pickUpRiderEndpoint, { params, body: { pickupCode: await getPickupCode(bookingId) } });
  }
}
