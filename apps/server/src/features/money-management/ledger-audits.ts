import type { LedgerAudit } from '@campus-ride/domain/console/money';
import { sql } from 'kysely';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { isInScope, type CampusScope } from '../campuses/campus-scope.ts';
import { auditLedger } from '../ledger/audit-ledger.ts';

const MAX_STORED_VIOLATION_COUNT = 50;

/** Audits the ledger, stores the result for the console, and returns every violation. */
export function runLedgerAudit(context: CoreContext): Promise<string[]> {
  return runInTransaction(context, async ({ database, now }) => {
    // Each query reads the whole ledger, which can take longer than a request's statement timeout.
    await sql`set local statement_timeout = 0`.execute(database);
    const violations = await auditLedger(database);
    await database
      .insertInto('ledgerAudits')
      .values({
        checkedAt: now,
        violationCount: violations.length,
        violations: violations.slice(0, MAX_STORED_VIOLATION_COUNT),
      })
      .execute();
    return violations;
  });
}

/** The messages can name any campus's records, so they are returned only if `scope` has every campus. */
export async function findLatestLedgerAudit(database: Database, scope: CampusScope): Promise<LedgerAudit | null> {
  const audit = await database
    .selectFrom('ledgerAudits')
    .selectAll()
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!audit) return null;

  const campuses = await database.selectFrom('campuses').select('id').execute();
  const hasEveryCampus = campuses.every(({ id }) => isInScope(scope, id));
  return { ...audit, checkedAt: audit.checkedAt.toISOString(), violations: hasEveryCampus ? audit.violations : [] };
}
