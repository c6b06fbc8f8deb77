import type { TransactionContext } from '../../database/run-in-transaction.ts';

/** Requires the driver to be off duty, so that none of their offers is open. */
export async function eraseOffers({ database }: TransactionContext, userId: string): Promise<void> {
  await database.deleteFrom('offers').where('driverId', '=', userId).execute();
}
