import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { estimateOtherCarPickupSeconds } from '../offers/estimate-other-car.ts';
import { replaceDriver } from '../offers/rematch-bookings.ts';
import { notifyDriverStalled } from '../rides/notify-riders.ts';
import { measureStall } from './measure-stall.ts';
import { getMatchTime, listRideBookings } from './queries.ts';
import type { RideSnapshot } from './ride-snapshot.ts';

const PROMPT_TIMEOUT_MS = 3 * MINUTE_MS;
const REMATCH_TIMEOUT_MS = 5 * MINUTE_MS;

async function setStallStatus(
  transaction: TransactionContext,
  driverId: string,
  booking: BookingRow,
  stallStatus: BookingRow['stallStatus'],
): Promise<void> {
  if (booking.stallStatus === stallStatus) return;

  await updateBooking(transaction, booking.id, { stallStatus });
  await markDriverChanged(transaction, driverId);
  if (stallStatus === 'riderNotified') await notifyDriverStalled(transaction, booking);
  if (stallStatus === 'driverPrompted') {
    await notifyUser(transaction, driverId, {
      kind: 'driverDelayed',
      title: 'Are you on your way?',
      body: `A rider is waiting at ${booking.pickup.name}. Head there now, or the pickup may go to another driver.`,
      target: { type: 'drive' },
    });
  }
}

async function checkPickup(
  transaction: TransactionContext,
  snapshot: RideSnapshot,
  booking: BookingRow,
): Promise<void> {
  const { database, now } = transaction;
  const { driverId } = snapshot.ride;
  const stall = measureStall(snapshot, booking.id, now);
  if (!stall) return setStallStatus(transaction, driverId, booking, null);

  const matchedAt = await getMatchTime(database, booking.id);
  const stalledMs = now.getTime() - Math.max(stall.startedAt.getTime(), matchedAt.getTime());
  if (stalledMs < PROMPT_TIMEOUT_MS) return setStallStatus(transaction, driverId, booking, null);
  if (stalledMs < REMATCH_TIMEOUT_MS) return setStallStatus(transaction, driverId, booking, 'driverPrompted');

  // Each further second of the stall counts against the car, so that one parked near the pickup cannot keep it for ever.
  const expectedSeconds = stall.drivingSeconds + (stalledMs - REMATCH_TIMEOUT_MS) / SECOND_MS;
  const otherCarSeconds = await estimateOtherCarPickupSeconds(transaction, booking);
  if (otherCarSeconds !== null && otherCarSeconds <= expectedSeconds) {
    return replaceDriver(transaction, driverId, booking, 'driverStalled');
  }
  return setStallStatus(transaction, driverId, booking, 'riderNotified');
}

/** Prompts a driver who is not approaching a pickup that is due, and then matches it again or tells its riders. */
export async function checkPickupProgress(transaction: TransactionContext, snapshot: RideSnapshot): Promise<void> {
  const bookings = await listRideBookings(transaction.database, snapshot.ride.id, ['matched', 'driverArriving']);
  for (const booking of bookings) await checkPickup(transaction, snapshot, booking);
}
