import { expect, test } from 'vitest';
import { findBookingWindowError } from './booking-window.ts';

test.each([
  ['2027-01-11T08:59:00Z', 'PICKUP_TOO_SOON'],
  ['2027-01-11T09:29:59Z', 'PICKUP_TOO_SOON'],
  ['2027-01-11T09:30:00Z', null],
  ['2027-01-25T09:00:00Z', null],
  ['2027-01-25T09:00:01Z', 'PICKUP_TOO_FAR_AHEAD'],
])('maps a pickup at %s to the error %s', (scheduledFor, expectedError) => {
  expect(findBookingWindowError(scheduledFor, '2027-01-11T09:00:00Z')).toBe(expectedError);
});
