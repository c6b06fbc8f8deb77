import { randomUUID } from 'node:crypto';
import type { Scenario } from './scenario.ts';

/**
 * Who may call a route.
 * - `anyUser` and `anyDriver` act on the caller's own data.
 * - `owner` and `assignedDriver` name a resource, which is reported as missing to everybody else.
 * - `creator` takes a client-generated id, which conflicts for everybody else.
 * - `service` needs a secret other than a session token.
 */
export type AccessRule = 'public' | 'service' | 'anyUser' | 'owner' | 'creator' | 'anyDriver' | 'assignedDriver';

export interface RequestInput {
  /** The value of the route's path parameter. */
  id?: unknown;
  /** The value of a console route's `:campusId` parameter. */
  campusId?: unknown;
  query?: unknown;
  body?: unknown;
}

export type RouteRow = [route: string, rule: AccessRule, buildInput?: (scenario: Scenario) => RequestInput];

const EMAIL = 'new@example.edu.gh';
const PHONE = '+233207654321';
const CODE = '000000';
const UNKNOWN_LINK_TOKEN = 'a'.repeat(22);

const buildBookingInput = ({ booking }: Scenario) => ({ id: booking.id });
const buildActionInput = ({ booking, fix }: Scenario) => ({
  id: booking.id,
  body: { isDeferred: true, performedAt: fix.recordedAt, position: fix },
});
const buildCampusInput = ({ app }: Scenario) => ({ id: app.campusId });
const getPageToken = ({ payment }: Scenario) => payment.pageUrl.split('/').at(-1);

// prettier-ignore
export const ROUTE_TABLE: RouteRow[] = [
  ['GET /health', 'public'],
  ['GET /ready', 'public'],
  ['GET /metrics', 'service'],
  ['GET /page-assets/*', 'public', () => ({ id: 'page.css' })],
  ['GET /page-assets/inter/*', 'public', () => ({ id: 'wght.css' })],
  ['GET /page-assets/morphdom/*', 'public', () => ({ id: 'morphdom-esm.js' })],
  ['GET /api/deployment', 'public'],
  ['GET /privacy', 'public'],
  ['GET /terms', 'public'],
  ['GET /delete-account', 'public'],
  ['GET /my-data', 'public', () => ({ query: { token: UNKNOWN_LINK_TOKEN } })],
  ['POST /api/sms/delivery-report/:token', 'service', () => ({ id: UNKNOWN_LINK_TOKEN, body: { id: 'ATXid_1', status: 'Success' } })],
  ['GET /api/sms/delivery-report', 'service', () => ({ query: { id: randomUUID(), status: 1 } })],

  ['POST /api/auth/email-code', 'public', () => ({ body: { email: EMAIL } })],
  ['POST /api/auth/email-code/verify', 'public', () => ({ body: { email: EMAIL, code: CODE } })],
  ['POST /api/auth/phone-code', 'public', () => ({ body: { signInToken: '', phone: PHONE } })],
  ['POST /api/auth/phone-code/verify', 'public', () => ({ body: { signInToken: '', phone: PHONE, code: CODE } })],
  ['DELETE /api/auth/sessions/:id', 'public', () => ({ id: randomUUID() })],
  ['POST /api/requests/:id/resolve', 'public', () => ({ id: randomUUID() })],
  ['GET /api/profile', 'anyUser'],
  ['PATCH /api/profile', 'anyUser', ({ app }) => ({ body: { name: 'Esi', campusId: app.campusId, trustedContact: { name: 'Dad', phone: PHONE } } })],
  ['POST /api/profile/phone-code', 'anyUser', () => ({ body: { phone: PHONE } })],
  ['PUT /api/profile/phone', 'anyUser', () => ({ body: { phone: PHONE, code: CODE } })],
  ['POST /api/profile/data-export-link', 'anyUser'],
  ['GET /api/profile/deletion-preview', 'anyUser'],
  ['POST /api/profile/deletion', 'anyUser', () => ({ body: { expectedBalancePesewas: 0, payoutPhone: PHONE } })],
  ['GET /api/notifications', 'anyUser', () => ({ query: { limit: 20 } })],
  ['POST /api/notifications/read', 'anyUser', () => ({ body: { newestId: randomUUID() } })],
  ['PUT /api/push-token', 'anyUser', () => ({ body: { app: 'rider', token: 'ExpoPushToken[a]' } })],

  ['GET /api/campuses', 'anyUser'],
  ['GET /api/campuses/:id', 'anyUser', buildCampusInput],
  ['GET /api/campuses/:id/map', 'anyUser', ({ app }) => ({ id: app.campusId, query: { version: 1, buildings: 'omit' } })],
  ['GET /api/campuses/:id/service-calendar', 'anyUser', buildCampusInput],
  ['GET /api/campuses/:id/full-slots', 'anyUser', buildCampusInput],
  ['GET /api/campuses/:id/announcements', 'anyUser', buildCampusInput],
  ['GET /api/driver/announcements', 'anyDriver'],
  ['GET /api/campuses/:id/nearby-cars', 'anyUser', buildCampusInput],
  ['POST /api/locations/distances', 'anyUser', ({ booking }) => ({ body: { campusId: booking.campusId, origin: booking.pickup } })],
  ['POST /api/locations/resolve', 'anyUser', ({ app, pin }) => ({ body: { campusId: app.campusId, location: { kind: 'pin', pinId: pin.id, lat: pin.lat, lng: pin.lng } } })],
  ['GET /api/pins', 'anyUser'],
  ['POST /api/pins', 'creator', ({ pin }) => ({ body: pin })],
  ['PATCH /api/pins/:id', 'owner', ({ pin }) => ({ id: pin.id, body: { label: 'Renamed' } })],
  ['DELETE /api/pins/:id', 'owner', ({ pin }) => ({ id: pin.id })],
  ['GET /api/saved-trips', 'anyUser', ({ app }) => ({ query: { campusId: app.campusId } })],
  ['POST /api/saved-trips', 'creator', ({ savedTrip }) => ({ body: savedTrip })],
  ['DELETE /api/saved-trips/:id', 'owner', ({ savedTrip }) => ({ id: savedTrip.id })],

  ['POST /api/quotes', 'anyUser', ({ bookingRequest }) => ({ body: bookingRequest })],
  ['POST /api/pickup-estimates', 'anyUser', ({ bookingRequest }) => ({ body: bookingRequest })],
  ['POST /api/bookings', 'anyUser', ({ bookingRequest }) => ({ body: { ...bookingRequest, id: randomUUID() } })],
  ['POST /api/bookings', 'creator', ({ bookingRequest, booking }) => ({ body: { ...bookingRequest, id: booking.id } })],
  ['GET /api/bookings/upcoming', 'anyUser', () => ({ query: { limit: 20 } })],
  ['GET /api/bookings/past', 'anyUser', () => ({ query: { limit: 20 } })],
  ['GET /api/bookings/recent', 'anyUser'],
  ['GET /api/bookings/:id', 'owner', buildBookingInput],
  ['POST /api/bookings/:id/cancel', 'owner', buildBookingInput],
  ['PUT /api/bookings/:id/rating', 'owner', ({ pastBooking }) => ({ id: pastBooking.id, body: { starCount: 1 } })],
  ['GET /api/bookings/:id/driver-photo', 'owner', ({ booking }) => ({ id: booking.id, query: { photoId: randomUUID() } })],
  ['GET /api/bookings/:id/messages', 'owner', buildBookingInput],
  ['POST /api/bookings/:id/messages', 'owner', ({ booking, ride, fix }) => ({ id: booking.id, body: { id: randomUUID(), text: 'Coming', writtenAt: fix.recordedAt, rideId: ride.id } })],
  ['PUT /api/bookings/:id/pickup-note', 'owner', ({ booking }) => ({ id: booking.id, body: { text: 'Back gate' } })],
  ['GET /api/reports', 'anyUser', () => ({ query: { limit: 20 } })],
  ['GET /api/reports/:id', 'owner', ({ ownReport }) => ({ id: ownReport.id })],
  ['POST /api/bookings/:id/problem-reports', 'owner', ({ pastBooking }) => ({ id: pastBooking.id, body: { id: randomUUID(), category: 'lostItem', description: 'A bag' } })],
  ['POST /api/bookings/:id/ride-check-answer', 'owner', ({ booking, rideCheck }) => ({ id: booking.id, body: { rideCheckId: rideCheck.id } })],
  ['GET /api/rides/:id', 'owner', ({ ride, booking }) => ({ id: ride.id, query: { bookingId: booking.id } })],

  ['POST /api/invitees/look-up', 'anyUser', () => ({ body: { phone: PHONE } })],
  ['GET /api/group-invites', 'anyUser'],
  ['GET /api/group-invites/:id', 'owner', ({ invite }) => invite],
  ['POST /api/group-invites/:id/accept', 'owner', ({ invite }) => ({ id: invite.id, body: { paymentMethod: 'cash' } })],
  ['POST /api/group-invites/:id/decline', 'owner', ({ invite }) => invite],
  ['GET /api/bookings/:id/invite', 'owner', ({ invitedBooking }) => ({ id: invitedBooking.id })],
  ['GET /api/bookings/:id/group', 'owner', ({ groupBooking }) => ({ id: groupBooking.id })],
  ['POST /api/bookings/:id/group/drop-awaited-members', 'owner', ({ groupBooking }) => ({ id: groupBooking.id })],
  ['POST /api/bookings/:id/group/confirm', 'owner', ({ groupBooking }) => ({ id: groupBooking.id, body: { expectedSharePesewas: 400 } })],
  ['GET /api/routines', 'anyUser'],
  ['PUT /api/routines/:id', 'creator', ({ routine }) => ({ id: routine.id, body: routine })],
  ['PUT /api/routines/:id/status', 'owner', ({ routine }) => ({ id: routine.id, body: { status: 'paused', bookedRideAction: 'cancel' } })],
  ['POST /api/routines/:id/skip', 'owner', ({ routine }) => ({ id: routine.id, body: { rideAt: routine.nextRideAt } })],
  ['POST /api/routines/:id/restore', 'owner', ({ routine }) => ({ id: routine.id, body: { rideAt: routine.nextRideAt } })],
  ['DELETE /api/routines/:id', 'owner', ({ routine }) => ({ id: routine.id })],

  ['GET /api/wallet', 'anyUser'],
  ['GET /api/wallet/transactions', 'anyUser', () => ({ query: { limit: 20 } })],
  ['GET /api/debts', 'anyUser'],
  ['POST /api/debts/:id/settlement', 'owner', ({ debt }) => ({ id: debt.id })],
  ['POST /api/debts/:id/dispute', 'owner', ({ debt }) => ({ id: debt.id, body: { reason: 'I paid' } })],
  ['GET /api/pass-products', 'anyUser'],
  ['GET /api/passes', 'anyUser'],
  ['POST /api/passes', 'anyUser', ({ passPurchase }) => ({ body: { ...passPurchase, id: randomUUID() } })],
  ['POST /api/payments', 'anyUser', () => ({ body: { id: randomUUID(), purpose: 'topUp', amountPesewas: 2000, returnTarget: 'native' } })],
  ['POST /api/payments', 'creator', ({ payment }) => ({ body: { id: payment.id, purpose: 'topUp', amountPesewas: 2000, returnTarget: 'native' } })],
  ['GET /api/payments/unfinished', 'anyUser'],
  ['POST /api/payments/:id/cancel', 'owner', ({ payment }) => ({ id: payment.id })],
  ['GET /api/payments/:id', 'owner', ({ payment }) => ({ id: payment.id })],
  // The gateway adapter checks the signature, and the fake accepts any.
  ['POST /api/payments/webhook', 'public', () => ({ body: { event: 'charge.success' } })],
  ['GET /pay/:pageToken', 'public', (scenario) => ({ id: getPageToken(scenario) })],
  ['POST /pay/:pageToken', 'public', (scenario) => ({ id: getPageToken(scenario), body: { network: 'mtn', phone: PHONE } })],
  ['GET /pay/:pageToken/change-number', 'public', (scenario) => ({ id: getPageToken(scenario) })],
  ['POST /pay/:pageToken/change-number', 'public', (scenario) => ({ id: getPageToken(scenario) })],
  ['GET /pay/:pageToken/code', 'public', (scenario) => ({ id: getPageToken(scenario) })],
  ['POST /pay/:pageToken/code', 'public', (scenario) => ({ id: getPageToken(scenario), body: { code: CODE } })],

  ['GET /api/sos-events', 'anyUser', () => ({ query: { limit: 20 } })],
  ['GET /api/sos-events/open', 'anyUser'],
  ['GET /api/sos-events/:id', 'owner', ({ sosEvent }) => ({ id: sosEvent.id })],
  ['PUT /api/sos-events/:id', 'anyUser', ({ sosReport }) => ({ id: randomUUID(), body: sosReport })],
  ['PUT /api/sos-events/:id', 'creator', ({ sosEvent, sosReport }) => ({ id: sosEvent.id, body: sosReport })],
  ['GET /api/bookings/:id/share-link', 'owner', buildBookingInput],
  ['PUT /api/bookings/:id/share-link', 'owner', buildBookingInput],
  ['DELETE /api/bookings/:id/share-link', 'owner', buildBookingInput],
  ['GET /t/:token', 'public', () => ({ id: UNKNOWN_LINK_TOKEN })],
  ['GET /t/:token/driver-photo', 'public', () => ({ id: UNKNOWN_LINK_TOKEN })],
  ['POST /t/:token', 'public', () => ({ id: UNKNOWN_LINK_TOKEN, body: { rideCheckId: randomUUID(), answer: 'ok' } })],
  ['GET /t/sos/:token', 'public', () => ({ id: UNKNOWN_LINK_TOKEN })],
  ['GET /t/staff/:token', 'public', () => ({ id: UNKNOWN_LINK_TOKEN })],
  ['POST /t/staff/:token', 'public', () => ({ id: UNKNOWN_LINK_TOKEN })],
  ['GET /t/campuses/:id/drawing.svg', 'public', buildCampusInput],
  ['GET /api/calls/incoming', 'anyUser'],
  ['GET /api/calls/missed', 'anyUser'],
  ['POST /api/calls', 'owner', ({ booking }) => ({ body: { id: randomUUID(), bookingId: booking.id } })],
  ['POST /api/calls/:id/answer', 'owner', ({ call }) => ({ id: call.id })],
  ['POST /api/calls/:id/end', 'owner', ({ call }) => ({ id: call.id, body: { reason: 'hungUp' } })],

  ['GET /api/driver/state', 'anyDriver'],
  ['PUT /api/driver/duty', 'anyDriver', ({ fix }) => ({ body: { isOnDuty: true, fix } })],
  ['POST /api/driver/positions', 'anyDriver', ({ fix }) => ({ body: { fixes: [fix] } })],
  ['GET /api/driver/balance', 'anyDriver'],
  ['GET /api/driver/payouts', 'anyDriver', () => ({ query: { limit: 20 } })],
  ['POST /api/driver/payout-number-code', 'anyDriver', () => ({ body: { phone: PHONE } })],
  ['PUT /api/driver/payout-number', 'anyDriver', () => ({ body: { network: 'mtn', phone: PHONE, code: CODE } })],
  ['GET /api/driver/earnings', 'anyDriver', () => ({ query: { weeksAgo: 1 } })],
  ['GET /api/driver/earnings/trips', 'anyDriver', () => ({ query: { period: 'week', limit: 20 } })],
  ['POST /api/driver/offers/:id/accept', 'assignedDriver', ({ offer }) => ({ id: offer.id })],
  ['POST /api/driver/offers/:id/decline', 'assignedDriver', ({ offer }) => ({ id: offer.id })],
  ['POST /api/driver/bookings/:id/arrive', 'assignedDriver', buildActionInput],
  ['POST /api/driver/bookings/:id/pick-up', 'assignedDriver', ({ booking }) => ({ id: booking.id, body: { pickupCode: booking.pickupCode } })],
  ['POST /api/driver/bookings/:id/problem-reports', 'assignedDriver', ({ booking }) => ({ id: booking.id, body: { id: randomUUID(), category: 'damage', description: 'A torn seat' } })],
  ['POST /api/driver/bookings/:id/cancel', 'assignedDriver', buildBookingInput],
  ['POST /api/driver/bookings/:id/no-show', 'assignedDriver', buildBookingInput],
  ['POST /api/driver/bookings/:id/breakdown', 'assignedDriver', buildBookingInput],
  ['POST /api/driver/bookings/:id/drop-off', 'assignedDriver', buildActionInput],
  ['POST /api/driver/bookings/:id/unpaid-cash', 'assignedDriver', ({ booking }) => ({ id: booking.id, body: { cashChargeIds: [randomUUID()] } })],
  ['POST /api/driver/bookings/:id/cash-received', 'assignedDriver', ({ booking }) => ({ id: booking.id, body: { cashChargeIds: [randomUUID()] } })],
];

export const SOCKET_TABLE: RouteRow[] = [
  ['GET /user', 'anyUser'],
  ['GET /booking/:id', 'owner', buildBookingInput],
  ['GET /ride/:id', 'owner', ({ ride, booking }) => ({ id: ride.id, query: { bookingId: booking.id } })],
];
