import {
  createCampusDirectory,
  createCampusDirectoryWithSettings,
  readSampleCampusFile,
} from '@campus-ride/test-support/campus-directory';
import { createTestApp, type TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { getCampus } from './get-campus.ts';
import { importCampus } from './import-campus.ts';

async function importEditedFile(app: TestApp, fileName: string, pattern: string | RegExp, replacement: string) {
  const content = (await readSampleCampusFile(fileName)).replace(pattern, replacement);
  await importCampus(app.context.database, await createCampusDirectory({ [fileName]: content }));
}

function getStopRow(app: TestApp, name: string) {
  return app.context.database.selectFrom('stops').selectAll().where('name', '=', name).executeTakeFirstOrThrow();
}

test('keeps the campus id on a second import', async ({ app }) => {
  expect(await importCampus(app.context.database, await createCampusDirectory())).toBe(app.campusId);
});

test('creates a second campus for another slug', async ({ app }) => {
  const campusId = await importCampus(app.context.database, await createCampusDirectoryWithSettings({ slug: 'north' }));

  expect(campusId).not.toBe(app.campusId);
});

test('stores changed settings as the next version', async ({ app }) => {
  await importCampus(app.context.database, await createCampusDirectoryWithSettings({ maxDetourMin: 5 }));

  expect(await getCampus(app.context.database, app.campusId)).toMatchObject({ version: 2, maxDetourSeconds: 300 });
});

test('keeps the id of a stop that moved', async ({ app }) => {
  const { id } = await getStopRow(app, 'Unity Hall');

  await importEditedFile(app, 'stops.csv', /Unity Hall,[\d.]+/, 'Unity Hall,7.414');

  expect(await getStopRow(app, 'Unity Hall')).toMatchObject({ id, lat: 7.414 });
});

test('keeps the id of a stop that was renamed', async ({ app }) => {
  const { id } = await getStopRow(app, 'Unity Hall');

  await importEditedFile(app, 'stops.csv', 'Unity Hall', 'Harmony Hall');

  expect(await getStopRow(app, 'Harmony Hall')).toMatchObject({ id, isActive: true });
});

test('keeps the id of a renamed stop whose coordinates a spreadsheet rounded', async ({ app }) => {
  const { id } = await getStopRow(app, 'Unity Hall');

  await importEditedFile(app, 'stops.csv', 'Unity Hall,7.413945,-0.366614', 'Harmony Hall,7.41395,-0.36661');

  expect(await getStopRow(app, 'Harmony Hall')).toMatchObject({ id });
});

test('deactivates a stop that is no longer listed', async ({ app }) => {
  await importEditedFile(app, 'stops.csv', /^Unity Hall.*$/m, '');

  expect(await getStopRow(app, 'Unity Hall')).toMatchObject({ isActive: false });
});

test('hides a deactivated stop from the campus', async ({ app }) => {
  await importEditedFile(app, 'stops.csv', /^Unity Hall.*$/m, '');

  const { stops } = await getCampus(app.context.database, app.campusId);

  expect(stops.map((stop) => stop.name)).not.toContain('Unity Hall');
});

test('deactivates pass products that are no longer listed', async ({ app }) => {
  const passProducts = [{ slug: 'pass-7', kind: 'pass', dayCount: 7, pricePesewas: 9500 }];

  await importCampus(app.context.database, await createCampusDirectoryWithSettings({ passProducts }));

  const products = await app.context.database
    .selectFrom('passProducts')
    .select(['slug', 'isActive'])
    .orderBy('slug')
    .execute();
  expect(products).toEqual([
    { slug: 'bundle-10', isActive: false },
    { slug: 'bundle-30', isActive: false },
    { slug: 'pass-30', isActive: false },
    { slug: 'pass-7', isActive: true },
  ]);
});

test('changes nothing when a file is invalid', async ({ app }) => {
  const expected = await getCampus(app.context.database, app.campusId);

  await expect(importEditedFile(app, 'stops.csv', /Unity Hall,[\d.]+/, 'Unity Hall,8')).rejects.toThrow(
    'outside the campus',
  );

  expect(await getCampus(app.context.database, app.campusId)).toEqual(expected);
});

test('changes nothing when the last write fails', async () => {
  // The test alters the schema, so it cannot use the database that the `app` fixture shares.
  const app = await createTestApp();
  onTestFinished(app.close);
  const expected = await getCampus(app.context.database, app.campusId);
  await sql`alter table campus_maps add constraint reject_inserts check (false) not valid`.execute(
    app.context.database,
  );

  await expect(importEditedFile(app, 'stops.csv', 'Unity Hall', 'Harmony Hall')).rejects.toThrow('reject_inserts');

  expect(await getCampus(app.context.database, app.campusId)).toEqual(expected);
});

test('reuses the router while the campus is unchanged', async ({ app }) => {
  const { database, routerProvider } = app.context;
  const campus = await getCampus(database, app.campusId);

  const [first, second] = await Promise.all([
    routerProvider.getRouter(campus, null),
    routerProvider.getRouter(campus, null),
  ]);

  expect(first).toBe(second);
});

test('routes on the new roads without a restart', async ({ app }) => {
  const { database, routerProvider } = app.context;
  await routerProvider.getRouter(await getCampus(database, app.campusId), null);

  await importEditedFile(app, 'map.osm', /v="(primary|secondary|tertiary|residential|unclassified)"/g, 'v="service"');

  const router = await routerProvider.getRouter(await getCampus(database, app.campusId), null);
  const route = router.route(await getStopRow(app, 'Unity Hall'), await getStopRow(app, 'Main Library'));
  const speedKmh = route && (route.distanceMeters / route.durationSeconds) * 3.6;
  expect(speedKmh).toBeCloseTo(15, 1);
});
