import { randomUUID } from 'node:crypto';
import {
  createStaffBookingEndpoint,
  quoteStaffTripEndpoint,
  type StaffTrip,
} from '@campus-ride/domain/console/staff-bookings';
import { getBooking } from '@campus-ride/server/features/booking-records/queries';
import { getTestStop } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { createTestStaff } from './staff.ts';

export const TEST_PASSENGER = { name: 'Yaa Darko', phone: '+233501112233' };

/** About a kilometre west of the sample campus's last mapped road. */
export const OFF_CAMPUS_PICKUP = { kind: 'offCampus', name: 'Hilltop Hostel', lat: 7.4191, lng: -0.383 } as const;

/** The default is an off-campus group of three going to Great Hall now. `sendRequest` can override the body's fields. */
export async function prepareStaffBooking(app: TestApp, tripOptions: Partial<StaffTrip> = {}) {
  const { api } = await createTestStaff(app, { role: 'dispatcher' });
  const params = { campusId: app.campusId };
  const dropOffStopId = (await getTestStop(app, 'Great Hall')).stopId;
  const trip = {
    pickup: OFF_CAMPUS_PICKUP,
    dropOffStopId,
    seatCount: 3,
    isShared: true,
    scheduledFor: null,
    ...tripOptions,
  };
  const { farePesewas } = await api.request(quoteStaffTripEndpoint, { params, body: trip });
  const body = {
    id: randomUUID(),
    trip,
    passenger: TEST_PASSENGER,
    isAccountIgnored: false,
    reason: 'Asked by SMS',
    expectedFarePesewas: farePesewas,
  };

  const sendRequest = (overrides = {}) =>
    api.request(createStaffBookingEndpoint, { params, body: { ...body, ...overrides } });
  return { trip, sendRequest };
}

/** Returns the booking of each car. */
export async function createTestStaffBooking(app: TestApp, tripOptions: Partial<StaffTrip> = {}, overrides = {}) {
  const { sendRequest } = await prepareStaffBooking(app, tripOptions);
  const { cars } = await sendRequest(overrides);
  return Promise.all(cars.map(({ bookingId }) => getBooking(app.context.database, bookingId)));
}
