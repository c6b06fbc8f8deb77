import { acquireAdvisoryLock } from '../../database/advisory-lock.ts';
import type { DatabaseTransaction } from '../../database/schema.ts';

/** Serialises one user's SOS events. It is not `lockUser`, which a booking holds while it waits for its campus. */
export async function lockSosActor(database: DatabaseTransaction, actorId: string): Promise<void> {
  await acquireAdvisoryLock(database, 'sos', actorId);
}
