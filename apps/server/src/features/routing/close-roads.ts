import { calculateCentroid } from '@campus-ride/domain/geometry/calculate-centroid';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import CheapRuler from 'cheap-ruler';
import { extractLargestComponent } from './extract-largest-component.ts';
import { calculateProjectedDistanceMeters } from './projection.ts';
import { buildRoadGraph, type RoadGraph } from './road-graph.ts';
import { getArcIndex, getEdgeIndex, type RoadEdge, type RoadNetwork, type Turn } from './road-network.ts';
import { createSegmentIndex } from './segment-index.ts';

/** A later map import can move a road slightly. A segment farther than this from every road closes nothing. */
const MAX_PATH_DEVIATION_METERS = 15;
/** Shorter segments and remainders are rounding errors at a vertex. */
const MIN_LENGTH_METERS = 1;

/** Offsets along an edge. The road between two closures of one edge is unreachable, so one range covers both. */
interface ClosedRange {
  startMeters: number;
  endMeters: number;
  edgeLengthMeters: number;
}

/** A whole edge, or the part between one of its vertices and its closed range. */
interface OpenPart {
  edge: RoadEdge;
  sourceEdgeIndex: number;
  hasSourceStart: boolean;
  hasSourceEnd: boolean;
}

function calculateClosedRanges(graph: RoadGraph, closedPaths: Coordinates[][]): Map<number, ClosedRange> {
  const segmentIndex = createSegmentIndex(graph.projection, graph.edges);
  const segments = closedPaths.flatMap((path) => path.map((end, index) => ({ start: path[index - 1] ?? end, end })));

  const rangeByEdgeIndex = new Map<number, ClosedRange>();
  for (const { start, end } of segments) {
    const lengthMeters = calculateProjectedDistanceMeters(graph.projection, start, end);
    const { edge, offsetMeters, distanceMeters } = segmentIndex.findNearestPoint(calculateCentroid([start, end]));
    if (lengthMeters < MIN_LENGTH_METERS || distanceMeters > MAX_PATH_DEVIATION_METERS) continue;

    const edgeIndex = getEdgeIndex(edge.forwardArc.index);
    const range = rangeByEdgeIndex.get(edgeIndex);
    rangeByEdgeIndex.set(edgeIndex, {
      startMeters: Math.min(offsetMeters - lengthMeters / 2, range?.startMeters ?? Infinity),
      endMeters: Math.max(offsetMeters + lengthMeters / 2, range?.endMeters ?? 0),
      edgeLengthMeters: edge.forwardArc.lengthMeters,
    });
  }
  return rangeByEdgeIndex;
}

export function listClosedRoadNames(network: RoadNetwork, closedPath: Coordinates[]): string[] {
  const edgeIndexes = [...calculateClosedRanges(buildRoadGraph(network), [closedPath]).keys()];
  return [...new Set(edgeIndexes.flatMap((edgeIndex) => network.edges[edgeIndex]?.name ?? []))];
}

function slicePoints(points: Coordinates[], startMeters: number, endMeters: number): Coordinates[] {
  const ruler = new CheapRuler(calculateCentroid(points).lat, 'meters');
  const line = points.map(({ lat, lng }): [number, number] => [lng, lat]);
  return ruler.lineSliceAlong(startMeters, endMeters, line).map(([lng, lat]) => ({ lat, lng }));
}

function listOpenParts(edges: RoadEdge[], rangeByEdgeIndex: Map<number, ClosedRange>): OpenPart[] {
  let unusedVertex = edges.reduce((max, edge) => Math.max(max, edge.startVertex, edge.endVertex), 0) + 1;

  const parts: OpenPart[] = [];
  for (const [sourceEdgeIndex, source] of edges.entries()) {
    const range = rangeByEdgeIndex.get(sourceEdgeIndex);
    if (!range) parts.push({ edge: source, sourceEdgeIndex, hasSourceStart: true, hasSourceEnd: true });
    // A car cannot turn back at a barrier on a one-way road.
    if (!range || source.isOneWay) continue;

    if (range.startMeters >= MIN_LENGTH_METERS) {
      const edge = { ...source, endVertex: unusedVertex++, points: slicePoints(source.points, 0, range.startMeters) };
      parts.push({ edge, sourceEdgeIndex, hasSourceStart: true, hasSourceEnd: false });
    }
    const remainingMeters = range.edgeLengthMeters - range.endMeters;
    if (remainingMeters >= MIN_LENGTH_METERS) {
      const points = slicePoints(source.points.toReversed(), 0, remainingMeters).toReversed();
      const edge = { ...source, startVertex: unusedVertex++, points };
      parts.push({ edge, sourceEdgeIndex, hasSourceStart: false, hasSourceEnd: true });
    }
  }
  return parts;
}

/** Returns the turns that remain between `parts`, by the arc indexes of `parts`. */
function remapTurns(turns: Turn[], parts: OpenPart[]): Turn[] {
  const arrivingArcIndexes = new Map<number, number>();
  const departingArcIndexes = new Map<number, number>();
  for (const [edgeIndex, { sourceEdgeIndex, hasSourceStart, hasSourceEnd }] of parts.entries()) {
    if (hasSourceStart) {
      departingArcIndexes.set(getArcIndex(sourceEdgeIndex, 'forward'), getArcIndex(edgeIndex, 'forward'));
      arrivingArcIndexes.set(getArcIndex(sourceEdgeIndex, 'backward'), getArcIndex(edgeIndex, 'backward'));
    }
    if (hasSourceEnd) {
      arrivingArcIndexes.set(getArcIndex(sourceEdgeIndex, 'forward'), getArcIndex(edgeIndex, 'forward'));
      departingArcIndexes.set(getArcIndex(sourceEdgeIndex, 'backward'), getArcIndex(edgeIndex, 'backward'));
    }
  }

  return turns.flatMap((turn): Turn[] => {
    const fromArcIndex = arrivingArcIndexes.get(turn[0]);
    const toArcIndex = departingArcIndexes.get(turn[1]);
    return fromArcIndex === undefined || toArcIndex === undefined ? [] : [[fromArcIndex, toArcIndex]];
  });
}

function listDeadEndUTurns({ edges, turns }: RoadNetwork): Turn[] {
  const arcIndexesWithExit = new Set(turns.map(([fromArcIndex]) => fromArcIndex));
  const uTurns = edges.flatMap((edge, edgeIndex): Turn[] => {
    if (edge.isOneWay) return [];
    return [
      [getArcIndex(edgeIndex, 'forward'), getArcIndex(edgeIndex, 'backward')],
      [getArcIndex(edgeIndex, 'backward'), getArcIndex(edgeIndex, 'forward')],
    ];
  });
  return uTurns.filter(([fromArcIndex]) => !arcIndexesWithExit.has(fromArcIndex));
}

/** A closed gate can separate the campus from a larger road network, so components are compared by their stops. */
function extractComponentWithMostStops(network: RoadNetwork, stops: Coordinates[]): RoadNetwork {
  const graph = buildRoadGraph(network);
  const segmentIndex = createSegmentIndex(graph.projection, graph.edges);
  const stopsByEdgeIndex = Map.groupBy(stops, (stop) =>
    getEdgeIndex(segmentIndex.findNearestPoint(stop).edge.forwardArc.index),
  );
  return extractLargestComponent(network, (edgeIndex) => stopsByEdgeIndex.get(edgeIndex)?.length ?? 0);
}

/** Returns the roads that cars can still reach and leave when `closedPaths` are closed in both directions. */
export function closeRoads(network: RoadNetwork, closedPaths: Coordinates[][], stops: Coordinates[]): RoadNetwork {
  const parts = listOpenParts(network.edges, calculateClosedRanges(buildRoadGraph(network), closedPaths));
  if (parts.length === 0) throw new RangeError('closedPaths must leave at least one road open');

  const edges = parts.map((part) => part.edge);
  const turns = remapTurns(network.turns, parts);
  return extractComponentWithMostStops({ edges, turns: [...turns, ...listDeadEndUTurns({ edges, turns })] }, stops);
}
