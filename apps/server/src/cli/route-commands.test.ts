import path from 'node:path';
import { createTestDirectory } from '@campus-ride/test-support/campus-directory';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { expect, test } from 'vitest';

// One residential road along the equator from longitude 0 to 0.01, in both formats.
const MAP_XML = `<osm>
  <node id="1" lat="0" lon="0"/>
  <node id="2" lat="0" lon="0.01"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/></way>
</osm>`;
const MAP_PBF = Buffer.from(
  'AAAADQoJT1NNSGVhZGVyGCgQHBokeJxT4vMvzg1OzkjNTdQNM9AzU+JySc0rTvXLT0ktBgB5WwjcAAAACwoHT1NNRGF0YRhH' +
    'EDwaQ3ic45LgYuBiz8hMzyhPrOTiLkotzkxJzSvJTMwREhDi42JiYnJiYmDwYmE4MItHiE+Kh4NRiJFRihEoysQEAJfACuo=',
  'base64',
);

const HEADER = 'from_lat,from_lng,to_lat,to_lng\n';

async function calculateRoutes(mapFileName: string, map: string | Buffer, pairs = `${HEADER}0,0,0,0.01`) {
  const directory = await createTestDirectory({ [mapFileName]: map, 'pairs.csv': pairs });
  return runOperatorCommand(null, [
    'route',
    'calculate',
    path.join(directory, mapFileName),
    path.join(directory, 'pairs.csv'),
  ]);
}

test('prints one distance for each pair', async () => {
  const output = await calculateRoutes('map.osm', MAP_XML, `${HEADER}0,0,0,0.01\n0,0.002,0,0.001\n`);

  expect(output).toBe('1113\n111');
});

test('prints unroutable for a pair outside the map', async () => {
  expect(await calculateRoutes('map.osm', MAP_XML, `${HEADER}0,0,5.6,-0.2`)).toBe('unroutable');
});

test('names the row and column of an invalid coordinate', async () => {
  const output = calculateRoutes('map.osm', MAP_XML, `${HEADER}0,0,0,0.01\n0,0,,0.01`);

  await expect(output).rejects.toThrow('pairs.csv, row 3: to_lat: must be decimal degrees from -90 to 90, received ""');
});

test('reads a PBF map', async () => {
  expect(await calculateRoutes('map.osm.pbf', MAP_PBF)).toBe('1113');
});

test('rejects a truncated PBF map', async () => {
  await expect(calculateRoutes('map.osm.pbf', MAP_PBF.subarray(0, -5))).rejects.toThrow(
    'map.osm.pbf: the map is truncated',
  );
});

test('rejects a PBF map with a corrupt block', async () => {
  const corruptMap = Buffer.from(MAP_PBF).fill(0, MAP_PBF.length - 20);

  await expect(calculateRoutes('map.osm.pbf', corruptMap)).rejects.toThrow('is not OpenStreetMap PBF');
});

test('rejects an XML map that lacks only its closing tag', async () => {
  await expect(calculateRoutes('map.osm', MAP_XML.replace('</osm>', ''))).rejects.toThrow(
    'map.osm: the map is truncated',
  );
});

test('ignores a way that an editor marked as deleted', async () => {
  const output = calculateRoutes('map.osm', MAP_XML.replace('<way ', '<way action="delete" '));

  await expect(output).rejects.toThrow('map.osm: the map has no road that is open to cars');
});

test('keeps the tags of a way that Overpass repeats without them', async () => {
  const map = MAP_XML.replace('</osm>', '<way id="1"><nd ref="1"/><nd ref="2"/></way></osm>');

  expect(await calculateRoutes('map.osm', map)).toBe('1113');
});

test('keeps the barrier of a node that Overpass repeats without its tags', async () => {
  const map = `<osm>
    <node id="3" lat="0" lon="0.009"><tag k="barrier" v="bollard"/></node>
    <way id="1"><nd ref="1"/><nd ref="3"/><nd ref="2"/><tag k="highway" v="residential"/></way>
    <node id="1" lat="0" lon="0"/><node id="2" lat="0" lon="0.01"/><node id="3" lat="0" lon="0.009"/>
  </osm>`;

  expect(await calculateRoutes('map.osm', map)).toBe('1002');
});

test('reads the coordinates that Overpass writes inside a way', async () => {
  const map = `<osm><way id="1">
    <nd ref="1" lat="0" lon="0"/><nd ref="2" lat="0" lon="0.01"/><tag k="highway" v="residential"/>
  </way></osm>`;

  expect(await calculateRoutes('map.osm', map)).toBe('1113');
});

test('rejects the partial result of an Overpass query that timed out', async () => {
  const map = MAP_XML.replace('</osm>', '<remark> runtime error: Query timed out in "print" </remark></osm>');

  await expect(calculateRoutes('map.osm', map)).rejects.toThrow(/the map is truncated.*Query timed out/);
});

test('reads the negative ids of elements that an editor has not uploaded', async () => {
  expect(await calculateRoutes('map.osm', MAP_XML.replace(/(id|ref)="/g, '$1="-'))).toBe('1113');
});

test('rejects a PBF map over 20 MB before parsing it', async () => {
  await expect(calculateRoutes('map.osm.pbf', Buffer.alloc(20_000_001))).rejects.toThrow(
    'map.osm.pbf: the map is 21 MB, and the limit for PBF is 20 MB',
  );
});
