import { expect, test } from 'vitest';
import { listAttentionItems } from './list-attention-items.ts';

const NOW = '2027-01-11T09:41:00.000Z';

function buildPastTime(ageSeconds: number) {
  return new Date(Date.parse(NOW) - ageSeconds * 1000).toISOString();
}

const OFFLINE_CAR = { driverId: 'offline', isOnline: false, position: { reportedAt: buildPastTime(70) } };

function listKinds(bookings: object[]) {
  const activeBookings = bookings.map((booking) => ({ status: 'matched', pickupAt: NOW, ...booking }));
  return listAttentionItems({ generatedAt: NOW, cars: [OFFLINE_CAR], activeBookings }).map(({ kind }) => kind);
}

test.for([
  ['a search of 29 s', { searchingSince: buildPastTime(29) }, []],
  ['a search of 30 s', { searchingSince: buildPastTime(30) }, ['noDriver']],
  ['a stalled driver', { isDriverStalled: true }, ['driverStalled']],
  ['a trip whose car is offline', { status: 'onTrip', driver: { id: 'offline' } }, ['carOffline']],
  ['a long trip', { status: 'onTrip', pickupAt: buildPastTime(900) }, []],
  ['a wait of 4 minutes for a ride now', { pickupAt: buildPastTime(240) }, []],
  ['a scheduled pickup 4 minutes late', { pickupAt: buildPastTime(240), isScheduled: true }, ['latePickup']],
  ['a failed guest SMS', { hasGuestSmsFailed: true }, ['guestSmsFailed']],
  ['a driver waiting 2 minutes', { pickupAt: buildPastTime(300), arrivedAt: buildPastTime(120) }, ['riderAbsent']],
  ['a driver waiting for the booked time', { isScheduled: true, arrivedAt: buildPastTime(300) }, []],
])('classifies %s', ([, booking, expected]) => {
  expect(listKinds([booking])).toEqual(expected);
});

test('lists the most urgent problem first', () => {
  const bookings = [{ isDriverStalled: true }, { searchingSince: buildPastTime(60) }, { driver: { id: 'offline' } }];

  expect(listKinds(bookings)).toEqual(['carOffline', 'noDriver', 'driverStalled']);
});
