import { expect, test } from 'vitest';
import { BOOKING_STATUSES, canTransition, getNextStatus, isFinalStatus } from './booking-machine.ts';

test.each([
  ['requested', 'match', 'matched'],
  ['requested', 'expireSearch', 'noDriver'],
  ['matched', 'approach', 'driverArriving'],
  ['driverArriving', 'defer', 'matched'],
  ['driverArriving', 'rematch', 'requested'],
  ['driverArriving', 'pickUp', 'onTrip'],
  ['onTrip', 'complete', 'completed'],
  ['onTrip', 'abort', 'cancelled'],
] as const)('moves from %s on %s to %s', (status, eventType, expectedStatus) => {
  expect(getNextStatus(status, eventType)).toBe(expectedStatus);
});

test('allows cancel only before pickup', () => {
  const statuses = BOOKING_STATUSES.filter((status) => canTransition(status, 'cancel'));

  expect(statuses).toEqual(['requested', 'matched', 'driverArriving']);
});

test('allows complete only after pickup', () => {
  expect(BOOKING_STATUSES.filter((status) => canTransition(status, 'complete'))).toEqual(['onTrip']);
});

test('has three final statuses', () => {
  expect(BOOKING_STATUSES.filter(isFinalStatus)).toEqual(['completed', 'cancelled', 'noDriver']);
});
