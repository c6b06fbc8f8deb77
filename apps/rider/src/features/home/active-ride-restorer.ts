import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { findActiveBooking } from '../bookings/booking-phase';
import { openBooking } from '../bookings/booking-routes';
import { useBookingsQuery } from '../bookings/queries';

/** Opens the ride in progress once, when the app starts on Home. A deep link or the rider's own navigation wins. */
export function ActiveRideRestorer(): null {
  const isOnHome = usePathname() === '/';
  const { data: upcomingBookings = [], isFetchedAfterMount } = useBookingsQuery('upcoming');
  const activeBookingId = findActiveBooking(upcomingBookings)?.id;
  const hasCheckedRef = useRef(false);

  useEffect(() => {
    if (hasCheckedRef.current) return;
    hasCheckedRef.current = !isOnHome || isFetchedAfterMount || activeBookingId !== undefined;
    if (isOnHome && activeBookingId) openBooking(activeBookingId);
  }, [isOnHome, isFetchedAfterMount, activeBookingId]);

  return null;
}
