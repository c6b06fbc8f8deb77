import type { Database } from '../../database/schema.ts';

export async function getDriverBalance(database: Database, driverId: string): Promise<number> {
  const row = await database
    .selectFrom('driverBalances')
    .select('balancePesewas')
    .where('driverId', '=', driverId)
    .executeTakeFirst();
  return row?.balancePesewas ?? 0;
}

/** When drivers' balances began. Null if no fare, or none of `driverId`, was posted earlier. */
export async function findCutoverTime(database: Database, driverId?: string): Promise<Date | null> {
  const cutover = await database.selectFrom('balanceCutover').select('cutoverAt').executeTakeFirst();
  if (!cutover || driverId === undefined) return cutover?.cutoverAt ?? null;

  const earlierCharge = await database
    .selectFrom('settledCharges')
    .select('bookingId')
    .where((builder) => builder.and({ driverId, isBeforeCutover: true }))
    .limit(1)
    .executeTakeFirst();
  return earlierCharge ? cutover.cutoverAt : null;
}
