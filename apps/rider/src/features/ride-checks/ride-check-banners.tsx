import { useServerTime } from '@campus-ride/client/time/use-server-time';
import {
  EXPLANATION_BY_RIDE_CHECK_REASON,
  RIDE_CHECK_QUESTION,
} from '@campus-ride/domain/ride-checks/ride-check-wording';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { ActionBanner } from '@campus-ride/ui/components/states/action-banner';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { openBooking } from '../bookings/booking-routes';
import { useBookingsQuery, useRecentBookingsQuery } from '../bookings/queries';
import { findCurrentRideCheck } from './find-current-ride-check';

export function RideCheckBanners(): ReactElement[] {
  const { data: upcomingBookings = [] } = useBookingsQuery('upcoming');
  const { data: recentBookings = [] } = useRecentBookingsQuery();
  const now = useServerTime(MINUTE_MS);
  // A booking that has just ended is in both lists until they have been refetched.
  const bookingById = new Map([...upcomingBookings, ...recentBookings].map((booking) => [booking.id, booking]));

  return [...bookingById.values()].flatMap((booking) => {
    const rideCheck = findCurrentRideCheck(booking, now);
    if (!rideCheck) return [];
    return (
      <ActionBanner
        key={rideCheck.id}
        icon={ShieldAlert}
        title={RIDE_CHECK_QUESTION}
        message={EXPLANATION_BY_RIDE_CHECK_REASON[rideCheck.reason]}
        actionLabel="Answer"
        onPress={() => openBooking(booking.id)}
      />
    );
  });
}
