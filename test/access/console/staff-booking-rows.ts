import { randomUUID } from 'node:crypto';
import { OFF_CAMPUS_PICKUP, TEST_PASSENGER } from '@campus-ride/test-support/staff-bookings';
import { REASON, type ConsoleRow } from './console-row.ts';

const TRIP = {
  pickup: OFF_CAMPUS_PICKUP,
  dropOffStopId: randomUUID(),
  seatCount: 3,
  isShared: false,
  scheduledFor: null,
};
const BOOKING = {
  trip: TRIP,
  passenger: TEST_PASSENGER,
  isAccountIgnored: false,
  expectedFarePesewas: 5400,
  reason: REASON,
};

// prettier-ignore
export const STAFF_BOOKING_ROWS: ConsoleRow[] = [
  ['POST /api/console/campuses/:campusId/passenger-lookups', 'dispatcher', ({ owner }) => ({ body: { phone: owner.phone } })],
  ['POST /api/console/campuses/:campusId/quotes', 'dispatcher', () => ({ body: TRIP })],
  ['POST /api/console/campuses/:campusId/bookings', 'dispatcher', () => ({ body: { ...BOOKING, id: randomUUID() } })],
];
