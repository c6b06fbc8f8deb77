import { readdirSync } from 'node:fs';
import { createTestDatabase } from '@campus-ride/test-support/test-database';
import { expect, onTestFinished, test } from 'vitest';
import { closeCoreContext, openCoreContext } from '../core-context.ts';
import { createLogger } from '../create-logger.ts';
import { createQueues } from '../jobs/create-queues.ts';
import { WORKERS } from '../workers.ts';
import { connectDatabase } from './connect-database.ts';
import { migrateDatabase } from './migrate-database.ts';

async function openContextWithQueues(databaseUrl: string) {
  const context = await openCoreContext({ databaseUrl, poolSize: 1, logger: createLogger('error') });
  onTestFinished(() => closeCoreContext(context));
  await createQueues(context.jobQueue, WORKERS);
  return context;
}

test('three servers that start at once on an empty database apply each migration once', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  const [context] = await Promise.all(Array.from({ length: 3 }, () => openContextWithQueues(database.url)));

  const appliedMigrations = await context.database.selectFrom('kyselyMigration').select('name').execute();
  expect(appliedMigrations).toHaveLength(readdirSync(new URL('migrations', import.meta.url)).length);
});

test('a failed migration names its cause', async () => {
  await using database = connectDatabase('postgres://127.0.0.1:1/rides', 1, createLogger('silent'));

  await expect(migrateDatabase(database)).rejects.toThrow('database migration failed: connect ECONNREFUSED');
});

test('no two migrations have the same number', () => {
  const numbers = readdirSync(new URL('migrations', import.meta.url)).map((fileName) => fileName.split('-')[0]);

  expect(numbers).toEqual([...new Set(numbers)]);
});
