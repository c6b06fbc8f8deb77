import { calculateNetEarnings } from '@campus-ride/domain/earnings/calculate-earnings';
import type { Database } from '../../database/schema.ts';
import { getBooking, listCharges } from './queries.ts';

export async function getNetEarnings(database: Database, bookingId: string): Promise<number> {
  return calculateNetEarnings(await getBooking(database, bookingId), await listCharges(database, bookingId));
}
