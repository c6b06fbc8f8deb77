import type { RoadEdge } from '../road-network.ts';
import { listNodeSequences, type OsmData, type OsmNode, type OsmWay } from './osm-data.ts';
import {
  findRoadKind,
  getTravelDirection,
  isBlockingBarrier,
  isClosedToCars,
  SPEED_KMH_BY_ROAD_KIND,
} from './road-tags.ts';

export interface WayEdge {
  wayId: number;
  edge: RoadEdge;
}

interface Road {
  way: OsmWay;
  /** In the direction of travel if the road is one-way. */
  nodes: OsmNode[];
  isOneWay: boolean;
  speedKmh: number;
}

function listRoads(osmData: OsmData, way: OsmWay): Road[] {
  const roadKind = findRoadKind(way.tags);
  const direction = getTravelDirection(way.tags);
  if (!roadKind || direction === 'none' || isClosedToCars(way.tags)) return [];

  return listNodeSequences(osmData, way).map((nodes) => ({
    way,
    nodes: direction === 'backward' ? nodes.toReversed() : nodes,
    isOneWay: direction !== 'both',
    speedKmh: SPEED_KMH_BY_ROAD_KIND[roadKind],
  }));
}

function findJunctionNodes(roads: Road[]): Set<OsmNode> {
  const visitedNodes = new Set<OsmNode>();
  const junctionNodes = new Set<OsmNode>();
  for (const node of roads.flatMap((road) => road.nodes)) {
    if (visitedNodes.has(node)) junctionNodes.add(node);
    visitedNodes.add(node);
  }
  return junctionNodes;
}

function splitRoad({ way, nodes, isOneWay, speedKmh }: Road, junctionNodes: Set<OsmNode>): WayEdge[] {
  const wayEdges: WayEdge[] = [];
  const name = way.tags.name ?? null;
  let edgeNodes: OsmNode[] = [];

  for (const [nodeIndex, node] of nodes.entries()) {
    const [startNode] = edgeNodes;
    edgeNodes.push(node);
    const isVertex = nodeIndex === nodes.length - 1 || junctionNodes.has(node) || isBlockingBarrier(node.tags);
    if (!startNode || !isVertex) continue;

    const points = edgeNodes.map(({ lat, lon }) => ({ lat, lng: lon }));
    const edge = { startVertex: startNode.id, endVertex: node.id, isOneWay, speedKmh, name, points };
    wayEdges.push({ wayId: way.id, edge });
    edgeNodes = [node];
  }
  return wayEdges;
}

/** Splits the ways that cars may use at junctions and blocking barriers. A vertex is an OSM node id. */
export function listWayEdges(osmData: OsmData): WayEdge[] {
  const roads = [...osmData.ways.values()].flatMap((way) => listRoads(osmData, way));
  const junctionNodes = findJunctionNodes(roads);
  return roads.flatMap((road) => splitRoad(road, junctionNodes));
}
