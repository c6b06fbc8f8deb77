import { randomUUID } from 'node:crypto';
import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import { dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  getBookingEndpoint,
  listUpcomingBookingsEndpoint,
  quoteTripEndpoint,
} from '@campus-ride/domain/bookings/endpoints';
import type { Booking, BookingRequest } from '@campus-ride/domain/bookings/schemas';
import { createStopLocation, type LocationReference } from '@campus-ride/domain/campuses/trip-location';
import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { calculateFare } from '@campus-ride/domain/fares/calculate-fare';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import { getBooking } from '@campus-ride/server/features/booking-records/queries';
import { getBookingView } from '@campus-ride/server/features/bookings/booking-view';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import type { TestApp } from './create-test-app.ts';
import { createTestDriver, fetchWaypointPosition, startTestTrip, type TestDriver } from './drivers.ts';
import { saveTestPin } from './pins.ts';
import type { TestUser } from './users.ts';

/** A location that is a string is the name of a stop. */
export interface TestTripOptions {
  campusId?: string;
  pickup?: string | LocationReference;
  dropOff?: string | LocationReference;
  seatCount?: number;
  isShared?: boolean;
}

export interface TestBookingOptions extends TestTripOptions, Partial<Omit<BookingRequest, keyof TestTripOptions>> {
  /** Sets `scheduledFor` to this long after the app's clock. */
  leadTimeMs?: number;
}

export async function getTestStop(app: TestApp, name: string, campusId = app.campusId) {
  const { stops } = await getCampus(app.context.database, campusId);
  const stop = stops.find((candidate) => candidate.name === name);
  if (!stop) throw new Error(`campus ${campusId} has no stop named ${name}`);
  return createStopLocation(stop);
}

/** Saves a pin at Unity Hall. */
export async function createTestPinLocation(app: TestApp, rider: TestUser, label: string) {
  const { lat, lng } = await getTestStop(app, 'Unity Hall');
  const pin = await saveTestPin(app, rider, label, { lat, lng });
  return { kind: 'pin', pinId: pin.id, lat, lng } as const;
}

/** Defaults to one shared seat from Unity Hall to Main Library, 2.1 km. */
export async function buildTestTrip(app: TestApp, options: TestTripOptions = {}) {
  const {
    campusId = app.campusId,
    pickup = 'Unity Hall',
    dropOff = 'Main Library',
    seatCount = 1,
    isShared = true,
  } = options;
  return {
    campusId,
    pickup: typeof pickup === 'string' ? await getTestStop(app, pickup, campusId) : pickup,
    dropOff: typeof dropOff === 'string' ? await getTestStop(app, dropOff, campusId) : dropOff,
    seatCount,
    isShared,
  };
}

/** Quotes and prices the trip as the app does. Defaults to a ride now, paid in cash. */
export async function buildTestBookingRequest(
  app: TestApp,
  rider: TestUser,
  options: TestBookingOptions = {},
): Promise<BookingRequest> {
  const { leadTimeMs, ...overrides } = options;
  const now = app.context.clock.now();
  const request: Omit<BookingRequest, 'expectedFarePesewas'> = {
    id: randomUUID(),
    paymentMethod: 'cash',
    remainderMethod: 'cash',
    scheduledFor: leadTimeMs === undefined ? null : addMilliseconds(now, leadTimeMs).toISOString(),
    guest: null,
    inviteeIds: [],
    ...overrides,
    ...(await buildTestTrip(app, options)),
  };

  const { tariff } = await rider.api.request(quoteTripEndpoint, { body: request });
  const fare = calculateFare(tariff, { ...request, leadTimeMs: calculateLeadTimeMs(request.scheduledFor, now) });
  return { expectedFarePesewas: fare.farePesewas, ...request };
}

export async function createTestBooking(app: TestApp, rider: TestUser, options: TestBookingOptions = {}) {
  return rider.api.request(createBookingEndpoint, { body: await buildTestBookingRequest(app, rider, options) });
}

export function fetchBooking(rider: TestUser, { id }: Pick<Booking, 'id'>) {
  return rider.api.request(getBookingEndpoint, { params: { id } });
}

export async function fetchUpcomingBookings(rider: TestUser) {
  return (await rider.api.request(listUpcomingBookingsEndpoint, { querystring: {} })).items;
}

export function cancelTestBooking(rider: TestUser, { id }: Pick<Booking, 'id'>) {
  return rider.api.request(cancelBookingEndpoint, { params: { id } });
}

/** The drop-off carries a position at the destination. The car's reported position does not change. */
export async function dropOffTestRider(driver: TestUser, { id }: Pick<Booking, 'id'>) {
  const position = await fetchWaypointPosition(driver, { id }, 'dropOff');
  return driver.api.request(dropOffRiderEndpoint, { params: { id }, body: { position } });
}

/** Lets the rider out, at their request, at the car's reported position. */
export function dropOffTestRiderEarly(driver: TestUser, { id }: Pick<Booking, 'id'>) {
  return driver.api.request(dropOffRiderEndpoint, { params: { id }, body: { isRequestedByRider: true } });
}

/**
 * Takes a dispatched booking to `completed` and returns the booker's receipt. Cash stays unconfirmed. Without `driver`,
 * a new driver does the ride and goes off duty, so no other driver may be on duty.
 */
export async function completeTestRide(app: TestApp, booking: Pick<Booking, 'id'>, driver?: TestDriver) {
  const { id, riderId, campusId, pickup, pickupCode } = await getBooking(app.context.database, booking.id);
  const assignedDriver = driver ?? (await createTestDriver(app, { campusId, position: pickup }));

  await startTestTrip(app, assignedDriver, { id, pickupCode });
  await dropOffTestRider(assignedDriver, booking);
  if (!driver) await assignedDriver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });
  return getBookingView(app.context.database, { bookingId: id, userId: riderId });
}
