import { UnreadMessageBanner } from '@campus-ride/client/messages/unread-message-banner';
import type { ReactElement } from 'react';
import { useDriverState } from '../driver-state/use-driver-state';

export function UnreadMessageBanners(): ReactElement[] {
  const { waypoints } = useDriverState();
  const nextWaypoints = waypoints.filter(
    (waypoint) => waypoint === waypoints.find(({ bookingId }) => bookingId === waypoint.bookingId),
  );

  return nextWaypoints.map(({ bookingId, kind }) => (
    <UnreadMessageBanner key={bookingId} bookingId={bookingId} rideId={null} isPickedUp={kind === 'dropOff'} />
  ));
}
