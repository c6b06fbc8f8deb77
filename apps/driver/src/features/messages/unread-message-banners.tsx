import { UnreadMessageBanner } from '@campus-ride/client/messages/unread-message-banner';
import type { ReactElement } from 'react';
import { findNextWaypoint } from '../driver-state/find-next-waypoint';
import { useDriverState } from '../driver-state/use-driver-state';

export function UnreadMessageBanners(): ReactElement[] {
  const state = useDriverState();
  const nextWaypoints = state.waypoints.filter((waypoint) => waypoint === findNextWaypoint(state, waypoint.bookingId));

  return nextWaypoints.map(({ bookingId, kind }) => (
    <UnreadMessageBanner key={bookingId} bookingId={bookingId} rideId={null} isPickedUp={kind === 'dropOff'} />
  ));
}
