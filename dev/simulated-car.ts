import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import type { GpsFix } from '@campus-ride/domain/drivers/schemas';
import { calculateBearingDegrees, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceAlongPath } from './advance-along-path.ts';

/** About four times a real car's speed, so that a 2 km ride and its pickup take under two minutes. */
const DEMO_METERS_PER_SECOND = 30;
const ACCURACY_METERS = 5;

/** Drives the route that the server assigns. It uses no Node API, because the driver app's dev entry point runs it too. */
export class SimulatedCar {
  readonly #metersPerSecond: number;
  #position: Coordinates;
  #headingDegrees: number | null = null;
  #destination: Coordinates | undefined;
  #path: Coordinates[] = [];

  constructor(position: Coordinates, metersPerSecond = DEMO_METERS_PER_SECOND) {
    this.#position = position;
    this.#metersPerSecond = metersPerSecond;
  }

  /** Also true when the car has no destination. */
  get hasArrived(): boolean {
    return this.#path.length <= 1;
  }

  /** Sets the destination to the next waypoint, or to the suggested stop when there is none. */
  followRoute(state: Pick<DriverState, 'waypoints' | 'waitingSuggestion'>): void {
    const target = state.waypoints[0] ?? state.waitingSuggestion;
    const destination = target?.leg ? target.location : undefined;
    if (destination?.lat === this.#destination?.lat && destination?.lng === this.#destination?.lng) return;

    this.#destination = destination;
    this.#path = target?.leg ? decodePolyline(target.leg.polyline) : [];
  }

  /** Gives a car that has not moved yet the overall direction of the road that it stands on. */
  alignWithPath(path: readonly Coordinates[]): void {
    const start = path.at(0);
    const end = path.at(-1);
    if (start && end) this.#headingDegrees = calculateBearingDegrees(start, end);
  }

  drive(elapsedMs: number): void {
    this.#path = advanceAlongPath(this.#path, (this.#metersPerSecond * elapsedMs) / SECOND_MS);
    const [position = this.#position, nextPoint] = this.#path;
    this.#position = position;
    if (nextPoint) this.#headingDegrees = calculateBearingDegrees(position, nextPoint);
  }

  getFix(now: Date): GpsFix {
    const { lat, lng } = this.#position;
    return {
      lat,
      lng,
      headingDegrees: this.#headingDegrees,
      accuracyMeters: ACCURACY_METERS,
      recordedAt: now.toISOString(),
    };
  }
}
