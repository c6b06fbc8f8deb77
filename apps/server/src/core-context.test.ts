import { cloneTemplateDatabase, createTestDatabase } from '@campus-ride/test-support/test-database';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { closeCoreContext, openCoreContext } from './core-context.ts';
import { createLogger } from './create-logger.ts';
import { BATCH_TIMEOUTS, connectDatabase, type DatabaseTimeouts } from './database/connect-database.ts';

const logger = createLogger('error');

const TIMEOUTS_EXPRESSION = sql`jsonb_build_object(
  'lock', current_setting('lock_timeout'),
  'statement', current_setting('statement_timeout'),
  'idleTransaction', current_setting('idle_in_transaction_session_timeout')
)`;

async function openContext(databaseUrl: string, timeouts?: DatabaseTimeouts) {
  const context = await openCoreContext({ databaseUrl, poolSize: 1, logger, timeouts });
  onTestFinished(() => closeCoreContext(context));
  return context;
}

test.for([
  { user: 'a server', timeouts: undefined, expected: { lock: '4s', statement: '30s', idleTransaction: '8s' } },
  { user: 'a command', timeouts: BATCH_TIMEOUTS, expected: { lock: '0', statement: '0', idleTransaction: '1min' } },
])('each pool of $user has the timeouts $expected', async ({ timeouts, expected }) => {
  const { url, drop } = await cloneTemplateDatabase();
  onTestFinished(drop);

  const { database, sosDatabase, routingDatabase } = await openContext(url, timeouts);

  for (const pool of [database, sosDatabase, routingDatabase]) {
    expect(await pool.selectNoFrom(TIMEOUTS_EXPRESSION.as('timeouts')).execute()).toEqual([{ timeouts: expected }]);
  }
});

test('statements are not JIT-compiled', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await using database = connectDatabase(url, 1, logger);

  const { rows } = await sql`show jit`.execute(database);

  expect(rows).toEqual([{ jit: 'off' }]);
});

test('migrations run without timeouts', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  await using database = connectDatabase(url, 1, logger);
  // The migrator inserts a row for each migration, and the default records the settings of its connection.
  await sql`
    create table kysely_migration (name text primary key, timestamp text, timeouts jsonb default ${TIMEOUTS_EXPRESSION})
  `.execute(database);

  await openContext(url);

  expect(await database.selectFrom('kyselyMigration').select('timeouts').distinct().execute()).toEqual([
    { timeouts: { lock: '0', statement: '0', idleTransaction: '0' } },
  ]);
});
