import FlatQueue from 'flatqueue';
import type { ArcTable } from './arc-table.ts';
import type { ArcPosition } from './road-graph.ts';

/**
 * The shortest paths from the end of each arc to one point. Dijkstra's algorithm runs backwards from that point only as
 * far as a lookup needs, and resumes at the next lookup.
 */
export class ShortestPathTree {
  /** The point in each of its directions. */
  readonly destinations: ArcPosition[];
  readonly #arcTable: ArcTable;
  readonly #distancesMeters: Float32Array;
  readonly #durationsSeconds: Float32Array;
  readonly #nextArcIndexes: Uint32Array;
  /** Arc indexes, by the distance from the start of the arc. */
  readonly #queue = new FlatQueue();
  /** Every path of at most this length is final. */
  #settledMeters = 0;

  constructor(arcTable: ArcTable, destinations: ArcPosition[]) {
    const arcCount = arcTable.lengthsMeters.length;
    this.destinations = destinations;
    this.#arcTable = arcTable;
    this.#distancesMeters = new Float32Array(arcCount).fill(Infinity);
    this.#durationsSeconds = new Float32Array(arcCount).fill(Infinity);
    this.#nextArcIndexes = new Uint32Array(arcCount);

    for (const { arc, offsetMeters } of destinations) {
      this.#relaxPredecessors(arc.index, offsetMeters, offsetMeters * arc.secondsPerMeter);
    }
  }

  get byteLength(): number {
    return this.#distancesMeters.byteLength + this.#durationsSeconds.byteLength + this.#nextArcIndexes.byteLength;
  }

  getDistanceMeters(arcIndex: number): number {
    this.#settleArc(arcIndex);
    return this.#distancesMeters[arcIndex] ?? Infinity;
  }

  getDurationSeconds(arcIndex: number): number {
    this.#settleArc(arcIndex);
    return this.#durationsSeconds[arcIndex] ?? Infinity;
  }

  /** The destination must be reachable from `arcIndex`. */
  getNextArcIndex(arcIndex: number): number {
    this.#settleArc(arcIndex);
    return this.#nextArcIndexes[arcIndex] ?? -1;
  }

  #settleArc(arcIndex: number): void {
    while (this.#settledMeters < (this.#distancesMeters[arcIndex] ?? 0)) this.#expandNearestArc();
  }

  #expandNearestArc(): void {
    this.#settledMeters = this.#queue.peekValue() ?? Infinity;
    const arcIndex = this.#queue.pop();
    if (arcIndex === undefined) return;

    const durationSeconds = (this.#durationsSeconds[arcIndex] ?? 0) + (this.#arcTable.durationsSeconds[arcIndex] ?? 0);
    this.#relaxPredecessors(arcIndex, this.#settledMeters, durationSeconds);
  }

  #relaxPredecessors(arcIndex: number, distanceMeters: number, durationSeconds: number): void {
    const { lengthsMeters, firstTurnIndexes, fromArcIndexes } = this.#arcTable;
    const storedMeters = Math.fround(distanceMeters);
    const endTurnIndex = firstTurnIndexes[arcIndex + 1] ?? 0;

    for (let turnIndex = firstTurnIndexes[arcIndex] ?? 0; turnIndex < endTurnIndex; turnIndex += 1) {
      const fromArcIndex = fromArcIndexes[turnIndex] ?? 0;
      if (storedMeters >= (this.#distancesMeters[fromArcIndex] ?? 0)) continue;

      this.#distancesMeters[fromArcIndex] = storedMeters;
      this.#durationsSeconds[fromArcIndex] = durationSeconds;
      this.#nextArcIndexes[fromArcIndex] = arcIndex;
      this.#queue.push(fromArcIndex, storedMeters + (lengthsMeters[fromArcIndex] ?? 0));
    }
  }
}
