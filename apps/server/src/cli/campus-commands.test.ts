import { createCampusDirectory, readSampleCampusFile } from '@campus-ride/test-support/campus-directory';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

const STOPS = 'name,lat,lng,category\nUnity Hall,7.413945,-0.366614,residence\n';

test('campus check prints the stops without a database', async () => {
  const directory = await createCampusDirectory({ 'stops.csv': STOPS });

  const output = await runOperatorCommand(null, ['campus', 'check', directory]);

  expect(output).toMatch(/Unity Hall.*7\.413945.*-0\.366614.*residence/);
});

test('campus import prints the new version', async ({ app }) => {
  const directory = await createCampusDirectory({ 'stops.csv': STOPS });

  const output = await runOperatorCommand(app, ['campus', 'import', directory]);

  expect(output).toBe('Imported Sample Campus as version 2 (live). Stops: 1.');
});

test.for(['check', 'import'])('campus %s warns of conditional access', async (command, { app }) => {
  const conditionalTag = '<tag k="access:conditional" v="no @ (22:00-05:00)"/>';
  const map = (await readSampleCampusFile('map.osm')).replace(
    /<tag k="highway" v="residential"/,
    `${conditionalTag}$&`,
  );

  const output = await runOperatorCommand(app, ['campus', command, await createCampusDirectory({ 'map.osm': map })]);

  expect(output).toMatch(/^Warning: way .* has access:conditional=/);
});
