import { router, type Href } from 'expo-router';

export function getBookingHref(bookingId: string): Href {
  return { pathname: '/bookings/[id]', params: { id: bookingId } };
}

/** `router.push` would open the screen twice on a double tap. */
export function openBooking(bookingId: string): void {
  router.navigate(getBookingHref(bookingId));
}
