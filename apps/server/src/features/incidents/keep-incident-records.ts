import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { recordOpenRides } from './record-open-rides.ts';

/** Call before an account's identity and positions are erased, so that its incidents have a complete copy. */
export async function keepIncidentRecords({ database }: TransactionContext, userId: string): Promise<void> {
  await recordOpenRides(database, userId);
  // The account's SMS messages are deleted with it. Of those in a timeline, only the status stays.
  await database
    .updateTable('smsMessages')
    .set({ accountId: null, recipient: '' })
    .where('accountId', '=', userId)
    .where('status', '<>', 'queued')
    .where('id', 'in', database.selectFrom('incidentEvents').select('smsId'))
    .execute();
}
