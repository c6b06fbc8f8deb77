import { expect, test } from 'vitest';
import { formatPassRemainder } from './format-pass-remainder.ts';

const PASS = { id: 'pass', campusId: 'campus', kind: 'pass', dayCount: 7, expiresAt: '2027-01-12T18:00:00Z' } as const;

test.for([
  ['2027-01-05T18:00:00Z', '7 days left'],
  ['2027-01-10T23:59:00Z', '2 days left'],
  ['2027-01-11T00:00:00Z', 'Ends tomorrow'],
  ['2027-01-11T12:00:00Z', 'Ends tomorrow'],
  ['2027-01-11T23:59:00Z', 'Ends tomorrow'],
  ['2027-01-12T00:00:00Z', 'Ends today'],
])('at %s a pass that expires on 12 January reads "%s"', ([now, expected]) => {
  expect(formatPassRemainder(PASS, now)).toBe(expected);
});
