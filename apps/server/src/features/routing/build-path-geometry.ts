import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Path } from './find-shortest-path.ts';
import type { Arc, RoadGraph } from './road-graph.ts';
import { getNextArc } from './shortest-path-tree.ts';

/** Appends the points of `arc` that lie strictly between the two offsets. */
function appendArcPoints(geometry: Coordinates[], arc: Arc, startOffsetMeters: number, endOffsetMeters: number): void {
  for (let pointIndex = 1; pointIndex < arc.points.length; pointIndex++) {
    const point = arc.points[pointIndex];
    const offsetMeters = arc.pointOffsetsMeters[pointIndex] ?? Infinity;
    if (point && offsetMeters > startOffsetMeters && offsetMeters < endOffsetMeters) geometry.push(point);
  }
}

export function buildPathGeometry(graph: RoadGraph, path: Path, from: Coordinates, to: Coordinates): Coordinates[] {
  const { origin, destination, tree } = path;
  const geometry = [{ lat: from.lat, lng: from.lng }];

  if (tree) {
    appendArcPoints(geometry, origin.arc, origin.offsetMeters, Infinity);
    for (let arc = getNextArc(graph, tree, origin.arc); arc; arc = getNextArc(graph, tree, arc)) {
      appendArcPoints(geometry, arc, 0, Infinity);
    }
    appendArcPoints(geometry, destination.arc, 0, destination.offsetMeters);
  } else {
    appendArcPoints(geometry, origin.arc, origin.offsetMeters, destination.offsetMeters);
  }

  geometry.push({ lat: to.lat, lng: to.lng });
  return geometry;
}
