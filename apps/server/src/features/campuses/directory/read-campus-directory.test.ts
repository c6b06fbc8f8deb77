import { rm } from 'node:fs/promises';
import path from 'node:path';
import {
  createCampusDirectoryWithSettings,
  createTestDirectory,
  readSampleCampusFile,
} from '@campus-ride/test-support/campus-directory';
import { formatOsmXml } from '@campus-ride/test-support/osm-map';
import { describe, expect, test } from 'vitest';
import { readCampusDirectory } from './read-campus-directory.ts';

const RING = [
  [-0.01, 0],
  [-0.001, 0],
  [-0.001, 0.01],
  [-0.01, 0.01],
  [-0.01, 0],
];
const POLYGON = { type: 'Polygon', coordinates: [RING] };

const MAP = formatOsmXml({
  nodes: {
    1: [-1000, 100],
    2: [-200, 100],
    3: [-500, 200],
    4: [-450, 200],
    5: [-450, 250],
    6: [9000, 0],
    7: [9000, 50],
  },
  ways: {
    1: [[1, 2], { name: 'Palm Avenue' }],
    2: [[3, 4, 5, 3], { highway: 'no', building: 'yes' }],
    3: [[3, 4, 5, 3], { highway: 'no', leisure: 'park' }],
    4: [[3, 4, 5, 3], { highway: 'no', natural: 'water' }],
    5: [[2, 6], { highway: 'primary' }],
    6: [[6, 7], { name: 'Distant Road' }],
  },
});

async function createDirectory(files: Record<string, string | Buffer> = {}) {
  return createTestDirectory({
    'campus.json': await readSampleCampusFile('campus.json'),
    'boundary.geojson': JSON.stringify(POLYGON),
    'stops.csv': 'name,lat,lng,category\nCafé,0.001,-0.005,service\n',
    'map.osm': MAP,
    ...files,
  });
}

async function readStops(content: string | Buffer) {
  const { stops } = await readCampusDirectory(await createDirectory({ 'stops.csv': content }));
  return stops;
}

async function readBoundary(geoJson: object) {
  const { boundary } = await readCampusDirectory(
    await createDirectory({ 'boundary.geojson': JSON.stringify(geoJson) }),
  );
  return boundary;
}

describe('stops.csv', () => {
  test.each([
    ['other headers', 'Stop Name,Latitude,lon\nCafé,0.001,-0.005'],
    ['extra columns in another order', 'lng,notes,name,lat\n-0.005,"by the gate, left",Café,0.001'],
    ['semicolons with decimal commas', 'name;lat;lng\r\nCafé;0,001;-0,005\r\n'],
    ['quoted cells between semicolons', '"name";"lat";"lng"\n"Café";"0,001";"-0,005"'],
    ['a byte-order mark', '\uFEFFname,lat,lng\nCafé,0.001,-0.005'],
    ['tabs in UTF-16', Buffer.from('\uFEFFname\tlat\tlng\r\nCafé\t0.001\t-0.005\r\n', 'utf16le')],
    ['a title row', 'Campus stops, January\nname,lat,lng\nCafé,0.001,-0.005'],
    ['empty rows', '\nname,lat,lng\n,,\nCafé,0.001,-0.005\n\n,,\n'],
    ['spaces around cells', 'name , lat , lng\n Café , 0.001 , -0.005 '],
    ['hemisphere letters', 'name,lat,lng\nCafé,0.001° N,0.005° W'],
    ['an invisible mark pasted from a web page', 'name,lat,lng\nCafé,\u200E0.001,-0.005'],
    ['a typographic minus sign', 'name,lat,lng\nCafé,0.001,−0.005'],
  ])('reads a file with %s', async (_description, content) => {
    expect(await readStops(content)).toMatchObject([{ name: 'Café', lat: 0.001, lng: -0.005 }]);
  });

  test.each([
    ['Residence', 'residence'],
    ['Residence.', 'residence'],
    ['', 'other'],
    ['chapel', 'other'],
  ])('reads category "%s" as %s', async (cell, expected) => {
    expect(await readStops(`name,lat,lng,category\nCafé,0.001,-0.005,${cell}`)).toMatchObject([{ category: expected }]);
  });

  test('gives a stop the name of the nearest road', async () => {
    expect(await readStops('name,lat,lng\nCafé,0.001,-0.005')).toMatchObject([{ roadName: 'Palm Avenue' }]);
  });

  test.each([
    ['a stop off campus', 'Gate,0.001,-0.02', 'stop "Gate" (lat 0.001, lng -0.02) is outside the campus boundary'],
    [
      'a stop far from a road',
      'Gate,0.003,-0.005',
      'stop "Gate" (lat 0.003, lng -0.005) is too far from a road: 232 m',
    ],
    [
      'swapped coordinates',
      'Gate,-0.005,0.001',
      'stop "Gate" (lat -0.005, lng 0.001) has latitude and longitude swapped',
    ],
    ['a duplicate name', 'CAFE,0.001,-0.004', 'duplicate stop name "CAFE", first used in row 3'],
    ['rounded coordinates', 'Gate,0.001,-0.005', 'stop "Gate" is rounded to the same position as row 3'],
    ['an empty name', ',0.001,-0.004', 'name: is empty'],
    ['an empty coordinate', 'Gate,0.001,', 'lng: must be decimal degrees from -180 to 180, received ""'],
  ])('names the row of %s', async (_description, row, expectedCause) => {
    const stops = readStops(`Campus stops\nname,lat,lng\nCafé,0.001,-0.005\n\n${row}`);

    await expect(stops).rejects.toThrow(`stops.csv, row 5: ${expectedCause}`);
  });

  test('rejects a name that is not UTF-8', async () => {
    const stops = readStops(Buffer.from('name,lat,lng\nCafé,0.001,-0.005', 'latin1'));

    await expect(stops).rejects.toThrow('row 2: name: is not UTF-8 text; save the file as CSV UTF-8');
  });

  test('rejects an unclosed quote instead of dropping the rows after it', async () => {
    await expect(readStops('name,lat,lng\nCafé,0.001,-0.005\n"Gate,0.001,-0.004\n')).rejects.toThrow(
      'stops.csv: Quote Not Closed',
    );
  });

  test('rejects a file without a header', async () => {
    await expect(readStops('Café,0.001,-0.005')).rejects.toThrow(
      'stops.csv: no header row names the columns name, lat, lng',
    );
  });

  test('rejects a file without stops', async () => {
    await expect(readStops('name,lat,lng\n')).rejects.toThrow('stops.csv: the file lists no stops');
  });
});

describe('boundary.geojson', () => {
  test.each([
    { type: 'Feature', geometry: POLYGON },
    { type: 'FeatureCollection', features: [{ type: 'Feature', geometry: POLYGON }] },
    { type: 'GeometryCollection', geometries: [POLYGON] },
    { type: 'MultiPolygon', coordinates: [[RING]] },
  ])('reads a $type', async (geoJson) => {
    expect(await readBoundary(geoJson)).toEqual({ type: 'MultiPolygon', coordinates: [[RING]] });
  });

  test.each([
    ['a marker', { type: 'Point', coordinates: RING[0] }],
    ['a feature without geometry', null],
  ])('ignores %s beside the polygon', async (_description, otherGeometry) => {
    const features = [otherGeometry, POLYGON].map((geometry) => ({
      type: 'Feature',
      geometry,
    }));

    expect(await readBoundary({ type: 'FeatureCollection', features })).toMatchObject({ coordinates: [[RING]] });
  });

  test('rejects projected coordinates with one line', async () => {
    const boundary = readBoundary({ type: 'Polygon', coordinates: [RING.map(([x, y]) => [x * 100_000, y * 100_000])] });

    await expect(boundary).rejects.toThrow(
      /^.*boundary\.geojson: position \[-1000, 0\] is not in degrees.*EPSG:4326\)$/,
    );
  });

  test('rejects a boundary that the map does not cover', async () => {
    const boundary = readBoundary({ type: 'Polygon', coordinates: [RING.map(([lng, lat]) => [lng, lat + 5])] });

    await expect(boundary).rejects.toThrow('boundary.geojson: the map has no road inside this boundary');
  });

  test('rejects a line', async () => {
    const boundary = readBoundary({ type: 'Feature', geometry: { type: 'LineString', coordinates: RING } });

    await expect(boundary).rejects.toThrow('boundary.geojson: the file has no Polygon or MultiPolygon');
  });

  test('rejects swapped coordinates', async () => {
    const boundary = readBoundary({ type: 'Polygon', coordinates: [RING.map((position) => position.toReversed())] });

    await expect(boundary).rejects.toThrow('boundary.geojson: latitude and longitude are swapped');
  });
});

describe('campus.json', () => {
  test('names the field of an invalid value', async () => {
    const directory = await createCampusDirectoryWithSettings({
      offCampus: { seatPricePesewas: 18.5, minSeatCount: 3 },
    });

    await expect(readCampusDirectory(directory)).rejects.toThrow(
      'campus.json: offCampus.seatPricePesewas: must be a whole number of pesewas',
    );
  });

  test('rejects a price that is written in cedis', async () => {
    const directory = await createCampusDirectoryWithSettings({ offCampus: { seatPricePesewas: 18, minSeatCount: 3 } });

    await expect(readCampusDirectory(directory)).rejects.toThrow('seatPricePesewas: must be at least 100 pesewas');
  });

  test('reads a file with a byte-order mark', async () => {
    const directory = await createDirectory({ 'campus.json': `\uFEFF${await readSampleCampusFile('campus.json')}` });

    expect((await readCampusDirectory(directory)).config.slug).toBe('sample');
  });
});

describe('the map', () => {
  test('leaves out roads far from the campus', async () => {
    const { map } = await readCampusDirectory(await createDirectory());

    expect(map.roads).toMatchObject([
      { kind: 'minor', name: 'Palm Avenue' },
      { kind: 'major', name: null },
    ]);
  });

  test.each(['parks', 'water', 'buildings'] as const)('includes %s', async (layerName) => {
    const { map } = await readCampusDirectory(await createDirectory());

    expect(map[layerName]).toHaveLength(1);
  });

  test('is required', async () => {
    const directory = await createDirectory();
    await rm(path.join(directory, 'map.osm'));

    await expect(readCampusDirectory(directory)).rejects.toThrow('neither map.osm nor map.osm.pbf exists');
  });

  test('is rejected as ambiguous when both formats exist', async () => {
    const directory = await createDirectory({ 'map.osm.pbf': '' });

    await expect(readCampusDirectory(directory)).rejects.toThrow('both map.osm and map.osm.pbf exist');
  });
});

test('reports the problems of all files at once', async () => {
  const directory = await createDirectory({
    'campus.json': '{',
    'map.osm': '<osm>',
    'stops.csv': 'name,lat,lng\nGate,1,1',
  });

  await expect(readCampusDirectory(directory)).rejects.toThrow(
    /campus\.json: .*\n.*map\.osm: .*\n.*stops\.csv, row 2: /,
  );
});

test('rejects the path of a file', async () => {
  const filePath = path.join(await createDirectory(), 'campus.json');

  await expect(readCampusDirectory(filePath)).rejects.toThrow(/^.*campus\.json: no directory exists at this path$/);
});
