import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { deleteDriverPhoto } from './driver-photos.ts';
import { markDriverChanged } from './mark-driver-changed.ts';
import { isActiveDriver } from './queries.ts';

/** Requires the driver to be off duty. The row remains, without the plate that identifies its owner, because past rides reference it. */
export async function eraseDriver(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  if (await isActiveDriver(database, userId)) {
    await markDriverChanged(transaction, userId, { suspendedAt: transaction.now });
  }

  await database
    .updateTable('drivers')
    .set({ plate: '', licenseExpiresOn: null, insuranceExpiresOn: null })
    .where('userId', '=', userId)
    .execute();
  await deleteDriverPhoto(database, userId);
  await database.deleteFrom('driverPositions').where('driverId', '=', userId).execute();
}
