import { OSMTransform } from 'osm-pbf-parser-node';
import { addOsmElement, createOsmData, type OsmData } from './osm-data.ts';

export async function parseOsmPbf(content: Buffer): Promise<OsmData> {
  const osmData = createOsmData();
  // The transform throws synchronously on a corrupt block, which pipe() would make an uncaught exception.
  const blocks: AsyncIterable<object[]> = new OSMTransform().end(content);

  for await (const block of blocks) {
    // The file header is the only item without a type.
    const elements = block.filter((item) => 'type' in item);
    for (const element of elements) addOsmElement(osmData, element);
  }
  return osmData;
}
