import { MAX_ROAD_DISTANCE_METERS } from '@campus-ride/domain/campuses/trip-location';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { buildRoadGraph } from './road-graph.ts';
import type { RoadNetwork } from './road-network.ts';
import { createSegmentIndex } from './segment-index.ts';

/** The returned function gives the name of the nearest named road, or null if none is close. */
export function createRoadNameFinder(network: RoadNetwork): (point: Coordinates) => string | null {
  const namedEdges = network.edges.filter((edge) => edge.name !== null);
  if (namedEdges.length === 0) return () => null;

  const graph = buildRoadGraph({ edges: namedEdges, turns: [] });
  const segmentIndex = createSegmentIndex(graph.projection, graph.edges);
  return (point) => {
    const { edge, distanceMeters } = segmentIndex.findNearestPoint(point);
    return distanceMeters <= MAX_ROAD_DISTANCE_METERS ? edge.name : null;
  };
}
