import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { resumeSearch } from '../offers/driver-search.ts';
import { offerWaitingBookings } from '../offers/offer-bookings.ts';
import { closeOffer, lockOffer } from '../offers/offers.ts';

export async function declineOffer(context: CoreContext, driverId: string, offerId: string): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { offer, booking } = await lockOffer(transaction, driverId, offerId);
    if (offer.status !== 'open') return;

    await closeOffer(transaction, offer, 'declined');
    await resumeSearch(transaction, booking);
    await offerWaitingBookings(transaction, booking.campusId);
  });
}
