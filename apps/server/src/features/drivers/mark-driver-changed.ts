import { sql, type Expression, type UpdateObject } from 'kysely';
import { z } from 'zod';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Tables } from '../../database/schema.ts';
import { defineTopic } from '../../realtime/topic.ts';

/** The event id is a driver id. */
export const driverChangedTopic = defineTopic('driverChanged', z.object({ version: z.int() }));

/** Raises the state version of each driver who matches `condition`, applies `changes`, and publishes the change. */
export async function markDriversChanged(
  transaction: TransactionContext,
  condition: Expression<boolean>,
  changes: UpdateObject<Tables, 'drivers'>,
): Promise<void> {
  const drivers = await transaction.database
    .updateTable('drivers')
    .set((builder) => ({ ...changes, stateVersion: builder('stateVersion', '+', 1) }))
    .where(condition)
    .returning(['userId', 'stateVersion'])
    .execute();
  for (const { userId, stateVersion } of drivers) {
    transaction.publishAfterCommit(driverChangedTopic, userId, { version: stateVersion });
  }
}

export function markDriverChanged(
  transaction: TransactionContext,
  driverId: string,
  changes: UpdateObject<Tables, 'drivers'> = {},
): Promise<void> {
  return markDriversChanged(transaction, sql`user_id = ${driverId}`, changes);
}
