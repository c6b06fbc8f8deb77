import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';

/** The part of one road between two vertices. A one-way edge is driven from its first point to its last. */
export interface RoadEdge {
  startVertex: number;
  endVertex: number;
  isOneWay: boolean;
  speedKmh: number;
  name: string | null;
  points: Coordinates[];
}

/** An arc is an edge in one direction. */
export type ArcDirection = 'forward' | 'backward';

export type Turn = [fromArcIndex: number, toArcIndex: number];

/** The stored form of a campus's roads. */
export interface RoadNetwork {
  edges: RoadEdge[];
  /** Every legal turn. */
  turns: Turn[];
}

export const ARCS_PER_EDGE = 2;

export function getArcIndex(edgeIndex: number, direction: ArcDirection): number {
  return edgeIndex * ARCS_PER_EDGE + (direction === 'forward' ? 0 : 1);
}

export function getEdgeIndex(arcIndex: number): number {
  return Math.floor(arcIndex / ARCS_PER_EDGE);
}
