import { expect, onTestFinished, test, vi } from 'vitest';
import { formatDateAndTime, formatDayAndTime } from './campus-time.ts';

const NOW = '2027-01-11T09:41:00Z';

test.for([
  ['2027-01-11T07:30:00Z', 'Today, 7:30 am'],
  ['2027-01-12T00:30:00Z', 'Tomorrow, 12:30 am'],
  ['2027-01-10T18:10:00Z', 'Yesterday, 6:10 pm'],
  ['2027-01-04T12:00:00Z', 'Mon 4 Jan, 12:00 pm'],
  ['2026-12-20T12:00:00Z', '20 Dec 2026, 12:00 pm'],
])('formats %s as "%s"', ([instant, expected]) => {
  expect(formatDayAndTime(instant, NOW)).toBe(expected);
});

test("ignores the device's time zone", () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  onTestFinished(() => vi.unstubAllEnvs());

  expect(formatDayAndTime('2027-01-11T00:30:00Z', NOW)).toBe('Today, 12:30 am');
});

test('formatDateAndTime names the date', () => {
  expect(formatDateAndTime('2027-01-12T00:30:00Z')).toBe('Tue 12 Jan, 12:30 am');
});
