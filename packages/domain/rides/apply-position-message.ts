import type { RidePositionMessage, RideView } from './schemas.ts';

/** Returns `ride` unchanged when `message` is older than its position. */
export function applyPositionMessage(ride: RideView, message: RidePositionMessage): RideView {
  if (message.car.position.reportedAt < ride.position.reportedAt) return ride;

  return { ...ride, ...message.car, routePolyline: message.routePolyline ?? ride.routePolyline };
}
