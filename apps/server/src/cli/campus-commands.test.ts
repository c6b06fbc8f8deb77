import { truncate } from 'node:fs/promises';
import {
  createCampusDirectory,
  createCampusDirectoryWithSettings,
  createTestDirectory,
  readSampleCampusFile,
} from '@campus-ride/test-support/campus-directory';
import { editTestCampus, findTestStop, saveTestStop } from '@campus-ride/test-support/campus-edits';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { test } from '@campus-ride/test-support/server-test';
import { listTestAuditEntries } from '@campus-ride/test-support/staff';
import { describe, expect } from 'vitest';
import { getCampusConfig } from '../features/campus-management/get-campus-config.ts';

const STOPS = 'name,lat,lng,category\nUnity Hall,7.413945,-0.366614,residence\n';

test('campus check prints the stops without a database', async () => {
  const directory = await createCampusDirectory({ 'stops.csv': STOPS });

  const output = await runOperatorCommand(null, ['campus', 'check', directory]);

  expect(output).toMatch(/Unity Hall.*7\.413945.*-0\.366614.*residence/);
});

test('campus import prints the new version', async ({ app }) => {
  const directory = await createCampusDirectory({ 'stops.csv': STOPS });

  const output = await runOperatorCommand(app, ['campus', 'import', directory, '--yes']);

  expect(output).toContain('Imported Sample Campus as version 2 (live). Stops: 1.');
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

async function createDirectoryWithEdit(fileName: string, pattern: string | RegExp, replacement: string) {
  return createCampusDirectory({ [fileName]: (await readSampleCampusFile(fileName)).replace(pattern, replacement) });
}

function runImport(app: TestApp, directory: string, ...flags: string[]) {
  return runOperatorCommand(app, ['campus', 'import', directory, ...flags]);
}

describe('campus import', () => {
  test('says that the same files change nothing', async ({ app }) => {
    expect(await runImport(app, await createCampusDirectory())).toMatch(/^No changes/);
  });

  test('prints a changed setting', async ({ app }) => {
    expect(await runImport(app, await createCampusDirectoryWithSettings({ maxDetourMin: 5 }))).toContain(
      'maxDetourMin: 8 min → 5 min',
    );
  });

  test('prints how far a stop moves', async ({ app }) => {
    const directory = await createDirectoryWithEdit('stops.csv', '7.413945,-0.366614', '7.414565,-0.364973');

    expect(await runImport(app, directory, '--yes')).toContain('Unity Hall: moved 194 m');
  });

  test.for([
    ['an unknown key', 'campus.json', '"live"', '"comission": 5, "live"', 'the unknown key "comission"'],
    ['an unknown nested key', 'campus.json', '"ownCar"', '"night": 900, "ownCar"', '"faresPesewas.short.night"'],
    [
      'a shared fare above the own car',
      'campus.json',
      '"sharedSolo": 800',
      '"sharedSolo": 9000',
      '(GH₵90) costs more than an own car (GH₵14)',
    ],
    ['a removed stop', 'stops.csv', /Unity Hall.*\n/, '', 'It removes 1 stop'],
    ['a moved stop', 'stops.csv', '7.413945,-0.366614', '7.414565,-0.364973', 'It moves 1 stop'],
  ])('needs --yes for %s', async ([, fileName, pattern, replacement, expected], { app }) => {
    await expect(runImport(app, await createDirectoryWithEdit(fileName, pattern, replacement))).rejects.toThrow(
      expected,
    );
  });

  test('stores nothing while it needs --yes', async ({ app }) => {
    await expect(runImport(app, await createCampusDirectory({ 'stops.csv': STOPS }))).rejects.toThrow('--yes');

    expect(await findTestStop(app, 'Main Library')).toBeDefined();
  });

  test('needs --yes to overwrite an edited setting', async ({ app }) => {
    await editTestCampus(app, { maxDetourMin: 5 });

    await expect(runImport(app, await createCampusDirectory())).rejects.toThrow('a console edit of maxDetourMin');
  });

  test('needs --yes to overwrite an edited stop', async ({ app }) => {
    await saveTestStop(app, 'Unity Hall', { name: 'Unity Court' });

    await expect(runImport(app, await createCampusDirectory())).rejects.toThrow(
      'a console edit of the stop Unity Hall',
    );
  });

  test('clears the mark of an edit that it has overwritten', async ({ app }) => {
    await editTestCampus(app, { maxDetourMin: 5 });
    await runImport(app, await createCampusDirectory(), '--yes');

    expect(await runImport(app, await createCampusDirectoryWithSettings({ maxDetourMin: 6 }))).toContain('Imported');
  });

  test('keeps an edited setting that the file omits', async ({ app }) => {
    await editTestCampus(app, { allowedEmailDomains: ['ug.edu.gh'] });

    await runImport(app, await createCampusDirectory());

    expect(await getCampusConfig(app.context.database, app.campusId)).toMatchObject({
      allowedEmailDomains: ['ug.edu.gh'],
    });
  });

  test('stores the aliases column', async ({ app }) => {
    const stops = 'name,lat,lng,aliases\nUnity Hall,7.413945,-0.366614,"Conti; Twin Towers, UH"';

    await runImport(app, await createCampusDirectory({ 'stops.csv': stops }), '--yes');

    expect(await findTestStop(app, 'Unity Hall')).toMatchObject({ aliases: ['Conti', 'Twin Towers', 'UH'] });
  });

  test('keeps the stored aliases when the file has no such column', async ({ app }) => {
    await saveTestStop(app, 'Unity Hall', { aliases: ['Conti'] });

    await runImport(app, await createCampusDirectory({ 'stops.csv': STOPS }), '--yes');

    expect(await findTestStop(app, 'Unity Hall')).toMatchObject({ aliases: ['Conti'] });
  });

  test('still needs --yes to overwrite edited aliases that an earlier import kept', async ({ app }) => {
    await saveTestStop(app, 'Unity Hall', { aliases: ['Conti'] });
    await runImport(app, await createCampusDirectory({ 'stops.csv': STOPS }), '--yes');
    const directory = await createCampusDirectory({ 'stops.csv': STOPS.replace('category', 'category,aliases') });

    await expect(runImport(app, directory)).rejects.toThrow('a console edit of the stop Unity Hall');
  });

  test('is audited', async ({ app }) => {
    await runImport(app, await createCampusDirectoryWithSettings({ commissionPercent: 15 }), '--reason', 'New term');

    expect(await listTestAuditEntries(app)).toMatchObject([
      { action: 'campus.import', reason: 'New term', details: { commission: '0% → 15%' } },
    ]);
  });
});

test.for([
  ['column', STOPS.replace('category', 'landmark_type'), 'the column "landmark_type" is ignored'],
  ['category', STOPS.replace('residence', 'chapel'), 'row 2: the category "chapel" is not one of'],
  ['value', STOPS.replace('residence', 'residence,Conti'), 'row 2: the value "Conti" has no column header'],
])('campus check names an ignored %s', async ([, stops, expected]) => {
  const directory = await createCampusDirectory({ 'stops.csv': stops });

  expect(await runOperatorCommand(null, ['campus', 'check', directory])).toContain(expected);
});

test('campus check refuses a map by its size, which is too large to read', async () => {
  const directory = await createCampusDirectory();
  await truncate(`${directory}/map.osm`, 5_000_000_000);

  await expect(runOperatorCommand(null, ['campus', 'check', directory])).rejects.toThrow('the map is 5000 MB');
});

describe('campus export', () => {
  test("writes files that hold the console's edits", async ({ app }) => {
    await editTestCampus(app, {
      maxDetourMin: 5.5,
      serviceHours: [{ weekday: 5, opensAt: '08:00', closesAt: '02:00' }],
    });
    await saveTestStop(app, '=Annex', { aliases: ['Back gate', 'Ɔdɔ'] });
    const directory = await createTestDirectory({});

    await runOperatorCommand(app, ['campus', 'export', 'sample', directory]);

    expect(await runImport(app, directory)).toContain('No changes.');
  });

  test('needs --yes to overwrite files', async ({ app }) => {
    const directory = await createTestDirectory({ 'stops.csv': STOPS });

    await expect(runOperatorCommand(app, ['campus', 'export', 'sample', directory])).rejects.toThrow(
      'already holds stops.csv',
    );
  });
});
