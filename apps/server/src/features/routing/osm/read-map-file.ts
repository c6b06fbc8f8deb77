import { InputFileError } from '../../../input-files/input-file.ts';
import type { RoadNetwork } from '../road-network.ts';
import { buildRoadNetwork } from './build-road-network.ts';
import type { OsmData } from './osm-data.ts';
import { readOsmFile } from './read-osm-file.ts';

export interface MapFile {
  osmData: OsmData;
  roadNetwork: RoadNetwork;
}

export async function readMapFile(filePath: string): Promise<MapFile> {
  const osmData = await readOsmFile(filePath);
  const roadNetwork = buildRoadNetwork(osmData);
  if (roadNetwork.edges.length === 0) {
    throw new InputFileError([{ filePath, message: 'the map has no road that is open to cars' }]);
  }
  return { osmData, roadNetwork };
}
