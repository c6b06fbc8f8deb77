import type { ArcPosition } from './road-graph.ts';
import type { ShortestPathTree } from './shortest-path-tree.ts';

/** A car this far past its destination is at it, within GPS error, and need not go round a one-way system. */
const MAX_OVERSHOOT_METERS = 10;

/** Returns the destination that a car reaches from `origin` without leaving its arc, if there is one. */
export function findDestinationAhead(tree: ShortestPathTree, origin: ArcPosition): ArcPosition | undefined {
  return tree.destinations.find(
    ({ arc, offsetMeters }) => arc === origin.arc && offsetMeters >= origin.offsetMeters - MAX_OVERSHOOT_METERS,
  );
}

export function calculatePathMeters(tree: ShortestPathTree, origin: ArcPosition): number {
  const destination = findDestinationAhead(tree, origin);
  if (destination) return Math.abs(destination.offsetMeters - origin.offsetMeters);
  return origin.arc.lengthMeters - origin.offsetMeters + tree.getDistanceMeters(origin.arc.index);
}

export function calculatePathSeconds(tree: ShortestPathTree, origin: ArcPosition): number {
  const { arc, offsetMeters } = origin;
  const destination = findDestinationAhead(tree, origin);
  if (destination) return Math.abs(destination.offsetMeters - offsetMeters) * arc.secondsPerMeter;
  return (arc.lengthMeters - offsetMeters) * arc.secondsPerMeter + tree.getDurationSeconds(arc.index);
}

/** Chooses the direction in which to start. Returns null if no direction reaches the destination. */
export function findNearestOrigin(tree: ShortestPathTree, origins: ArcPosition[]): ArcPosition | null {
  let nearestOrigin: ArcPosition | null = null;
  let minDistanceMeters = Infinity;
  for (const origin of origins) {
    const distanceMeters = calculatePathMeters(tree, origin);
    if (distanceMeters < minDistanceMeters) {
      nearestOrigin = origin;
      minDistanceMeters = distanceMeters;
    }
  }
  return nearestOrigin;
}
