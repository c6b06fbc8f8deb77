import { InputFileError, readInputFile } from '../../../input-files/input-file.ts';
import type { RoadNetwork } from '../road-network.ts';
import { buildRoadNetwork } from './build-road-network.ts';
import type { OsmData } from './osm-data.ts';
import { parseOsmPbf } from './parse-osm-pbf.ts';
import { parseOsmXml } from './parse-osm-xml.ts';

// The whole map is held in memory, so a country's extract would exhaust the heap.
const MAX_MEGABYTES_BY_FORMAT = { PBF: 20, XML: 200 };

interface MapFile {
  osmData: OsmData;
  roadNetwork: RoadNetwork;
}

/** Reads OpenStreetMap PBF if `filePath` ends in `.pbf`, and XML otherwise. */
async function readOsmFile(filePath: string): Promise<OsmData> {
  const format = filePath.toLowerCase().endsWith('.pbf') ? 'PBF' : 'XML';
  const maxMegabytes = MAX_MEGABYTES_BY_FORMAT[format];
  const content = await readInputFile(filePath, {
    maxMegabytes,
    formatRefusal: (megabytes) =>
      `the map is ${megabytes} MB, and the limit for ${format} is ${maxMegabytes} MB; export a smaller area`,
  });

  try {
    return format === 'PBF' ? await parseOsmPbf(content) : parseOsmXml(content.toString());
  } catch (error) {
    const message = `the map is truncated or is not OpenStreetMap ${format}; export it again (${String(error)})`;
    throw new InputFileError([{ filePath, message }]);
  }
}

export async function readMapFile(filePath: string): Promise<MapFile> {
  const osmData = await readOsmFile(filePath);
  const roadNetwork = buildRoadNetwork(osmData);
  if (roadNetwork.edges.length === 0) {
    throw new InputFileError([{ filePath, message: 'the map has no road that is open to cars' }]);
  }
  return { osmData, roadNetwork };
}
