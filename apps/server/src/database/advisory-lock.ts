import { sql, type Expression, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from './schema.ts';

type LockKind = 'campus' | 'vehicle' | 'sos' | 'change' | 'signUp';

/** For a select list. The lock is held until the transaction ends, and is re-entrant. */
export function buildAdvisoryLock(kind: LockKind, key: string | Expression<string>): RawBuilder<unknown> {
  return sql`pg_advisory_xact_lock(hashtextextended(${sql.lit(`${kind}:`)} || ${key}::text, 0))`;
}

export async function acquireAdvisoryLock(
  database: DatabaseTransaction,
  kind: LockKind,
  key: string | Expression<string>,
): Promise<void> {
  await sql`select ${buildAdvisoryLock(kind, key)}`.execute(database);
}
