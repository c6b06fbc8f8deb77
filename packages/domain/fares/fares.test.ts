import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../time/durations.ts';
import { calculateFare, type FareOptions } from './calculate-fare.ts';
import { calculatePassCover } from './calculate-pass-cover.ts';
import { formatDistance } from './format-distance.ts';
import { calculateGroupShares, calculateMaxMemberShare, calculateRequotedFare } from './group-shares.ts';
import { selectTariff } from './select-tariff.ts';

const campus = {
  shortMaxMeters: 3000,
  advanceDiscountMinutes: 120,
  fareTable: {
    short: { sharedSoloPesewas: 800, sharedPartyPesewas: 1200, ownCarPesewas: 1400, discountedPesewas: 700 },
    long: { sharedSoloPesewas: 1500, sharedPartyPesewas: 2400, ownCarPesewas: 1700, discountedPesewas: 1300 },
  },
};
const tariffs = { short: selectTariff(campus, 2100), long: selectTariff(campus, 5000) };

function buildOptions(overrides: Partial<FareOptions> = {}): FareOptions {
  return { seatCount: 1, isShared: true, paymentMethod: 'cash', leadTimeMs: 0, ...overrides };
}

describe('selectTariff', () => {
  test.each([
    [3000, 'short'],
    [3001, 'long'],
  ])('puts %i m in the %s band', (distanceMeters, expectedBand) => {
    expect(selectTariff(campus, distanceMeters).band).toBe(expectedBand);
  });
});

describe('calculateFare', () => {
  test.each([
    ['short', {}, 800],
    ['short', { seatCount: 2 }, 1200],
    ['short', { seatCount: 3 }, 1200],
    ['short', { seatCount: 4 }, 1400],
    ['short', { isShared: false }, 1400],
    ['short', { paymentMethod: 'wallet' }, 700],
    ['long', {}, 1500],
    ['long', { seatCount: 2 }, 2400],
    ['long', { seatCount: 2, isShared: false }, 1700],
    ['long', { leadTimeMs: 3 * HOUR_MS }, 1300],
  ] as const)('prices a %s trip with %o at %i', (band, overrides, expectedPesewas) => {
    expect(calculateFare(tariffs[band], buildOptions(overrides)).farePesewas).toBe(expectedPesewas);
  });

  test('prices four seats as an own car', () => {
    expect(calculateFare(tariffs.short, buildOptions({ seatCount: 4 })).isShared).toBe(false);
  });

  test.each([
    [2 * HOUR_MS, 'advance'],
    [2 * HOUR_MS - 1, null],
  ])('maps a lead time of %i ms to the discount %s', (leadTimeMs, expectedKind) => {
    expect(calculateFare(tariffs.short, buildOptions({ leadTimeMs })).discountKind).toBe(expectedKind);
  });

  test.each([{ isShared: false }, { seatCount: 2 }])('gives no discount with %o', (overrides) => {
    const options = buildOptions({ ...overrides, paymentMethod: 'wallet', leadTimeMs: 3 * HOUR_MS });

    expect(calculateFare(tariffs.short, options).discountKind).toBeNull();
  });

  test('does not stack discounts', () => {
    const fare = calculateFare(tariffs.short, buildOptions({ paymentMethod: 'wallet', leadTimeMs: 3 * HOUR_MS }));

    expect(fare).toEqual({ isShared: true, baseFarePesewas: 800, farePesewas: 700, discountKind: 'advance' });
  });

  test('reports no discount when the discounted price equals the shared price', () => {
    const tariff = { ...tariffs.short, discountedPesewas: 800 };

    expect(calculateFare(tariff, buildOptions({ paymentMethod: 'wallet' })).discountKind).toBeNull();
  });
});

describe('calculatePassCover', () => {
  test.each([
    [800, 0],
    [700, 0],
    [1200, 400],
    [1400, 600],
  ])('reduces a short fare of %i to %i', (farePesewas, expectedPesewas) => {
    expect(farePesewas - calculatePassCover(tariffs.short, farePesewas)).toBe(expectedPesewas);
  });
});

describe('calculateGroupShares', () => {
  const fareArbitrary = fc.integer({ min: 0, max: 100_000 });
  const riderCountArbitrary = fc.integer({ min: 1, max: 4 });

  test('returns shares that sum to the fare', () => {
    const property = fc.property(fareArbitrary, riderCountArbitrary, (farePesewas, riderCount) => {
      const shares = calculateGroupShares(farePesewas, riderCount);

      expect(shares.organiserSharePesewas + shares.memberSharePesewas * (riderCount - 1)).toBe(farePesewas);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('adds the remainder to the organiser', () => {
    const property = fc.property(fareArbitrary, riderCountArbitrary, (farePesewas, riderCount) => {
      const shares = calculateGroupShares(farePesewas, riderCount);

      expect(shares.organiserSharePesewas - shares.memberSharePesewas).toBe(farePesewas % riderCount);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('calculateRequotedFare', () => {
  test('keeps the own car fare when a long trip drops from four riders to three', () => {
    const currentFare = calculateFare(tariffs.long, buildOptions({ seatCount: 4 }));

    const fare = calculateRequotedFare(tariffs.long, currentFare, buildOptions({ seatCount: 3 }));

    expect(fare).toMatchObject({ isShared: false, farePesewas: 1700 });
  });

  test('lowers the fare when a short trip drops from four riders to three', () => {
    const currentFare = calculateFare(tariffs.short, buildOptions({ seatCount: 4 }));

    const fare = calculateRequotedFare(tariffs.short, currentFare, buildOptions({ seatCount: 3 }));

    expect(fare).toMatchObject({ isShared: true, farePesewas: 1200 });
  });
});

describe('calculateMaxMemberShare', () => {
  test.each([
    ['short', 2, 600],
    ['short', 4, 600],
    ['long', 3, 1200],
    ['long', 4, 850],
  ] as const)('bounds a share of a %s trip for %i riders at %i', (band, seatCount, expectedPesewas) => {
    const options = buildOptions({ seatCount });

    expect(calculateMaxMemberShare(tariffs[band], calculateFare(tariffs[band], options), options)).toBe(
      expectedPesewas,
    );
  });
});

describe('formatDistance', () => {
  test.each([
    [20, '0.1 km'],
    [2140, '2.1 km'],
    [3000, '3.0 km'],
    [3001, '3.1 km'],
    [4960, '5.0 km'],
  ])('formats %i m as %s', (distanceMeters, expectedText) => {
    expect(formatDistance(distanceMeters, 3000)).toBe(expectedText);
  });
});
