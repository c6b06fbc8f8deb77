import { randomUUID } from 'node:crypto';
import type { Scenario } from '../scenario.ts';
import { REASON, type ConsoleRow } from './console-row.ts';

const body = { reason: REASON };

const buildBookingInput = ({ booking }: Scenario) => ({ id: booking.id, body });
const buildDriverActionInput = ({ booking, driver }: Scenario) => ({
  id: booking.id,
  body: { ...body, driverId: driver.id },
});
const buildMessageInput = ({ incident }: Scenario) => ({ id: incident.id, body: { message: 'On our way' } });
const buildRiderInput = ({ owner }: Scenario) => ({ id: owner.id, body });

// prettier-ignore
export const SUPPORT_ROWS: ConsoleRow[] = [
  ['GET /api/console/campuses/:campusId/live', 'dispatcher'],
  ['GET /api/console/campuses/:campusId/opening-times', 'dispatcher'],
  ['GET /api/console/bookings/:id/candidate-drivers', 'dispatcher', ({ booking }) => ({ id: booking.id })],
  ['POST /api/console/bookings/:id/offer', 'dispatcher', buildDriverActionInput],
  ['POST /api/console/bookings/:id/rematch', 'dispatcher', buildDriverActionInput],
  ['POST /api/console/bookings/:id/start', 'dispatcher', buildBookingInput],
  ['POST /api/console/bookings/:id/complete', 'dispatcher', buildBookingInput],
  ['POST /api/console/bookings/:id/cancel', 'dispatcher', buildBookingInput],

  ['GET /api/console/incident-status', 'anyStaff'],
  ['GET /api/console/campuses/:campusId/incidents', 'dispatcher', ({ incident }) => ({ query: { state: 'unresolved', cursor: incident.id } })],
  ['GET /api/console/incidents/:id', 'dispatcher', ({ incident }) => ({ id: incident.id })],
  ['POST /api/console/incidents/:id/acknowledge', 'dispatcher', ({ incident }) => ({ id: incident.id })],
  ['POST /api/console/incidents/:id/notes', 'dispatcher', buildMessageInput],
  ['POST /api/console/incidents/:id/replies', 'dispatcher', buildMessageInput],
  ['POST /api/console/incidents/:id/resolve', 'dispatcher', buildMessageInput],

  ['GET /api/console/search', 'anyStaff', ({ owner }) => ({ query: { query: owner.phone } })],
  ['GET /api/console/campuses/:campusId/bookings', 'dispatcher', ({ booking }) => ({ query: { state: 'open', date: '2027-01-11', cursor: booking.id } })],
  ['GET /api/console/bookings/:id', 'dispatcher', ({ booking }) => ({ id: booking.id })],
  ['POST /api/console/bookings/:id/refunds', 'dispatcher', ({ pastBooking, owner }) => ({ id: pastBooking.id, body: { ...body, id: randomUUID(), payerId: owner.id, amountPesewas: 100, borneBy: 'operator' } })],
  ['POST /api/console/bookings/:id/confirm-cash', 'admin', ({ booking }) => ({ id: booking.id, body: { ...body, id: randomUUID() } })],
  ['POST /api/console/bookings/:id/reverse-debit', 'admin', ({ pastBooking, owner }) => ({ id: pastBooking.id, body: { ...body, id: randomUUID(), payerId: owner.id } })],

  ['GET /api/console/campuses/:campusId/riders', 'dispatcher', ({ owner }) => ({ query: { state: 'all', cursor: owner.id } })],
  ['GET /api/console/riders/:id', 'dispatcher', ({ owner }) => ({ id: owner.id })],
  ['GET /api/console/riders/:id/bookings', 'dispatcher', ({ owner, booking }) => ({ id: owner.id, query: { cursor: booking.id } })],
  ['POST /api/console/riders/:id/credits', 'admin', ({ owner }) => ({ id: owner.id, body: { ...body, id: randomUUID(), amountPesewas: 100 } })],
  ['POST /api/console/riders/:id/suspend', 'admin', buildRiderInput],
  ['POST /api/console/riders/:id/reinstate', 'admin', buildRiderInput],
  ['POST /api/console/riders/:id/release-phone', 'admin', buildRiderInput],
  ['POST /api/console/riders/:id/reset-phone', 'admin', ({ owner }) => ({ id: owner.id, body: { ...body, id: randomUUID(), phone: '+233207654321' } })],
  ['POST /api/console/riders/:id/reset-email', 'admin', ({ owner }) => ({ id: owner.id, body: { ...body, id: randomUUID(), email: 'new@example.edu.gh' } })],
  ['POST /api/console/pass-purchases/:id/refund', 'admin', ({ storedPassPurchase }) => ({ id: storedPassPurchase.id, body: { ...body, id: randomUUID(), amountPesewas: 100 } })],
  ['POST /api/console/debts/:id/resolve', 'admin', ({ debt }) => ({ id: debt.id, body: { ...body, id: randomUUID(), resolution: 'waived' } })],
];
