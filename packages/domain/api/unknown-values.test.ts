import { describe, expect, test } from 'vitest';
import { quoteTripEndpoint } from '../bookings/endpoints.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { endCallEndpoint } from '../calls/endpoints.ts';
import { callSchema } from '../calls/schemas.ts';
import { campusMapSchema, campusSchema } from '../campuses/schemas.ts';
import { bookingRemovalSchema } from '../dispatch/booking-removal.ts';
import { tariffSchema } from '../fares/schemas.ts';
import { groupInviteSchema, groupSchema } from '../groups/schemas.ts';
import { notificationSchema } from '../notifications/schemas.ts';
import { pinSchema } from '../pins/schemas.ts';
import { profileSchema } from '../profile/schemas.ts';
import { rideCheckSchema } from '../ride-checks/schemas.ts';
import { routineSchema } from '../routines/schemas.ts';
import { sosEventSchema } from '../sos/schemas.ts';
import { userServerMessageSchema } from '../user-socket/socket-messages.ts';
import { walletTransactionSchema } from '../wallet/schemas.ts';
import { parseErrorResponse } from './api-error.ts';

const CALL_ID = '3f0c6d52-6a0e-4c56-9d43-0d5b1f7a9c11';

describe.each([
  ['notification kind', notificationSchema.shape.kind, 'unknown'],
  ['stop category', campusSchema.shape.stops.element.shape.category, 'other'],
  ['road kind', campusMapSchema.shape.roads.element.shape.kind, 'minor'],
  ['road closure error', quoteTripEndpoint.schema.response[200].shape.roadClosureError, null],
  ['fare band', tariffSchema.shape.band, 'unknown'],
  ['discount kind', bookingSchema.shape.discountKind, 'unknown'],
  ['routine date status', routineSchema.shape.dates.element.shape.status, 'unknown'],
  ['match kind', bookingSchema.shape.matchKind, 'unknown'],
  ['cancellation reason', bookingSchema.shape.cancellationReason, 'unknown'],
  ['drop-off outcome', bookingSchema.shape.dropOffOutcome, 'unverified'],
  ['rating reason', bookingSchema.shape.ratingReason, 'other'],
  ['ride check reason', rideCheckSchema.shape.reason, 'unknown'],
  ['booking removal cause', bookingRemovalSchema.shape.cause, 'unknown'],
  ['charge status', bookingSchema.shape.charge.shape.status, 'unknown'],
  ['invite status', groupInviteSchema.shape.status, 'unknown'],
  ['group member status', groupSchema.shape.members.element.shape.status, 'unknown'],
  ['wallet transaction type', walletTransactionSchema.shape.type, 'unknown'],
  ['mobile money network', walletTransactionSchema.shape.network, 'unknown'],
  ['call peer role', callSchema.shape.peerRole, 'unknown'],
  ['SOS SMS status', sosEventSchema.shape.contactSms.unwrap().shape.status, 'unconfirmed'],
  ['SOS staff status', sosEventSchema.shape.staff.shape.status, 'queued'],
])('an unknown %s', (_name, schema, expected) => {
  test(`is read by an app as ${expected}`, () => {
    expect(schema.parse('addedLater')).toBe(expected);
  });

  test('cannot be sent by the server', () => {
    expect(schema.safeEncode('addedLater').success).toBe(false);
  });
});

test('a known value is read unchanged', () => {
  expect(notificationSchema.shape.kind.parse('driverArrived')).toBe('driverArrived');
});

test('null is not read as an unknown value', () => {
  expect(bookingSchema.shape.cancellationReason.parse(null)).toBeNull();
});

test('an unknown notification target is read as unknown', () => {
  expect(notificationSchema.shape.target.parse({ type: 'addedLater', id: 1 })).toEqual({ type: 'unknown' });
});

test('a call that ends for an unknown reason is read as hung up', () => {
  const message = userServerMessageSchema.parse({ type: 'callEnded', callId: CALL_ID, reason: 'addedLater' });

  expect(message).toEqual({ type: 'callEnded', callId: CALL_ID, reason: 'hungUp' });
});

test('a request to end a call for an unknown reason is refused', () => {
  expect(endCallEndpoint.schema.body.safeParse({ reason: 'addedLater' }).success).toBe(false);
});

test.each([
  ['trusted contact', profileSchema.shape.trustedContact, { name: 'Mum', phone: '+99912' }],
  ['guest', bookingSchema.shape.guest, { name: 'Kofi', phone: '+99912' }],
  ['pin label', pinSchema.shape.label, 'a'.repeat(200)],
])('a %s in a response is not held to the rules for input', (_name, schema, value) => {
  expect(schema.parse(value)).toEqual(value);
});

describe('an error response', () => {
  test.each([
    [400, 'REQUEST_REFUSED'],
    [401, 'UNAUTHENTICATED'],
    [404, 'NOT_FOUND'],
    [409, 'REQUEST_REFUSED'],
    [426, 'APP_UPDATE_REQUIRED'],
    [429, 'RATE_LIMITED'],
    [502, 'INTERNAL_ERROR'],
    [503, 'SERVICE_UNAVAILABLE'],
  ])('with an unknown code and status %i is classified as %s', (statusCode, expected) => {
    expect(parseErrorResponse(statusCode, { code: 'ADDED_LATER', message: '', details: {} }).code).toBe(expected);
  });

  test('keeps its code when its details have an unknown form', () => {
    const body = { code: 'FARE_CHANGED', message: '', details: { fares: [700] } };

    expect(parseErrorResponse(409, body)).toMatchObject({ code: 'FARE_CHANGED', details: {} });
  });
});
