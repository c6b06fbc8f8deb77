import type { RideRequest, Vehicle } from '@campus-ride/server/features/ranking/assignment';
import type { PlannedWaypoint } from '@campus-ride/server/features/rides/ride-plan';
import type { RoadPosition, Router } from '@campus-ride/server/features/routing/router';

/** A position on one straight road, `seconds` of driving from its start. */
export function createLinePosition(seconds: number): RoadPosition {
  return { lat: 0, lng: seconds, snapDistanceMeters: 0, arcPositions: [] };
}

export const lineRouter: Router = {
  snapToRoad: (point) => createLinePosition(point.lng),
  getDurationSeconds: (from, to) => Math.abs(to.lng - from.lng),
  route: () => null,
  isCutOff: () => false,
};

interface LineTripOptions extends Partial<Omit<PlannedWaypoint, 'kind' | 'position'>> {
  from: number;
  to: number;
}

export function createLineRequest({ from, to, ...overrides }: LineTripOptions): RideRequest {
  const defaults = {
    bookingId: `${from}-${to}`,
    seatCount: 1,
    isShared: true,
    earliestSeconds: 0,
    lateThresholdSeconds: Infinity,
    latestSeconds: Infinity,
    addedDelaySeconds: 0,
    hasArrived: false,
  };
  const pickup: PlannedWaypoint = { ...defaults, ...overrides, kind: 'pickup', position: createLinePosition(from) };
  return {
    pickup,
    dropOff: {
      ...pickup,
      kind: 'dropOff',
      position: createLinePosition(to),
      earliestSeconds: 0,
      lateThresholdSeconds: Infinity,
      latestSeconds: Infinity,
      hasArrived: false,
    },
  };
}

export function createLineVehicle(driverId: string, seconds: number, waypoints: PlannedWaypoint[] = []): Vehicle {
  return { driverId, position: createLinePosition(seconds), seatCapacity: 4, waypoints };
}
