import type { Updateable } from 'kysely';
import { z } from 'zod';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DriversTable } from '../../database/tables/drivers.ts';
import { defineTopic } from '../../realtime/topic.ts';

/** The event id is a driver id. */
export const driverChangedTopic = defineTopic('driverChanged', z.object({ version: z.int() }));

/** Raises the version of the driver's state, applies `changes`, and has their sockets send the new state. */
export async function markDriverChanged(
  transaction: TransactionContext,
  driverId: string,
  changes: Updateable<DriversTable> = {},
): Promise<void> {
  const { stateVersion } = await transaction.database
    .updateTable('drivers')
    .set((builder) => ({ ...changes, stateVersion: builder('stateVersion', '+', 1) }))
    .where('userId', '=', driverId)
    .returning('stateVersion')
    .executeTakeFirstOrThrow();
  transaction.publishAfterCommit(driverChangedTopic, driverId, { version: stateVersion });
}
