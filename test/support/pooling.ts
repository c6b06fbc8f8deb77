import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { getRideEndpoint } from '@campus-ride/domain/rides/endpoints';
import { createTestBooking, fetchBooking, type TestBookingOptions } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { acceptTestOffer, type TestDriver } from './drivers.ts';
import { createTestRider, type TestUser } from './users.ts';

export interface RiderBooking {
  rider: TestUser;
  booking: Booking;
}

/** Books for a new rider. */
export async function requestTestRide(app: TestApp, options: TestBookingOptions = {}): Promise<RiderBooking> {
  const rider = await createTestRider(app);
  return { rider, booking: await createTestBooking(app, rider, options) };
}

/** Books for a new rider, and has `driver` accept. */
export async function matchTestRide(
  app: TestApp,
  driver: TestDriver,
  options: TestBookingOptions = {},
): Promise<RiderBooking> {
  const { rider, booking } = await requestTestRide(app, options);
  await acceptTestOffer(app, driver);
  return { rider, booking: await fetchBooking(rider, booking) };
}

export function fetchRideView({ rider, booking }: RiderBooking) {
  return rider.api.request(getRideEndpoint, {
    params: { id: String(booking.rideId) },
    querystring: { bookingId: booking.id },
  });
}
