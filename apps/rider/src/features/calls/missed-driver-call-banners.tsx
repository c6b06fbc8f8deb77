import { MissedCallBanners } from '@campus-ride/client/calls/missed-call-banners';
import type { ReactElement } from 'react';
import { useBookingsQuery } from '../bookings/queries';

/** A missed call is cleared when its booking ends or loses its driver, so the calls are not requested without one. */
export function MissedDriverCallBanners(): ReactElement | null {
  const { data: bookings = [] } = useBookingsQuery('upcoming');
  return bookings.some(({ driver }) => driver !== null) ? <MissedCallBanners peerRole="driver" /> : null;
}
