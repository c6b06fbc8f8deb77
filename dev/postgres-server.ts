import { loadEnvironmentFile } from '@campus-ride/server/load-environment-file';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/campus_ride_dev';

function getDevelopmentDatabaseUrl(): string {
  loadEnvironmentFile();
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

/** Returns the URL of another database on the development database's server. */
export function getDatabaseUrl(databaseName: string): string {
  return getDevelopmentDatabaseUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Every PostgreSQL installation has the `postgres` database, from which others are created and dropped. */
export function getMaintenanceDatabaseUrl(): string {
  return getDatabaseUrl('postgres');
}

/** Returns the row count. */
async function executeMaintenanceSql(statement: string, values: string[] = []): Promise<number> {
  const client = new Client(getMaintenanceDatabaseUrl());
  await client.connect();
  try {
    const { rowCount } = await client.query(statement, values);
    return rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<void> {
  await executeMaintenanceSql(
    `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await executeMaintenanceSql(`drop database ${escapeIdentifier(databaseName)} with (force)`);
}

/** Creates the development database if it is missing, and returns its URL. */
export async function ensureDevelopmentDatabase(): Promise<string> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const rowCount = await executeMaintenanceSql('select from pg_database where datname = $1', [databaseName]);
  if (rowCount === 0) await createDatabase(databaseName);
  return databaseUrl;
}
