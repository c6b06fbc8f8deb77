import { formatOsmXml } from '@campus-ride/test-support/osm-map';
import { expect, test } from 'vitest';
import { listMapWarnings } from './list-map-warnings.ts';
import type { OsmTags } from './osm-data.ts';
import { parseOsmXml } from './parse-osm-xml.ts';

function listWarnings(wayTags: OsmTags, nodeTags: OsmTags = {}) {
  const xml = formatOsmXml({ nodes: { 1: [0, 0], 2: [100, 0, nodeTags] }, ways: { 7: [[1, 2], wayTags] } });
  return listMapWarnings(parseOsmXml(xml));
}

test('warns of a road that closes at night', () => {
  expect(listWarnings({ name: 'Ring Road', 'motor_vehicle:conditional': 'no @ (22:00-05:00)' })).toEqual([
    'way 7 "Ring Road" has motor_vehicle:conditional="no @ (22:00-05:00)", but is routed as always open',
  ]);
});

test('warns of a closed gate that opens by day', () => {
  expect(listWarnings({}, { barrier: 'gate', access: 'no', 'access:conditional': 'yes @ (06:00-18:00)' })).toEqual([
    'node 2 has access:conditional="yes @ (06:00-18:00)", but is routed as always closed',
  ]);
});

test.each<OsmTags>([{ 'hgv:conditional': 'no @ Su' }, { highway: 'footway', 'access:conditional': 'no @ Su' }])(
  'does not warn of %o, which does not apply to cars',
  (tags) => {
    expect(listWarnings(tags)).toEqual([]);
  },
);
