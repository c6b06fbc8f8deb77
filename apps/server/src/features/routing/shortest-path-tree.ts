import FlatQueue from 'flatqueue';
import type { Arc, ArcPosition, RoadGraph } from './road-graph.ts';

/** The shortest paths to one point. The arrays describe, by arc index, the path from the end of that arc. */
export interface ShortestPathTree {
  destinations: ArcPosition[];
  distancesMeters: Float32Array;
  durationsSeconds: Float32Array;
  nextArcIndexes: Uint32Array;
}

/** Runs Dijkstra's algorithm backwards over the whole graph. `destinations` are one point in each of its directions. */
export function buildShortestPathTree(graph: RoadGraph, destinations: ArcPosition[]): ShortestPathTree {
  const distancesMeters = new Float32Array(graph.arcs.length).fill(Infinity);
  const durationsSeconds = new Float32Array(graph.arcs.length).fill(Infinity);
  const nextArcIndexes = new Uint32Array(graph.arcs.length);
  const queue = new FlatQueue<Arc>();

  function relaxPredecessors(arc: Arc, distanceMeters: number, durationSeconds: number): void {
    for (const predecessor of arc.predecessors) {
      if (Math.fround(distanceMeters) >= (distancesMeters[predecessor.index] ?? 0)) continue;
      distancesMeters[predecessor.index] = distanceMeters;
      durationsSeconds[predecessor.index] = durationSeconds;
      nextArcIndexes[predecessor.index] = arc.index;
      queue.push(predecessor, distanceMeters + predecessor.lengthMeters);
    }
  }

  for (const { arc, offsetMeters } of destinations) {
    relaxPredecessors(arc, offsetMeters, offsetMeters * arc.secondsPerMeter);
  }
  for (let arc = queue.pop(); arc; arc = queue.pop()) {
    const distanceMeters = (distancesMeters[arc.index] ?? Infinity) + arc.lengthMeters;
    const durationSeconds = (durationsSeconds[arc.index] ?? Infinity) + arc.lengthMeters * arc.secondsPerMeter;
    relaxPredecessors(arc, distanceMeters, durationSeconds);
  }
  return { destinations, distancesMeters, durationsSeconds, nextArcIndexes };
}

export function getTreeByteLength(tree: ShortestPathTree): number {
  return tree.distancesMeters.byteLength + tree.durationsSeconds.byteLength + tree.nextArcIndexes.byteLength;
}
