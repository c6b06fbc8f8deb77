import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { SAMPLE_CAMPUS_DIRECTORY } from './test-database.ts';

/** The content of each file by its name. */
type Files = Record<string, string | Buffer>;

/** The directory is removed when the test ends. */
export async function createTestDirectory(files: Files) {
  const directory = await mkdtemp(path.join(tmpdir(), 'campus-ride-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const [fileName, content] of Object.entries(files)) await writeFile(path.join(directory, fileName), content);
  return directory;
}

/** A copy of the sample campus in which `files` replace the originals. */
export async function createCampusDirectory(files: Files = {}) {
  const directory = await createTestDirectory(files);
  await cp(SAMPLE_CAMPUS_DIRECTORY, directory, { recursive: true, force: false });
  return directory;
}

export function readSampleCampusFile(fileName: string) {
  return readFile(path.join(SAMPLE_CAMPUS_DIRECTORY, fileName), 'utf8');
}

/** A copy of the sample campus in which `settings` replace top-level values of campus.json. */
export async function createCampusDirectoryWithSettings(settings: object) {
  const sampleSettings: unknown = JSON.parse(await readSampleCampusFile('campus.json'));
  return createCampusDirectory({ 'campus.json': JSON.stringify(Object.assign({}, sampleSettings, settings)) });
}
