import { expect, test } from 'vitest';
import type { Pass } from './schemas.ts';
import { selectPass } from './select-pass.ts';

const TRIP = { campusId: 'campus', pickupAt: '2027-01-11T09:00:00Z' };
const OLD_BUNDLE = {
  id: 'old',
  campusId: 'campus',
  kind: 'bundle',
  rideCount: 10,
  ridesLeft: 1,
  reservedRideCount: 0,
} satisfies Pass;
const NEW_BUNDLE = { ...OLD_BUNDLE, id: 'new' };
const PASS = {
  id: 'pass',
  campusId: 'campus',
  kind: 'pass',
  dayCount: 7,
  expiresAt: '2027-01-11T09:00:01Z',
} satisfies Pass;

test('selects a pass before an older bundle', () => {
  expect(selectPass([OLD_BUNDLE, PASS], TRIP)).toBe(PASS);
});

test('selects the oldest bundle', () => {
  expect(selectPass([OLD_BUNDLE, NEW_BUNDLE], TRIP)).toBe(OLD_BUNDLE);
});

test('skips a bundle whose remaining rides are reserved', () => {
  expect(selectPass([{ ...OLD_BUNDLE, reservedRideCount: 1 }, NEW_BUNDLE], TRIP)).toBe(NEW_BUNDLE);
});

test('skips a pass that expires at the pickup time', () => {
  expect(selectPass([{ ...PASS, expiresAt: TRIP.pickupAt }], TRIP)).toBeNull();
});

test('skips the passes of another campus', () => {
  expect(selectPass([OLD_BUNDLE, PASS], { ...TRIP, campusId: 'other' })).toBeNull();
});
