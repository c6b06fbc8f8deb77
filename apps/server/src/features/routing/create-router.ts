import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { LRUCache } from 'lru-cache';
import { buildPathGeometry } from './build-path-geometry.ts';
import { findShortestPath, type Path } from './find-shortest-path.ts';
import { buildRoadGraph, type Arc, type ArcPosition } from './road-graph.ts';
import type { RoadNetwork } from './road-network.ts';
import type { RoadPosition, Route, Router } from './router.ts';
import { createSegmentIndex, type EdgePoint } from './segment-index.ts';
import { buildShortestPathTree, getTreeByteLength, type ShortestPathTree } from './shortest-path-tree.ts';

const MAX_TREE_CACHE_BYTES = 96 * 1024 * 1024;
/** A point farther than this from every road is outside the map. */
const MAX_SNAP_DISTANCE_METERS = 5000;
/** The precision of a coordinate with six decimal places. */
const VERTEX_TOLERANCE_METERS = 0.1;

function listArcPositions({ edge, offsetMeters }: EdgePoint): ArcPosition[] {
  const remainingMeters = edge.forwardArc.lengthMeters - offsetMeters;
  if (offsetMeters < VERTEX_TOLERANCE_METERS) return edge.startVertexPositions;
  if (remainingMeters < VERTEX_TOLERANCE_METERS) return edge.endVertexPositions;

  const forwardPosition = { arc: edge.forwardArc, offsetMeters };
  if (!edge.backwardArc) return [forwardPosition];
  return [forwardPosition, { arc: edge.backwardArc, offsetMeters: remainingMeters }];
}

/** `network` must have at least one edge. */
export function createRouter(network: RoadNetwork): Router {
  const graph = buildRoadGraph(network);
  const segmentIndex = createSegmentIndex(graph.projection, graph.edges);
  const treesByArcIndex = new LRUCache<number, ShortestPathTree>({
    max: graph.arcs.length,
    maxSize: MAX_TREE_CACHE_BYTES,
    sizeCalculation: getTreeByteLength,
  });

  function getTree(destinationArc: Arc): ShortestPathTree {
    const cachedTree = treesByArcIndex.get(destinationArc.index);
    if (cachedTree) return cachedTree;

    const tree = buildShortestPathTree(graph, destinationArc);
    treesByArcIndex.set(destinationArc.index, tree);
    return tree;
  }

  function findPath(from: RoadPosition, to: RoadPosition): Path | null {
    if (Math.max(from.snapDistanceMeters, to.snapDistanceMeters) > MAX_SNAP_DISTANCE_METERS) return null;
    return findShortestPath(from.arcPositions, to.arcPositions, getTree);
  }

  function snapToRoad(point: Coordinates): RoadPosition {
    const nearest = segmentIndex.findNearestPoint(point);
    const { lat, lng } = nearest.point;
    return { lat, lng, snapDistanceMeters: nearest.distanceMeters, arcPositions: listArcPositions(nearest) };
  }

  function route(from: Coordinates, to: Coordinates): Route | null {
    const origin = snapToRoad(from);
    const destination = snapToRoad(to);
    const path = findPath(origin, destination);
    if (!path) return null;

    const geometry = buildPathGeometry(graph, path, origin, destination);
    return { distanceMeters: Math.round(path.distanceMeters), durationSeconds: path.durationSeconds, geometry };
  }

  function getDurationSeconds(from: RoadPosition, to: RoadPosition): number {
    return findPath(from, to)?.durationSeconds ?? Infinity;
  }

  return { route, snapToRoad, getDurationSeconds };
}
