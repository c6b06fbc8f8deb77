import { fetchUpcomingBookings } from './bookings.ts';
import type { TestUser } from './users.ts';

// The clock starts on Monday 11 January at 09:41.
export const TUESDAY_RIDE_AT = '2027-01-12T07:30:00.000Z';
export const WEDNESDAY_RIDE_AT = '2027-01-13T07:30:00.000Z';

export async function fetchPickupTimes(rider: TestUser) {
  return (await fetchUpcomingBookings(rider)).map((booking) => booking.scheduledFor);
}
