import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { sumAmounts } from '@campus-ride/domain/money/sum-amounts';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { getDriverBalance } from './driver-balance.ts';

interface UnpaidDriver {
  driverId: string;
  payoutPhone: string | null;
  lastPostedAt: Date;
}

/** Any driver with a completed trip may be owed money, by statement or by balance. Does nothing for others. */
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

/** Erases the payout number. Throws while the driver is still owed a balance, or a transfer could return one. */
export async function markDeletedDriverPaid(database: Database, driverId: string): Promise<void> {
  const pendingPayouts = await database
    .selectFrom('payouts')
    .select('amountPesewas')
    .where('userId', '=', driverId)
    .where('status', '=', 'pending')
    .where('refundDueId', 'is', null)
    .execute();
  const unpaidPesewas = (await getDriverBalance(database, driverId)) + sumAmounts(pendingPayouts);
  if (unpaidPesewas > 0) {
    throw new ApiError(
      'AMOUNT_OUT_OF_RANGE',
      `driver ${driverId} has not been paid ${formatCedis(unpaidPesewas)} of their balance`,
    );
  }

  await database
    .updateTable('drivers')
    .set({ payoutPhone: null })
    .where('userId', '=', driverId)
    .where('payoutPhone', 'is not', null)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', `no unpaid deleted driver has id ${driverId}`));
}
