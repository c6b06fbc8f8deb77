import { calculateDistanceMeters, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { RoadPosition, Route, Router } from '@campus-ride/server/features/routing/router';
import type { TestApp } from './create-test-app.ts';

const METERS_PER_SECOND = 5;
// The server rounds a driver's position to about a metre.
const SAME_POINT_METERS = 2;

function isSamePoint(first: Coordinates, second: Coordinates) {
  return calculateDistanceMeters(first, second) < SAME_POINT_METERS;
}

/** Reports the durations that a test sets, in both directions, and `defaultSeconds` between any other two points. */
export class FakeRouter implements Router {
  readonly #defaultSeconds: number;
  readonly #legs: { from: Coordinates; to: Coordinates; seconds: number }[] = [];

  constructor(defaultSeconds: number) {
    this.#defaultSeconds = defaultSeconds;
  }

  setDurationSeconds(from: Coordinates, to: Coordinates, seconds: number) {
    this.#legs.unshift({ from, to, seconds }, { from: to, to: from, seconds });
  }

  getDurationSeconds(from: Coordinates, to: Coordinates) {
    if (isSamePoint(from, to)) return 0;
    const leg = this.#legs.find((candidate) => isSamePoint(candidate.from, from) && isSamePoint(candidate.to, to));
    return leg?.seconds ?? this.#defaultSeconds;
  }

  snapToRoad({ lat, lng }: Coordinates): RoadPosition {
    return { lat, lng, snapDistanceMeters: 0, arcPositions: [] };
  }

  isCutOff() {
    return false;
  }

  route(from: Coordinates, to: Coordinates): Route | null {
    const durationSeconds = this.getDurationSeconds(from, to);
    if (durationSeconds === Infinity) return null;
    return { durationSeconds, distanceMeters: durationSeconds * METERS_PER_SECOND, geometry: [from, to] };
  }
}

export function installRouter(app: TestApp, router: Router) {
  app.context.routerProvider = { getRouter: () => Promise.resolve(router) };
}

/** Returns a function that makes the router available again. */
export function disableRouter(app: TestApp) {
  const { routerProvider } = app.context;
  app.context.logger.level = 'silent';
  app.context.routerProvider = { getRouter: () => Promise.reject(new Error('router is unavailable')) };
  return () => {
    app.context.routerProvider = routerProvider;
  };
}
