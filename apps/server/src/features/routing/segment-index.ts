import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import Flatbush from 'flatbush';
import type { Projection } from './projection.ts';
import type { GraphEdge } from './road-graph.ts';

// Measured as faster than Flatbush's default of 16 for small search areas.
const INDEX_NODE_SIZE = 8;
const INITIAL_SEARCH_RADIUS_METERS = 25;

/** `x` and `y` are the projected coordinates of the segment's start, in metres. */
interface Segment {
  edge: GraphEdge;
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  startOffsetMeters: number;
}

export interface EdgePoint extends Coordinates {
  edge: GraphEdge;
  /** Along the edge's forward arc. */
  offsetMeters: number;
  /** From the queried point. */
  distanceMeters: number;
}

export interface SegmentIndex {
  findNearestPoint(point: Coordinates): EdgePoint;
}

function listSegments({ metersPerDegreeLng, metersPerDegreeLat }: Projection, edge: GraphEdge): Segment[] {
  const { points, pointOffsetsMeters } = edge.forwardArc;
  return pointOffsetsMeters.flatMap((startOffsetMeters, pointIndex) => {
    const start = points[pointIndex];
    const end = points[pointIndex + 1];
    if (!start || !end) return [];
    return {
      edge,
      x: start.lng * metersPerDegreeLng,
      y: start.lat * metersPerDegreeLat,
      deltaX: (end.lng - start.lng) * metersPerDegreeLng,
      deltaY: (end.lat - start.lat) * metersPerDegreeLat,
      startOffsetMeters,
    };
  });
}

/** The position on the segment that is nearest to (x, y), from 0 at its start to 1 at its end. */
function calculateNearestFraction(segment: Segment, x: number, y: number): number {
  const dotProduct = (x - segment.x) * segment.deltaX + (y - segment.y) * segment.deltaY;
  return dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (segment.deltaX ** 2 + segment.deltaY ** 2));
}

function calculateSquaredDistance(segment: Segment, x: number, y: number): number {
  const fraction = calculateNearestFraction(segment, x, y);
  return (segment.x + segment.deltaX * fraction - x) ** 2 + (segment.y + segment.deltaY * fraction - y) ** 2;
}

/** `edges` must not be empty. */
export function createSegmentIndex(projection: Projection, edges: GraphEdge[]): SegmentIndex {
  const segments = edges.flatMap((edge) => listSegments(projection, edge));
  const boxIndex = new Flatbush(segments.length, INDEX_NODE_SIZE);
  for (const { x, y, deltaX, deltaY } of segments) {
    boxIndex.add(x + Math.min(0, deltaX), y + Math.min(0, deltaY), x + Math.max(0, deltaX), y + Math.max(0, deltaY));
  }
  boxIndex.finish();

  function findNearestSegment(x: number, y: number): Segment {
    for (let radius = INITIAL_SEARCH_RADIUS_METERS; radius < Infinity; radius *= 2) {
      let nearestSegment: Segment | undefined;
      let minSquaredDistance = radius ** 2;
      for (const segmentIndex of boxIndex.search(x - radius, y - radius, x + radius, y + radius)) {
        const segment = segments[segmentIndex];
        const squaredDistance = segment ? calculateSquaredDistance(segment, x, y) : Infinity;
        if (squaredDistance < minSquaredDistance) {
          nearestSegment = segment;
          minSquaredDistance = squaredDistance;
        }
      }
      if (nearestSegment) return nearestSegment;
    }
    throw new RangeError(`x and y must be finite, received ${x} and ${y}`);
  }

  function findNearestPoint(point: Coordinates): EdgePoint {
    const x = point.lng * projection.metersPerDegreeLng;
    const y = point.lat * projection.metersPerDegreeLat;
    const segment = findNearestSegment(x, y);
    const fraction = calculateNearestFraction(segment, x, y);
    return {
      edge: segment.edge,
      lat: (segment.y + segment.deltaY * fraction) / projection.metersPerDegreeLat,
      lng: (segment.x + segment.deltaX * fraction) / projection.metersPerDegreeLng,
      offsetMeters: segment.startOffsetMeters + fraction * Math.sqrt(segment.deltaX ** 2 + segment.deltaY ** 2),
      distanceMeters: Math.sqrt(calculateSquaredDistance(segment, x, y)),
    };
  }

  return { findNearestPoint };
}
