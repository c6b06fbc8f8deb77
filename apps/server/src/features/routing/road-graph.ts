import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { buildArcTable, type ArcTable } from './arc-table.ts';
import { createProjection, calculateProjectedDistanceMeters, type Projection } from './projection.ts';
import { ARCS_PER_EDGE, getArcIndex, type ArcDirection, type RoadEdge, type RoadNetwork } from './road-network.ts';

const KMH_PER_METER_PER_SECOND = 3.6;

/** Searching over arcs, and not over vertices, lets a route obey turn restrictions. */
export interface Arc {
  index: number;
  lengthMeters: number;
  secondsPerMeter: number;
  /** In the direction of travel. */
  points: Coordinates[];
  /** The distance of each point from the start of the arc. */
  pointOffsetsMeters: number[];
}

export interface ArcPosition {
  arc: Arc;
  offsetMeters: number;
}

export interface GraphEdge {
  name: string | null;
  forwardArc: Arc;
  backwardArc: Arc | null;
  /** The ends of all arcs that meet at the edge's first point. */
  startVertexPositions: ArcPosition[];
  endVertexPositions: ArcPosition[];
}

export interface RoadGraph {
  projection: Projection;
  edges: GraphEdge[];
  /** By arc index. The backward arc of a one-way edge is null. */
  arcs: (Arc | null)[];
  arcTable: ArcTable;
}

function createArc(projection: Projection, edge: RoadEdge, edgeIndex: number, direction: ArcDirection): Arc {
  const points = direction === 'forward' ? edge.points : edge.points.toReversed();
  let lengthMeters = 0;
  const pointOffsetsMeters = points.map((point, pointIndex) => {
    lengthMeters += calculateProjectedDistanceMeters(projection, points[pointIndex - 1] ?? point, point);
    return lengthMeters;
  });

  return {
    index: getArcIndex(edgeIndex, direction),
    lengthMeters,
    secondsPerMeter: KMH_PER_METER_PER_SECOND / edge.speedKmh,
    points,
    pointOffsetsMeters,
  };
}

export function buildRoadGraph(network: RoadNetwork): RoadGraph {
  const projection = createProjection(network.edges);
  const arcs = new Array<Arc | null>(network.edges.length * ARCS_PER_EDGE).fill(null);
  const positionsByVertex = new Map<number, ArcPosition[]>();

  function getVertexPositions(vertex: number): ArcPosition[] {
    const positions = positionsByVertex.get(vertex) ?? [];
    positionsByVertex.set(vertex, positions);
    return positions;
  }

  function addArc(arc: Arc, fromVertex: number, toVertex: number): void {
    arcs[arc.index] = arc;
    getVertexPositions(fromVertex).push({ arc, offsetMeters: 0 });
    getVertexPositions(toVertex).push({ arc, offsetMeters: arc.lengthMeters });
  }

  const edges = network.edges.map((edge, edgeIndex): GraphEdge => {
    const forwardArc = createArc(projection, edge, edgeIndex, 'forward');
    const backwardArc = edge.isOneWay ? null : createArc(projection, edge, edgeIndex, 'backward');
    addArc(forwardArc, edge.startVertex, edge.endVertex);
    if (backwardArc) addArc(backwardArc, edge.endVertex, edge.startVertex);
    return {
      name: edge.name,
      forwardArc,
      backwardArc,
      startVertexPositions: getVertexPositions(edge.startVertex),
      endVertexPositions: getVertexPositions(edge.endVertex),
    };
  });

  return { projection, edges, arcs, arcTable: buildArcTable(arcs, network.turns) };
}
