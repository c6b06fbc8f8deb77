import { SaxesParser } from 'saxes';
import { addOsmElement, createOsmData, type OsmData, type OsmTags } from './osm-data.ts';

const ELEMENT_NAMES = new Set(['node', 'way', 'relation']);

interface ElementChildren {
  tags: OsmTags;
  refs: unknown[];
  members: unknown[];
}

export function parseOsmXml(xml: string): OsmData {
  const osmData = createOsmData();
  const parser = new SaxesParser();
  let children: ElementChildren = { tags: {}, refs: [], members: [] };
  let lastText = '';

  parser.on('text', (text) => {
    lastText = text;
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (ELEMENT_NAMES.has(name)) children = { tags: {}, refs: [], members: [] };
    else if (name === 'nd') children.refs.push(attributes.ref);
    else if (name === 'member') children.members.push(attributes);
    else if (name === 'tag' && attributes.k && attributes.v) children.tags[attributes.k] = attributes.v;
  });
  parser.on('closetag', ({ name, attributes: { id, ref, lat, lon, action, visible } }) => {
    // JOSM keeps deleted elements in the files that it saves.
    const isDeleted = action === 'delete' || visible === 'false';
    if (ELEMENT_NAMES.has(name) && !isDeleted) addOsmElement(osmData, { type: name, id, lat, lon, ...children });
    // Overpass's `out geom` writes a way's coordinates on its node references, and may omit the nodes.
    if (name === 'nd' && ref && lat) addOsmElement(osmData, { type: 'node', id: ref, lat, lon });
    // When a query fails midway, Overpass still closes the document.
    if (name === 'remark' && lastText.includes('error')) throw new Error(lastText.trim());
  });

  parser.write(xml).close();
  return osmData;
}
