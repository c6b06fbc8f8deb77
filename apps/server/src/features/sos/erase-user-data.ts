import type { SosDetails } from '@campus-ride/domain/sos/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';

const ERASED_DETAILS: SosDetails = { locationName: null, car: null, trip: null };

/** The time of each alert stays in the operator's log. */
export async function eraseSosDetails({ database }: TransactionContext, userId: string): Promise<void> {
  await database
    .updateTable('sosEvents')
    .set({
      position: null,
      details: JSON.stringify(ERASED_DETAILS),
      contactName: null,
      contactPhone: null,
      linkToken: null,
    })
    .where('actorId', '=', userId)
    .execute();
}
