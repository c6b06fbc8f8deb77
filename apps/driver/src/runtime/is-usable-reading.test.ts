import { createGpsReading } from '../device/create-gps-reading';
import { isUsableReading } from './is-usable-reading';

const NOW_MS = 10_000;

function createReading(timestamp: number, accuracy = 5) {
  return createGpsReading({ timestamp, coords: { latitude: 7.41, longitude: -0.36, accuracy, heading: -1, speed: 8 } });
}

test('accepts a newer reading', () => {
  expect(isUsableReading(createReading(2000), createReading(1000), NOW_MS)).toBe(true);
});

test('rejects an older reading', () => {
  expect(isUsableReading(createReading(1000), createReading(2000), NOW_MS)).toBe(false);
});

test('accepts an older reading after the clock is set back', () => {
  expect(isUsableReading(createReading(NOW_MS), createReading(99_000), NOW_MS)).toBe(true);
});

test('rejects an inaccurate reading after an accurate one', () => {
  expect(isUsableReading(createReading(2000, 300), createReading(1000), NOW_MS)).toBe(false);
});

test('accepts an inaccurate reading once the accurate one is a minute old', () => {
  expect(isUsableReading(createReading(61_000, 300), createReading(1000), 61_000)).toBe(true);
});

test('accepts an inaccurate reading while there is no accurate one', () => {
  expect(isUsableReading(createReading(2000, 300), createReading(1000, 200), NOW_MS)).toBe(true);
});

test('reads the heading of -1 that iOS reports as unknown', () => {
  expect(createReading(1000).headingDegrees).toBeNull();
});
