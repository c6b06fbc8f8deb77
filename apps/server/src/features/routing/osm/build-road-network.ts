import { extractLargestComponent } from '../extract-largest-component.ts';
import type { RoadNetwork } from '../road-network.ts';
import { listLegalTurns } from './list-legal-turns.ts';
import { listWayEdges } from './list-way-edges.ts';
import type { OsmData } from './osm-data.ts';

export function buildRoadNetwork(osmData: OsmData): RoadNetwork {
  const wayEdges = listWayEdges(osmData);
  const edges = wayEdges.map(({ edge }) => edge);
  const countSegments = (edgeIndex: number): number => (edges[edgeIndex]?.points.length ?? 1) - 1;
  return extractLargestComponent({ edges, turns: listLegalTurns(osmData, wayEdges) }, countSegments);
}
