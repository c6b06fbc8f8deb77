import type { Href } from 'expo-router';

export function getBookingHref(bookingId: string): Href {
  return { pathname: '/bookings/[id]', params: { id: bookingId } };
}
