import type { Turn } from './road-network.ts';

/** What a search reads, by arc index. Typed arrays fit in the CPU cache, where the objects of a large map do not. */
export interface ArcTable {
  lengthsMeters: Float64Array;
  durationsSeconds: Float64Array;
  /** The turns into arc `index` are those from `firstTurnIndexes[index]` up to `firstTurnIndexes[index + 1]`. */
  firstTurnIndexes: Uint32Array;
  /** By turn index. */
  fromArcIndexes: Uint32Array;
}

interface ArcCost {
  lengthMeters: number;
  secondsPerMeter: number;
}

export function buildArcTable(arcs: readonly (ArcCost | null)[], turns: readonly Turn[]): ArcTable {
  const sortedTurns = turns.toSorted((first, second) => first[1] - second[1]);
  let turnIndex = 0;
  const firstTurnIndexes = Uint32Array.from({ length: arcs.length + 1 }, (_, arcIndex) => {
    while ((sortedTurns[turnIndex]?.[1] ?? Infinity) < arcIndex) turnIndex += 1;
    return turnIndex;
  });

  return {
    lengthsMeters: Float64Array.from(arcs, (arc) => arc?.lengthMeters ?? 0),
    durationsSeconds: Float64Array.from(arcs, (arc) => (arc ? arc.lengthMeters * arc.secondsPerMeter : 0)),
    firstTurnIndexes,
    fromArcIndexes: Uint32Array.from(sortedTurns, ([fromArcIndex]) => fromArcIndex),
  };
}
