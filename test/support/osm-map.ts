import { createRouter } from '@campus-ride/server/features/routing/create-router';
import { buildRoadNetwork } from '@campus-ride/server/features/routing/osm/build-road-network';
import { parseOsmXml } from '@campus-ride/server/features/routing/osm/parse-osm-xml';

// WGS84 at the equator.
const METERS_PER_DEGREE_LAT = 110_574.3;
const METERS_PER_DEGREE_LNG = 111_319.5;

type Tags = Record<string, string>;

export interface TestMap {
  /** By node id. */
  nodes: Record<number, [eastMeters: number, northMeters: number, tags?: Tags]>;
  /** By way id. A way is a residential road unless its tags say otherwise. */
  ways: Record<number, [nodeIds: number[], tags?: Tags]>;
  restrictions?: { from: number; via: number; to: number; tags: Tags }[];
}

export function createPoint(eastMeters: number, northMeters: number) {
  return { lat: northMeters / METERS_PER_DEGREE_LAT, lng: eastMeters / METERS_PER_DEGREE_LNG };
}

function formatTags(tags: Tags = {}) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

export function formatOsmXml({ nodes, ways, restrictions = [] }: TestMap) {
  const nodeElements = Object.entries(nodes).map(([id, [eastMeters, northMeters, tags]]) => {
    const { lat, lng } = createPoint(eastMeters, northMeters);
    return `<node id="${id}" lat="${lat}" lon="${lng}">${formatTags(tags)}</node>`;
  });
  const wayElements = Object.entries(ways).map(([id, [nodeIds, tags]]) => {
    const references = nodeIds.map((nodeId) => `<nd ref="${nodeId}"/>`).join('');
    return `<way id="${id}">${references}${formatTags({ highway: 'residential', ...tags })}</way>`;
  });
  const relationElements = restrictions.map(
    ({ from, via, to, tags }, index) => `<relation id="${index + 1}">
      <member type="way" ref="${from}" role="from"/>
      <member type="node" ref="${via}" role="via"/>
      <member type="way" ref="${to}" role="to"/>
      ${formatTags({ type: 'restriction', ...tags })}
    </relation>`,
  );
  return `<osm version="0.6">${[...nodeElements, ...wayElements, ...relationElements].join('\n')}</osm>`;
}

export function createTestMapRouter(map: TestMap) {
  return createRouter(buildRoadNetwork(parseOsmXml(formatOsmXml(map))));
}
