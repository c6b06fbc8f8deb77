import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

/** A stretch of one road between two junctions. A one-way edge is driven from its first point to its last. */
export interface RoadEdge {
  startVertex: number;
  endVertex: number;
  isOneWay: boolean;
  speedKmh: number;
  name: string | null;
  points: Coordinates[];
}

/** An arc is an edge in one direction: `2 * edgeIndex` forwards and `2 * edgeIndex + 1` backwards. */
export type Turn = [fromArc: number, toArc: number];

/** The stored form of a campus's roads. */
export interface RoadNetwork {
  edges: RoadEdge[];
  /** Every legal turn. */
  turns: Turn[];
}
