import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import Flatbush from 'flatbush';
import { measureDistanceMeters, projectOntoSegment, type Projection } from './projection.ts';
import type { GraphEdge } from './road-graph.ts';

// Measured as faster than Flatbush's default of 16 for nearest-neighbour queries.
const INDEX_NODE_SIZE = 8;

interface Segment {
  edge: GraphEdge;
  start: Coordinates;
  end: Coordinates;
  startOffsetMeters: number;
}

export interface EdgePoint {
  edge: GraphEdge;
  point: Coordinates;
  /** Along the edge's forward arc. */
  offsetMeters: number;
  /** From the queried point. */
  distanceMeters: number;
}

export interface SegmentIndex {
  findNearestPoint(point: Coordinates): EdgePoint;
}

function listSegments(edge: GraphEdge): Segment[] {
  const { points, pointOffsetsMeters } = edge.forwardArc;
  return pointOffsetsMeters.flatMap((startOffsetMeters, pointIndex) => {
    const [start, end] = [points[pointIndex], points[pointIndex + 1]];
    return start && end ? { edge, start, end, startOffsetMeters } : [];
  });
}

function indexBoundingBoxes({ metersPerDegreeLng, metersPerDegreeLat }: Projection, segments: Segment[]): Flatbush {
  const boxIndex = new Flatbush(segments.length, INDEX_NODE_SIZE);
  for (const { start, end } of segments) {
    boxIndex.add(
      Math.min(start.lng, end.lng) * metersPerDegreeLng,
      Math.min(start.lat, end.lat) * metersPerDegreeLat,
      Math.max(start.lng, end.lng) * metersPerDegreeLng,
      Math.max(start.lat, end.lat) * metersPerDegreeLat,
    );
  }
  boxIndex.finish();
  return boxIndex;
}

/** `edges` must not be empty. */
export function createSegmentIndex(projection: Projection, edges: GraphEdge[]): SegmentIndex {
  const segments = edges.flatMap(listSegments);
  const boxIndex = indexBoundingBoxes(projection, segments);

  function snapToSegment(point: Coordinates, segmentIndex = -1): EdgePoint {
    const segment = segments[segmentIndex];
    if (!segment) throw new RangeError(`point must be finite, received lat ${point.lat} and lng ${point.lng}`);

    const snappedPoint = projectOntoSegment(projection, point, segment);
    return {
      edge: segment.edge,
      point: snappedPoint,
      offsetMeters: segment.startOffsetMeters + measureDistanceMeters(projection, segment.start, snappedPoint),
      distanceMeters: measureDistanceMeters(projection, point, snappedPoint),
    };
  }

  function findNearestPoint(point: Coordinates): EdgePoint {
    const x = point.lng * projection.metersPerDegreeLng;
    const y = point.lat * projection.metersPerDegreeLat;

    // The nearest bounding box need not hold the nearest segment, but its segment bounds the search radius.
    let nearest = snapToSegment(point, boxIndex.neighbors(x, y, 1)[0]);
    const radius = nearest.distanceMeters;
    for (const segmentIndex of boxIndex.search(x - radius, y - radius, x + radius, y + radius)) {
      const candidate = snapToSegment(point, segmentIndex);
      if (candidate.distanceMeters < nearest.distanceMeters) nearest = candidate;
    }
    return nearest;
  }

  return { findNearestPoint };
}
