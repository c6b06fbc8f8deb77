import fs from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { inspect } from 'node:util';
import type { Kysely } from 'kysely';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Tables } from './schema.ts';

const provider = new FileMigrationProvider({
  fs,
  path,
  migrationFolder: fileURLToPath(new URL('migrations', import.meta.url)),
  // On Windows, import() rejects an absolute file path.
  import: (filePath): Promise<unknown> => import(pathToFileURL(filePath).href),
});

/** The migrator holds an advisory lock, so several processes may call this at once. */
export async function migrateDatabase(database: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db: database.withoutPlugins(), provider });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const reason = error instanceof Error ? error.message : inspect(error);
  throw new Error(`database migration failed: ${reason}`, { cause: error });
}
