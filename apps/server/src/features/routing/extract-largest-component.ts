import findStronglyConnectedComponents from 'strongly-connected-components';
import { ARCS_PER_EDGE, getArcIndex, getEdgeIndex, type RoadNetwork, type Turn } from './road-network.ts';

type GetEdgeSize = (edgeIndex: number) => number;

function findLargestComponent({ edges, turns }: RoadNetwork, getEdgeSize: GetEdgeSize): number[] {
  const successorsByArc = Array.from({ length: edges.length * ARCS_PER_EDGE }, (): number[] => []);
  for (const [fromArcIndex, toArcIndex] of turns) successorsByArc[fromArcIndex]?.push(toArcIndex);

  function calculateSize(arcIndexes: number[]): number {
    // An arc that is on no cycle connects none of its points in both directions, however long it is.
    const hasCycle =
      arcIndexes.length > 1 || arcIndexes.some((arcIndex) => successorsByArc[arcIndex]?.includes(arcIndex));
    if (!hasCycle) return 0;
    return arcIndexes.reduce((size, arcIndex) => size + getEdgeSize(getEdgeIndex(arcIndex)), 0);
  }

  const [largestComponent] = findStronglyConnectedComponents(successorsByArc)
    .components.map((arcIndexes) => ({ arcIndexes, size: calculateSize(arcIndexes) }))
    .sort((first, second) => second.size - first.size);
  return largestComponent?.arcIndexes ?? [];
}

/** Keeps the edges of the largest strongly connected component, so that a car can both reach and leave each of them. */
export function extractLargestComponent(network: RoadNetwork, getEdgeSize: GetEdgeSize): RoadNetwork {
  const componentEdgeIndexes = new Set(findLargestComponent(network, getEdgeSize).map(getEdgeIndex));
  const componentEntries = [...network.edges.entries()].filter(([edgeIndex]) => componentEdgeIndexes.has(edgeIndex));

  const newArcIndexes = new Map<number, number>();
  for (const [newEdgeIndex, [oldEdgeIndex]] of componentEntries.entries()) {
    newArcIndexes.set(getArcIndex(oldEdgeIndex, 'forward'), getArcIndex(newEdgeIndex, 'forward'));
    newArcIndexes.set(getArcIndex(oldEdgeIndex, 'backward'), getArcIndex(newEdgeIndex, 'backward'));
  }

  const turns = network.turns.flatMap((turn): Turn[] => {
    const [fromArcIndex, toArcIndex] = turn.map((arcIndex) => newArcIndexes.get(arcIndex));
    return fromArcIndex === undefined || toArcIndex === undefined ? [] : [[fromArcIndex, toArcIndex]];
  });
  return { edges: componentEntries.map(([, edge]) => edge), turns };
}
