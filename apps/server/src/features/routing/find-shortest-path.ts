import type { Arc, ArcPosition } from './road-graph.ts';
import type { ShortestPathTree } from './shortest-path-tree.ts';

export interface Path {
  origin: ArcPosition;
  destination: ArcPosition;
  /** Null if the path stays on one arc. */
  tree: ShortestPathTree | null;
  distanceMeters: number;
  durationSeconds: number;
}

function measurePath(origin: ArcPosition, destination: ArcPosition, tree: ShortestPathTree): Path {
  if (origin.arc === destination.arc && origin.offsetMeters <= destination.offsetMeters) {
    const distanceMeters = destination.offsetMeters - origin.offsetMeters;
    return {
      origin,
      destination,
      tree: null,
      distanceMeters,
      durationSeconds: distanceMeters * origin.arc.secondsPerMeter,
    };
  }

  const originArcMeters = origin.arc.lengthMeters - origin.offsetMeters;
  const distanceMeters =
    originArcMeters + (tree.distancesMeters[origin.arc.index] ?? Infinity) + destination.offsetMeters;
  const durationSeconds =
    originArcMeters * origin.arc.secondsPerMeter +
    (tree.durationsSeconds[origin.arc.index] ?? Infinity) +
    destination.offsetMeters * destination.arc.secondsPerMeter;
  return { origin, destination, tree, distanceMeters, durationSeconds };
}

export function findShortestPath(
  origins: ArcPosition[],
  destinations: ArcPosition[],
  getTree: (destinationArc: Arc) => ShortestPathTree,
): Path | null {
  let shortestPath: Path | null = null;
  for (const destination of destinations) {
    const tree = getTree(destination.arc);
    for (const origin of origins) {
      const path = measurePath(origin, destination, tree);
      if (path.distanceMeters < (shortestPath?.distanceMeters ?? Infinity)) shortestPath = path;
    }
  }
  return shortestPath;
}
