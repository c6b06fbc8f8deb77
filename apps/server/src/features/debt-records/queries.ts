import { ApiError } from '@campus-ride/domain/api/api-error';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { DebtRow } from '../../database/tables/corrections.ts';
import { type CampusScope, buildScopeFilter } from '../campuses/campus-scope.ts';

const BLOCKING_DEBT_COUNT = 2;

export interface DebtDetails extends DebtRow {
  /** Of the booking or the payment. */
  supportReference: string;
  destinationName: string | null;
  riderName: string | null;
  riderPhone: string | null;
}

/** The debts that are neither paid nor waived, oldest first. */
export function listOutstandingDebts(
  database: Database,
  filter: CampusScope & { userId?: string },
): Promise<DebtDetails[]> {
  const query = database
    .selectFrom('debts')
    .innerJoin('users', 'users.id', 'debts.userId')
    .leftJoin('bookings', 'bookings.id', 'debts.bookingId')
    .leftJoin('paymentAttempts', 'reference', 'gatewayReference')
    .leftJoin('payments', 'payments.id', 'paymentId')
    .selectAll('debts')
    .select([
      sql<string>`coalesce(bookings.support_reference, payments.support_reference)`.as('supportReference'),
      sql<string | null>`bookings.drop_off ->> 'name'`.as('destinationName'),
      'users.name as riderName',
      'users.phone as riderPhone',
    ])
    .where('debts.closedAt', 'is', null)
    .where(buildScopeFilter(filter, 'debts.campusId'))
    .orderBy('debts.sequenceNumber');
  return (filter.userId ? query.where('debts.userId', '=', filter.userId) : query).execute();
}

export function getDebt(
  database: Database,
  filter: { id: string } | { bookingId: string; userId: string },
): Promise<DebtRow> {
  return database
    .selectFrom('debts')
    .selectAll()
    .where((builder) => builder.and(filter))
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `no debt matches ${JSON.stringify(filter)}`));
}

export async function isBlockedByDebts(database: Database, userId: string): Promise<boolean> {
  const undisputedDebts = await database
    .selectFrom('debts')
    .select('id')
    .where((builder) => builder.and({ userId, status: 'open' }))
    .execute();
  return undisputedDebts.length >= BLOCKING_DEBT_COUNT;
}

export async function assertBelowDebtLimit(database: Database, userId: string): Promise<void> {
  if (await isBlockedByDebts(database, userId)) {
    throw new ApiError('DEBT_LIMIT_REACHED', `user ${userId} has at least ${BLOCKING_DEBT_COUNT} undisputed debts`);
  }
}
