import { readdir } from 'node:fs/promises';
import type { Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Tables } from './schema.ts';

const MIGRATIONS_URL = new URL('migrations/', import.meta.url);

// Kysely's FileMigrationProvider imports file paths, which Node rejects on Windows.
async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_URL)) {
    migrations[fileName.replace(/\.ts$/, '')] = (await import(new URL(fileName, MIGRATIONS_URL).href)) as Migration;
  }
  return migrations;
}

/** The migrator holds an advisory lock, so several processes may call this at once. */
export async function migrateDatabase(database: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db: database.withoutPlugins(), provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
