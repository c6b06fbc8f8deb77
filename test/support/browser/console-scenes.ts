import { offerBookingEndpoint } from '@campus-ride/domain/console/bookings';
import { calculateBearingDegrees, type Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '../advance-clock.ts';
import { completeTestRide, createTestBooking, dropOffTestRider, getTestStop } from '../bookings.ts';
import type { TestApp } from '../create-test-app.ts';
import { acceptTestOffer, createTestDriver, pickUpTestRider, startTestTrip } from '../drivers.ts';
import { driveTestCar } from '../driving.ts';
import { getLatestIncident, saveTestOnCallList } from '../incidents.ts';
import { completeTestPayment } from '../payments.ts';
import { reportTestSos, TRUSTED_CONTACT } from '../safety.ts';
import { deliverQueuedSms } from '../sms.ts';
import { sendStaffAction } from '../staff.ts';
import { createTestRider, type TestUser } from '../users.ts';

const MIN_CORNER_DEGREES = 45;

// prettier-ignore
const BUSY_RIDES = [
  { rider: 'Nii Tetteh', driver: 'Yaw Ofori', carStop: 'Chapel', pickup: 'Chapel', dropOff: 'Night Market', seatCount: 1 },
  { rider: 'Salma Mahama', driver: 'Adwoa Sarpong', carStop: 'West Gate', pickup: 'West Gate', dropOff: 'Mathematics', seatCount: 2 },
  { rider: 'Abena Asante', driver: 'Ibrahim Issah', carStop: 'School of Arts', pickup: 'Ɔdɔ Hostel', dropOff: 'Great Hall', seatCount: 3 },
  { rider: 'Kofi Boateng', driver: 'Kojo Antwi', carStop: 'Central Market', pickup: 'Unity Hall', dropOff: 'Engineering', seatCount: 1 },
];

function createNamedRider(app: TestApp) {
  return createTestRider(app, { email: 'ama@example.edu.gh', phone: '+233241234567', trustedContact: TRUSTED_CONTACT });
}

/** The points at which `route` turns, and its last point. */
function listCorners(route: Coordinates[]) {
  const corners = route.slice(1, -1).filter((point, index) => {
    const turnDegrees = Math.abs(
      calculateBearingDegrees(route[index], point) - calculateBearingDegrees(point, route[index + 2]),
    );
    return Math.min(turnDegrees, 360 - turnDegrees) >= MIN_CORNER_DEGREES;
  });
  return [...corners, route.at(-1)];
}

/** Kwame drives `rider` along `routeFraction` of the route from Unity Hall to Main Library. */
async function driveAlongRoute(app: TestApp, rider: TestUser, routeFraction: number) {
  const booking = await createTestBooking(app, rider, { paymentMethod: 'wallet', isShared: false });
  await advanceClock(app, 50 * SECOND_MS);
  const driver = await createTestDriver(app, { position: booking.pickup, phone: '+233271234567' });
  await startTestTrip(app, driver, booking);

  const corners = listCorners(decodePolyline(booking.routePolyline));
  await driveTestCar(app, driver, corners.slice(0, Math.ceil(corners.length * routeFraction)));
  return { driver, booking };
}

/** Ama has topped up, taken two wallet rides and bought a bundle. */
export async function createRiderHistory(app: TestApp) {
  const rider = await createNamedRider(app);
  await completeTestPayment(app, rider, 5000);
  const firstTrip = { pickup: 'Main Gate', dropOff: 'Unity Hall', paymentMethod: 'wallet' } as const;
  await completeTestRide(app, await createTestBooking(app, rider, firstTrip));
  const { driver, booking } = await driveAlongRoute(app, rider, 1);
  await dropOffTestRider(driver, booking);
  await completeTestPayment(app, rider, 'bundle-10');
  await deliverQueuedSms(app);
  return { rider, booking };
}

/** Ama has pressed SOS halfway through her trip. */
export async function createSosScene(app: TestApp) {
  await saveTestOnCallList(app);
  const rider = await createNamedRider(app);
  const { driver, booking } = await driveAlongRoute(app, rider, 0.5);
  const position = { ...driver.position, reportedAt: app.context.clock.now().toISOString() };
  await reportTestSos(app, rider, { bookingId: booking.id, position });
  await deliverQueuedSms(app);
  return getLatestIncident(app);
}

/** Besides the SOS, every car is busy, one rider has no driver and one has booked ahead. */
export async function createBusyCampus(app: TestApp) {
  await createSosScene(app);
  for (const [index, { rider, driver: name, carStop, ...trip }] of BUSY_RIDES.entries()) {
    const driver = await createTestDriver(app, {
      name,
      plate: `GR 120${index}-23`,
      position: await getTestStop(app, carStop),
    });
    const booking = await createTestBooking(app, await createTestRider(app, { name: rider }), {
      ...trip,
      isShared: false,
    });
    await sendStaffAction(app, offerBookingEndpoint, booking, { driverId: driver.id });
    await acceptTestOffer(app, driver);
    if (carStop === trip.pickup) await pickUpTestRider(driver, booking);
  }

  const unmatchedTrip = { pickup: 'Main Gate', dropOff: 'Law Library', seatCount: 4 };
  await createTestBooking(app, await createTestRider(app, { name: 'Esi Quaye' }), unmatchedTrip);
  await createTestBooking(app, await createTestRider(app, { name: 'Yaa Darko' }), { leadTimeMs: 49 * MINUTE_MS });
  await advanceClock(app, 38 * SECOND_MS);
}
