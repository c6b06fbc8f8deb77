import type { Boundary } from '@campus-ride/domain/campuses/schemas';
import { createPoint, createTestMapRouter } from '@campus-ride/test-support/osm-map';
import { expect, test } from 'vitest';
import { assertValidPinPosition } from './resolve-location.ts';

const boundary: Boundary = {
  type: 'MultiPolygon',
  coordinates: [
    [
      [
        [0, 0],
        [0.01, 0],
        [0.01, 0.01],
        [0, 0.01],
        [0, 0],
      ],
    ],
  ],
};
const campus = { id: 'campus', boundary };
const router = createTestMapRouter({ nodes: { 1: [0, 0], 2: [1000, 0] }, ways: { 1: [[1, 2]] } });

test('accepts a pin on the boundary', () => {
  expect(() => assertValidPinPosition(campus, router, createPoint(0, 50))).not.toThrow();
});

test('refuses a pin 1 m outside the boundary', () => {
  expect(() => assertValidPinPosition(campus, router, createPoint(-1, 50))).toThrow('pin is outside the boundary');
});

test('accepts a pin just under 150 m from a road', () => {
  expect(() => assertValidPinPosition(campus, router, createPoint(500, 149.9))).not.toThrow();
});

test('refuses a pin just over 150 m from a road', () => {
  expect(() => assertValidPinPosition(campus, router, createPoint(500, 150.1))).toThrow(
    'pin must be within 150 m of a road, received 151 m',
  );
});
