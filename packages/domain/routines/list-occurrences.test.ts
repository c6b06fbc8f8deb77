import { expect, test } from 'vitest';
import { listOccurrences } from './list-occurrences.ts';

// From a Monday to the next Monday.
const range = { from: new Date('2027-01-11T07:30Z'), to: new Date('2027-01-18T07:30Z') };

test('lists only the selected weekdays', () => {
  expect(listOccurrences({ time: '17:15', weekdays: [2, 4], endDate: null }, range)).toEqual([
    new Date('2027-01-12T17:15Z'),
    new Date('2027-01-14T17:15Z'),
  ]);
});

test('treats weekday 7 as Sunday', () => {
  expect(listOccurrences({ time: '00:00', weekdays: [7], endDate: null }, range)).toEqual([
    new Date('2027-01-17T00:00Z'),
  ]);
});

test('includes both bounds of the range', () => {
  expect(listOccurrences({ time: '07:30', weekdays: [1], endDate: null }, range)).toEqual([range.from, range.to]);
});

test('excludes an occurrence earlier on the first date', () => {
  expect(listOccurrences({ time: '07:29', weekdays: [1], endDate: null }, range)).toEqual([
    new Date('2027-01-18T07:29Z'),
  ]);
});

test('stops after endDate', () => {
  expect(listOccurrences({ time: '23:59', weekdays: [2, 3], endDate: '2027-01-12' }, range)).toEqual([
    new Date('2027-01-12T23:59Z'),
  ]);
});
