import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './schema.ts';
import { createTypeParsers } from './type-parsers.ts';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

/** In milliseconds. An omitted timeout has the database's setting, which is unlimited by default. */
export type DatabaseTimeouts = Pick<
  PoolConfig,
  'lock_timeout' | 'statement_timeout' | 'idle_in_transaction_session_timeout'
>;

/**
 * A frozen process can still receive a lock for `lock_timeout`, and then hold it until its idle transaction is ended.
 * Together these are shorter than an app's request timeout of 15 s.
 */
const SERVER_TIMEOUTS: DatabaseTimeouts = {
  lock_timeout: 4 * SECOND_MS,
  idle_in_transaction_session_timeout: 8 * SECOND_MS,
  statement_timeout: 30 * SECOND_MS,
};

/**
 * For operator commands and bulk loads, which may wait and run for any time. The one limit leaves room to compute
 * between statements, and ends the transaction of a suspended command that holds a campus lock.
 */
export const BATCH_TIMEOUTS: DatabaseTimeouts = { idle_in_transaction_session_timeout: MINUTE_MS };

export function connectDatabase(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
  timeouts = SERVER_TIMEOUTS,
): Kysely<Tables> {
  const pool = new Pool({
    ...timeouts,
    connectionString: databaseUrl,
    types: createTypeParsers(),
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compiles a costly statement on every run, which takes longer than it saves. `options` would replace PGOPTIONS.
    onConnect: (client): unknown => client.query('set jit = off'),
  });

  // An `error` event with no listener terminates the process. The pool listens only to its idle clients.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
