import { InputFileError, readInputFile } from '../../../input-files/input-file.ts';
import type { OsmData } from './osm-data.ts';
import { parseOsmPbf } from './parse-osm-pbf.ts';
import { parseOsmXml } from './parse-osm-xml.ts';

/** Reads OpenStreetMap PBF if `filePath` ends in `.pbf`, and XML otherwise. */
export async function readOsmFile(filePath: string): Promise<OsmData> {
  const content = await readInputFile(filePath);
  const format = filePath.toLowerCase().endsWith('.pbf') ? 'PBF' : 'XML';
  try {
    return format === 'PBF' ? await parseOsmPbf(content) : parseOsmXml(content.toString());
  } catch (error) {
    const message = `the map is truncated or is not OpenStreetMap ${format}; export it again (${String(error)})`;
    throw new InputFileError([{ filePath, message }]);
  }
}
