import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DriverSession } from '../drivers/duty-session.ts';
import { getDriver } from '../drivers/queries.ts';
import { resumeSearch } from '../offers/driver-search.ts';
import { offerWaitingBookings } from '../offers/offer-bookings.ts';
import { closeOffer, lockOffer } from '../offers/offers.ts';
import { assertDutySession } from './assert-duty-session.ts';

export async function declineOffer(
  transaction: TransactionContext,
  { id: driverId, sessionId }: DriverSession,
  offerId: string,
): Promise<void> {
  const { offer, booking } = await lockOffer(transaction, driverId, offerId);
  if (offer.status !== 'open') return;

  assertDutySession(await getDriver(transaction.database, driverId), sessionId);
  await closeOffer(transaction, offer, 'declined');
  await resumeSearch(transaction, booking);
  await offerWaitingBookings(transaction, booking.campusId);
}
