import type { CoreContext } from '../../context.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { RideCheckRow } from '../../database/tables/rides.ts';
import type { TrackingLinkRow } from '../../database/tables/tracking.ts';
import { getBooking, listPayerIds } from '../booking-records/queries.ts';
import { listRideChecks } from '../ride-checks/queries.ts';
import { LINK_LIFETIME_AFTER_RIDE_MS } from './tracking-links.ts';

export interface TrackedBooking {
  link: TrackingLinkRow;
  booking: BookingRow;
  /** The newest check, on a guest's link only. Whoever holds a shared link is not in the car. */
  rideCheck: RideCheckRow | undefined;
}

/** Returns null if the link is unknown, revoked or expired, or if its owner has left the booking's group. */
export async function findTrackedBooking(
  { database, clock }: CoreContext,
  token: string,
): Promise<TrackedBooking | null> {
  const link = await database.selectFrom('trackingLinks').selectAll().where('token', '=', token).executeTakeFirst();
  if (!link || !(await listPayerIds(database, link.bookingId)).includes(link.userId)) return null;

  const booking = await getBooking(database, link.bookingId);
  const [rideCheck] = link.kind === 'guest' ? await listRideChecks(database, booking.id) : [];
  // A drop-off that syncs late opens its check long after `endedAt`.
  const endTimeMs = Math.max(booking.endedAt?.getTime() ?? Infinity, rideCheck?.createdAt.getTime() ?? 0);
  return clock.now().getTime() < endTimeMs + LINK_LIFETIME_AFTER_RIDE_MS ? { link, booking, rideCheck } : null;
}
