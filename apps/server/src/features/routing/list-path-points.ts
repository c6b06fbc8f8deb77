import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { findDestinationAhead } from './measure-path.ts';
import type { Arc, ArcPosition, RoadGraph } from './road-graph.ts';
import type { ShortestPathTree } from './shortest-path-tree.ts';

/** The road's points strictly between `origin` and the tree's destination, which must be reachable from it. */
export function listPathPoints(graph: RoadGraph, tree: ShortestPathTree, origin: ArcPosition): Coordinates[] {
  const pathPoints: Coordinates[] = [];
  let arc: Arc | null | undefined = origin.arc;
  let startOffsetMeters = origin.offsetMeters;

  while (arc) {
    const destination = findDestinationAhead(tree, { arc, offsetMeters: startOffsetMeters });
    const endOffsetMeters = destination?.offsetMeters ?? Infinity;
    for (let pointIndex = 1; pointIndex < arc.points.length; pointIndex++) {
      const point = arc.points[pointIndex];
      const offsetMeters = arc.pointOffsetsMeters[pointIndex] ?? Infinity;
      if (point && offsetMeters > startOffsetMeters && offsetMeters < endOffsetMeters) pathPoints.push(point);
    }
    if (destination) break;

    arc = graph.arcs[tree.getNextArcIndex(arc.index)];
    startOffsetMeters = 0;
  }
  return pathPoints;
}
