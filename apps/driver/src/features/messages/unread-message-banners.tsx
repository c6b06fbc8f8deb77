import { UnreadMessageBanner } from '@campus-ride/client/messages/unread-message-banner';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

export function UnreadMessageBanners(): ReactElement[] {
  const bookingIds = new Set(useDriverState().waypoints.map(({ bookingId }) => bookingId));

  return [...bookingIds].map((bookingId) => (
    <UnreadMessageBanner key={bookingId} bookingId={bookingId} rideId={null} />
  ));
}
