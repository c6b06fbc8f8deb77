import { expect, test } from 'vitest';
import { calculatePassSaving } from './calculate-pass-saving.ts';

const IDS = { id: 'product', campusId: 'campus' };

test('compares a bundle with the fare of all its rides', () => {
  expect(calculatePassSaving({ ...IDS, kind: 'bundle', rideCount: 10, pricePesewas: 6500 }, 800)).toBe(1500);
});

test('compares a pass with two rides a day', () => {
  expect(calculatePassSaving({ ...IDS, kind: 'pass', dayCount: 7, pricePesewas: 9000 }, 800)).toBe(2200);
});

test('claims no saving for a product that costs more than its rides', () => {
  expect(calculatePassSaving({ ...IDS, kind: 'bundle', rideCount: 10, pricePesewas: 9000 }, 800)).toBe(0);
});
