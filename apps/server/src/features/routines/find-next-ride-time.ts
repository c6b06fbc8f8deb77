import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { listUnbookedOccurrences, listUpcomingRoutineBookings } from './queries.ts';

// Also bounds how far ahead a rider can skip.
const SEARCH_HORIZON_MS = 70 * DAY_MS;

/** The pickup time of the routine's next ride, whether or not it is booked yet. */
export async function findNextRideTime(
  context: { database: Database; now: Date },
  routine: RoutineRow,
): Promise<Date | null> {
  if (routine.status === 'paused') return null;

  const [booking] = await listUpcomingRoutineBookings(context.database, routine.id);
  if (booking) return booking.scheduledFor;

  const [rideAt] = await listUnbookedOccurrences(context, routine, SEARCH_HORIZON_MS);
  return rideAt ?? null;
}
