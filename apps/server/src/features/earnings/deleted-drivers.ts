import { ApiError } from '@campus-ride/domain/api/api-error';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

interface UnpaidDriver {
  driverId: string;
  payoutPhone: string | null;
  lastPostedAt: Date;
}

/** Payouts are outside the ledger, so any driver with a completed trip may be owed money. Does nothing for others. */
export async function saveDriverPayoutPhone(database: Database, userId: string, payoutPhone: string): Promise<void> {
  const charges = database.selectFrom('settledCharges').select('bookingId').where('driverId', '=', userId);
  await database
    .updateTable('drivers')
    .set({ payoutPhone })
    .where('userId', '=', userId)
    .where((builder) => builder.exists(charges))
    .execute();
}

export function listUnpaidDeletedDrivers(database: Database): Promise<UnpaidDriver[]> {
  return database
    .selectFrom('drivers')
    .innerJoin('settledCharges', 'driverId', 'drivers.userId')
    .select(['driverId', 'payoutPhone', sql<Date>`max(posted_at)`.as('lastPostedAt')])
    .where('payoutPhone', 'is not', null)
    .groupBy(['driverId', 'payoutPhone'])
    .orderBy('lastPostedAt')
    .execute();
}

/** Erases the payout number. */
export async function markDeletedDriverPaid(database: Database, driverId: string): Promise<void> {
  await database
    .updateTable('drivers')
    .set({ payoutPhone: null })
    .where('userId', '=', driverId)
    .where('payoutPhone', 'is not', null)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `no unpaid deleted driver has id ${driverId}`));
}
