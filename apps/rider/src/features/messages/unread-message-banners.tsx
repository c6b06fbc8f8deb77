import { UnreadMessageBanner } from '@campus-ride/client/messages/unread-message-banner';
import type { ReactElement } from 'react';
import { useBookingsQuery } from '../bookings/queries';

export function UnreadMessageBanners(): ReactElement[] {
  const { data: bookings = [] } = useBookingsQuery('upcoming');

  return bookings
    .filter(({ driver }) => driver !== null)
    .map(({ id, rideId, status }) => (
      <UnreadMessageBanner key={id} bookingId={id} rideId={rideId} isPickedUp={status === 'onTrip'} />
    ));
}
