import FlatQueue from 'flatqueue';
import type { Arc, RoadGraph } from './road-graph.ts';

const NO_NEXT_ARC = -1;

/** By arc index: the shortest path from the end of that arc to the start of one destination arc. */
export interface ShortestPathTree {
  distancesMeters: Float32Array;
  durationsSeconds: Float32Array;
  nextArcIndexes: Int32Array;
}

/** Runs Dijkstra's algorithm backwards from `destinationArc` over the whole graph. */
export function buildShortestPathTree(graph: RoadGraph, destinationArc: Arc): ShortestPathTree {
  const distancesMeters = new Float32Array(graph.arcs.length).fill(Infinity);
  const durationsSeconds = new Float32Array(graph.arcs.length).fill(Infinity);
  const nextArcIndexes = new Int32Array(graph.arcs.length);
  const queue = new FlatQueue<Arc>();

  // Turns cost nothing and arcs leave the queue in order of distance, so the first label of an arc is final.
  function labelPredecessors(arc: Arc, nextArcIndex: number, distanceMeters: number, durationSeconds: number): void {
    for (const predecessor of arc.predecessors) {
      if (distancesMeters[predecessor.index] !== Infinity) continue;
      distancesMeters[predecessor.index] = distanceMeters;
      durationsSeconds[predecessor.index] = durationSeconds;
      nextArcIndexes[predecessor.index] = nextArcIndex;
      queue.push(predecessor, distanceMeters + predecessor.lengthMeters);
    }
  }

  labelPredecessors(destinationArc, NO_NEXT_ARC, 0, 0);
  for (let arc = queue.pop(); arc; arc = queue.pop()) {
    const distanceMeters = (distancesMeters[arc.index] ?? Infinity) + arc.lengthMeters;
    const durationSeconds = (durationsSeconds[arc.index] ?? Infinity) + arc.lengthMeters * arc.secondsPerMeter;
    labelPredecessors(arc, arc.index, distanceMeters, durationSeconds);
  }
  return { distancesMeters, durationsSeconds, nextArcIndexes };
}

export function getTreeByteLength(tree: ShortestPathTree): number {
  return tree.distancesMeters.byteLength + tree.durationsSeconds.byteLength + tree.nextArcIndexes.byteLength;
}

/** Returns null if the path turns from `arc` into the destination arc. */
export function getNextArc(graph: RoadGraph, tree: ShortestPathTree, arc: Arc): Arc | null {
  const nextArcIndex = tree.nextArcIndexes[arc.index] ?? NO_NEXT_ARC;
  return nextArcIndex === NO_NEXT_ARC ? null : (graph.arcs[nextArcIndex] ?? null);
}
