import { expect, test } from 'vitest';
import { formatDocumentWarning, listDocumentWarnings } from './documents.ts';
import { parsePlate } from './plate.ts';

test.for([
  ['gr 1937-25', 'GR 1937-25'],
  ['GR193725', 'GR 1937-25'],
  ['GR-1937 – 25 ', 'GR 1937-25'],
  ['CR 1-09', 'CR 1-09'],
  ['gt4410x', 'GT 4410 X'],
  ['GR 222 AD', 'GR 222 AD'],
  ['3648 GR XY', '3648-GRXY'],
])('parses the plate "%s" as %s', ([text, expected]) => {
  expect(parsePlate(text)).toBe(expected);
});

test.for(['banana', '', 'GR 1937', 'GR 19372-25', '1937-25'])('refuses "%s" as a plate', (text) => {
  expect(parsePlate(text)).toBeNull();
});

test.for([
  ['2027-02-11', []],
  ['2027-02-10', ['Licence expires in 30 days']],
  ['2027-01-11', ['Licence expires today']],
  ['2027-01-10', ['Licence expired']],
])('on 11 January, a license that is valid until %s has the warnings %j', ([licenseExpiresOn, expected]) => {
  const warnings = listDocumentWarnings({ licenseExpiresOn, insuranceExpiresOn: null }, '2027-01-11T23:59:00Z');

  expect(warnings.map(formatDocumentWarning)).toEqual(expected);
});
