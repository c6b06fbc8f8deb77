import type { Pass } from '@campus-ride/domain/passes/schemas';
import { selectPass } from '@campus-ride/domain/passes/select-pass';
import type { Database } from '../../database/schema.ts';
import { listActivePasses } from './queries.ts';

export interface PassTrip {
  userId: string;
  campusId: string;
  /** The booked pickup time. A pass that is valid then is honoured however late the driver is. */
  pickupAt: Date;
}

export async function findUsablePass(database: Database, trip: PassTrip): Promise<Pass | null> {
  return selectPass(await listActivePasses(database, trip.userId, trip.pickupAt), trip);
}
