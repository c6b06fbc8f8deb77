import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { closeCoreContext, openCoreContext } from '@campus-ride/server/core-context';
import { createLogger } from '@campus-ride/server/create-logger';
import { importCampus } from '@campus-ride/server/features/campuses/import-campus';
import { createQueues } from '@campus-ride/server/jobs/create-queues';
import { WORKERS } from '@campus-ride/server/workers';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/postgres-server.ts';

export const SAMPLE_CAMPUS_DIRECTORY = fileURLToPath(new URL('../../dev/sample-campus', import.meta.url));

export interface TestDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

/** The database is empty unless `templateName` is given. */
export async function createTestDatabase(templateName?: string): Promise<TestDatabase> {
  const name = `campus_ride_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, templateName);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Runs once per test run. Worker processes inherit the template's name through the environment. */
export async function createTemplateDatabase(): Promise<TestDatabase> {
  const template = await createTestDatabase();
  const context = await openCoreContext({ databaseUrl: template.url, poolSize: 1, logger: createLogger('error') });
  await createQueues(context.jobQueue, WORKERS);
  await importCampus(context.database, SAMPLE_CAMPUS_DIRECTORY);
  await closeCoreContext(context);

  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template;
}

/** Returns a migrated database that holds the sample campus. */
export function cloneTemplateDatabase(): Promise<TestDatabase> {
  return createTestDatabase(process.env.TEST_TEMPLATE_DATABASE);
}
