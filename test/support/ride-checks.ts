import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { answerRideCheckEndpoint } from '@campus-ride/domain/ride-checks/endpoints';
import type { RideCheckReason } from '@campus-ride/domain/ride-checks/schemas';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { getBooking } from '@campus-ride/server/features/booking-records/queries';
import { openRideCheck } from '@campus-ride/server/features/ride-checks/open-ride-check';
import { listRideChecks } from '@campus-ride/server/features/ride-checks/queries';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';

export async function getNewestRideCheck(app: TestApp, { id }: Pick<Booking, 'id'>) {
  const [check] = await listRideChecks(app.context.database, id);
  if (!check) throw new Error(`booking ${id} has no ride check`);
  return check;
}

export async function openTestRideCheck(
  app: TestApp,
  { id }: Pick<Booking, 'id'>,
  reason: RideCheckReason = 'stationary',
) {
  const booking = await getBooking(app.context.database, id);
  await runInTransaction(app.context, (transaction) => openRideCheck(transaction, booking, reason));
  return getNewestRideCheck(app, booking);
}

export function answerTestRideCheck(rider: TestUser, { id, bookingId }: { id: string; bookingId: string }) {
  return rider.api.request(answerRideCheckEndpoint, { params: { id: bookingId }, body: { rideCheckId: id } });
}

/** Oldest first. */
export async function listRideCheckReasons(app: TestApp, { id }: Pick<Booking, 'id'>) {
  return (await listRideChecks(app.context.database, id)).map(({ reason }) => reason).reverse();
}

export function submitGuestAnswer(link: string, { id }: { id: string }, answer: 'ok' | 'help') {
  return fetch(link, { method: 'POST', body: new URLSearchParams({ rideCheckId: id, answer }) });
}
