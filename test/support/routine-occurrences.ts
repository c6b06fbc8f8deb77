import { advanceClock } from './advance-clock.ts';
import { fetchUpcomingBookings } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';

// The clock starts on Monday 11 January at 09:41.
export const TUESDAY_RIDE_AT = '2027-01-12T07:30:00.000Z';
export const WEDNESDAY_RIDE_AT = '2027-01-13T07:30:00.000Z';

export function advanceClockTo(app: TestApp, timestamp: string) {
  return advanceClock(app, Date.parse(timestamp) - app.jobClock.now());
}

export async function fetchPickupTimes(rider: TestUser) {
  return (await fetchUpcomingBookings(rider)).map((booking) => booking.scheduledFor);
}
