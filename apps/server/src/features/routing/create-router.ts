import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { LRUCache } from 'lru-cache';
import { listPathPoints } from './list-path-points.ts';
import { calculatePathMeters, calculatePathSeconds, findNearestOrigin } from './measure-path.ts';
import { buildRoadGraph, type ArcPosition, type RoadGraph } from './road-graph.ts';
import type { RoadNetwork } from './road-network.ts';
import type { RoadPosition, Route, Router } from './router.ts';
import { createSegmentIndex, type EdgePoint, type SegmentIndex } from './segment-index.ts';
import { ShortestPathTree } from './shortest-path-tree.ts';

const MAX_TREE_CACHE_BYTES = 64 * 1024 * 1024;
/** A point farther than this from every road is outside the map. */
const MAX_SNAP_DISTANCE_METERS = 5000;
/** The precision of a coordinate with six decimal places. */
const VERTEX_TOLERANCE_METERS = 0.1;

function listArcPositions({ edge, offsetMeters, distanceMeters }: EdgePoint): ArcPosition[] {
  if (distanceMeters > MAX_SNAP_DISTANCE_METERS) return [];

  const remainingMeters = edge.forwardArc.lengthMeters - offsetMeters;
  if (offsetMeters < VERTEX_TOLERANCE_METERS) return edge.startVertexPositions;
  if (remainingMeters < VERTEX_TOLERANCE_METERS) return edge.endVertexPositions;

  const forwardPosition = { arc: edge.forwardArc, offsetMeters };
  if (!edge.backwardArc) return [forwardPosition];
  return [forwardPosition, { arc: edge.backwardArc, offsetMeters: remainingMeters }];
}

/** The arc index, with the offset as its fraction. A string key would cost more than the rest of a lookup. */
function calculateCacheKey({ arcPositions }: RoadPosition): number {
  const position = arcPositions[0];
  return position ? position.arc.index + position.offsetMeters / (position.arc.lengthMeters + 1) : -1;
}

export function createGraphRouter(graph: RoadGraph, segmentIndex: SegmentIndex): Router {
  const treeCache = new LRUCache<number, ShortestPathTree>({
    maxSize: MAX_TREE_CACHE_BYTES,
    sizeCalculation: (tree): number => tree.byteLength,
  });

  function getTree(destination: RoadPosition): ShortestPathTree {
    const cacheKey = calculateCacheKey(destination);
    const cachedTree = treeCache.get(cacheKey);
    if (cachedTree) return cachedTree;

    const tree = new ShortestPathTree(graph.arcTable, destination.arcPositions);
    treeCache.set(cacheKey, tree);
    return tree;
  }

  function snapToRoad(point: Coordinates): RoadPosition {
    const nearest = segmentIndex.findNearestPoint(point);
    const { lat, lng, distanceMeters } = nearest;
    return { lat, lng, snapDistanceMeters: distanceMeters, arcPositions: listArcPositions(nearest) };
  }

  function calculateRoute(fromPoint: Coordinates, toPoint: Coordinates): Route | null {
    const from = snapToRoad(fromPoint);
    const to = snapToRoad(toPoint);
    const tree = getTree(to);
    const origin = findNearestOrigin(tree, from.arcPositions);
    if (!origin) return null;

    const geometry = listPathPoints(graph, tree, origin);
    geometry.unshift({ lat: from.lat, lng: from.lng });
    geometry.push({ lat: to.lat, lng: to.lng });
    return {
      distanceMeters: Math.round(calculatePathMeters(tree, origin)),
      durationSeconds: calculatePathSeconds(tree, origin),
      geometry,
    };
  }

  function getDurationSeconds(from: RoadPosition, to: RoadPosition): number {
    const tree = getTree(to);
    const origin = findNearestOrigin(tree, from.arcPositions);
    return origin ? calculatePathSeconds(tree, origin) : Infinity;
  }

  return { route: calculateRoute, snapToRoad, getDurationSeconds, isCutOff: () => false };
}

/** `network` must have at least one edge. */
export function createRouter(network: RoadNetwork): Router {
  const graph = buildRoadGraph(network);
  return createGraphRouter(graph, createSegmentIndex(graph.projection, graph.edges));
}
