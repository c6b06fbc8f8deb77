import type { DatabaseTransaction } from '../../database/schema.ts';
import type { DebtRow } from '../../database/tables/corrections.ts';
import { lockCampusAndBooking, lockCampuses } from '../booking-records/lock-booking.ts';
import { getDebt, listOutstandingDebts } from '../debt-records/queries.ts';
import { lockWallet } from '../wallet-records/queries.ts';

/** Locks the debt's booking, if it has one, and its rider's wallet. */
export async function lockDebt(database: DatabaseTransaction, debtId: string): Promise<DebtRow> {
  const { bookingId, userId } = await getDebt(database, { id: debtId });
  if (bookingId) await lockCampusAndBooking(database, bookingId);
  await lockWallet(database, userId);
  return getDebt(database, { id: debtId });
}

/** Locks the campuses of the user's outstanding debts, and then their wallet. */
export async function lockUserDebts(database: DatabaseTransaction, userId: string): Promise<void> {
  const debts = await listOutstandingDebts(database, { userId });
  const campusIds = debts.flatMap((debt) => debt.campusId ?? []);
  await lockCampuses(database, campusIds);
  await lockWallet(database, userId);
}
