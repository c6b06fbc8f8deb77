import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importCampus } from '@campus-ride/server/features/campuses/import-campus';
import sampleSettings from '../../dev/sample-campus/campus.json' with { type: 'json' };
import type { TestApp } from './create-test-app.ts';
import { SAMPLE_CAMPUS_DIRECTORY } from './test-database.ts';

interface CampusVariant {
  /** The default replaces the sample campus. Any other slug adds a campus. */
  slug?: string;
  isLive?: boolean;
  shortSharedSoloPesewas?: number;
  removedStopName?: string;
}

/** Imports a modified copy of the sample campus, and returns its id. */
export async function importTestCampus(app: TestApp, variant: CampusVariant) {
  const settings = structuredClone(sampleSettings);
  settings.slug = variant.slug ?? settings.slug;
  settings.live = variant.isLive ?? settings.live;
  settings.faresPesewas.short.sharedSolo = variant.shortSharedSoloPesewas ?? settings.faresPesewas.short.sharedSolo;
  const stopRows = (await readFile(path.join(SAMPLE_CAMPUS_DIRECTORY, 'stops.csv'), 'utf8'))
    .split('\n')
    .filter((row) => row.split(',')[0] !== variant.removedStopName);

  const directory = await mkdtemp(path.join(tmpdir(), 'campus-variant-'));
  try {
    await cp(SAMPLE_CAMPUS_DIRECTORY, directory, { recursive: true });
    await writeFile(path.join(directory, 'campus.json'), JSON.stringify(settings));
    await writeFile(path.join(directory, 'stops.csv'), stopRows.join('\n'));
    return await importCampus(app.context.database, directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
