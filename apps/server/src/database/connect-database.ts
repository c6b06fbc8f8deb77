import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './schema.ts';
import { createTypeParsers } from './type-parsers.ts';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

export function connectDatabase(databaseUrl: string, poolSize: number, logger: Logger): Kysely<Tables> {
  const pool = new Pool({
    connectionString: databaseUrl,
    types: createTypeParsers(),
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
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
