import { extractLargestComponent } from '../extract-largest-component.ts';
import type { RoadNetwork } from '../road-network.ts';
import { listLegalTurns } from './list-legal-turns.ts';
import { listWayEdges } from './list-way-edges.ts';
import type { OsmData } from './osm-data.ts';

export function buildRoadNetwork(osmData: OsmData): RoadNetwork {
  const wayEdges = listWayEdges(osmData);
  return extractLargestComponent({ edges: wayEdges.map(({ edge }) => edge), turns: listLegalTurns(osmData, wayEdges) });
}
