import type { Database } from '@campus-ride/server/database/schema';
import { getBooking } from '@campus-ride/server/features/bookings/queries';

/** A simulated driver cannot ask the rider for the code, and the driver API never returns it. */
export async function getPickupCode(database: Database, bookingId: string): Promise<string> {
  return (await getBooking(database, bookingId)).pickupCode;
}
