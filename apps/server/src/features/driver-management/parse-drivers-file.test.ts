import { expect, test } from 'vitest';
import { formatFileProblems } from '../../input-files/input-file.ts';
import { parseDriversFile } from './parse-drivers-file.ts';

/** Each row overrides cells of a valid driver. The first row's keys are the header. */
function parseRows(...overrides: Record<string, string>[]) {
  const rows = overrides.map((cells, index) => ({
    name: 'Yaw Darko',
    email: `yaw${index}@example.com`,
    phone: `024 123 456${index}`,
    vehicle: 'Kia Picanto',
    colour: 'Silver',
    plate: 'GR 1937-25',
    ...cells,
  }));
  const text = [Object.keys(rows[0]), ...rows.map(Object.values)].map((cells) => cells.join(';')).join('\n');
  const table = parseDriversFile({ filePath: 'drivers.csv', content: Buffer.from(text) });
  return {
    rows: table.rows,
    problems: formatFileProblems(table.problems),
    warnings: formatFileProblems(table.warnings),
  };
}

test('reads a phone number whose leading zero a spreadsheet dropped', () => {
  expect(parseRows({ phone: '241234567' }).rows).toMatchObject([{ phone: '+233241234567' }]);
});

test.for([
  '2028-09-30',
  '30/09/2028',
  '9/30/28',
  '30-Sep-28',
  '30th SEPT 2028',
  'September 30, 2028',
  '2028-09-30T00:00:00',
])('reads the date %s', (text) => {
  expect(parseRows({ 'Licence expiry': text }).rows).toMatchObject([{ licenseExpiresOn: '2028-09-30' }]);
});

test('names both meanings of an ambiguous date', () => {
  expect(parseRows({ 'Licence expiry': '01/02/2028' }).problems).toEqual([
    'drivers.csv, row 2: licence_expiry: "01/02/2028" can mean 2028-02-01 or 2028-01-02; write it as YYYY-MM-DD',
  ]);
});

test("takes the order of day and month from the file's other dates", () => {
  const { rows } = parseRows({ 'Licence expiry': '01/02/2028', 'Insurance expiry': '31/03/2028' });

  expect(rows).toMatchObject([{ licenseExpiresOn: '2028-02-01' }]);
});

test.for([
  [{ plate: 'banana' }, 'plate: must be a Ghanaian number plate such as GR 1937-25, received "banana"'],
  [{ phone: '2.33241E+11' }, 'phone: must be a Ghanaian mobile number, received "2.33241E+11"'],
  [{ seats: '40' }, 'seats: must be a whole number from 1 to 8, received "40"'],
  [{ licence_expiry: '31/02/2028' }, 'licence_expiry: must be a date such as 2027-03-31, received "31/02/2028"'],
  [{ name: '' }, 'name: is empty'],
])('names the row and cell of %j', ([cells, expected]) => {
  expect(parseRows(cells).problems).toEqual([`drivers.csv, row 2: ${expected}`]);
});

test('names a repeated email', () => {
  expect(parseRows({}, { email: 'YAW0@example.com' }).problems).toEqual([
    'drivers.csv, row 3: duplicate email "yaw0@example.com", first used in row 2',
  ]);
});

test('names an ignored column', () => {
  expect(parseRows({ 'Home town': 'Tamale' }).warnings).toEqual(['drivers.csv: the column "Home town" is ignored']);
});

test('summarises many problems of one kind', () => {
  const { problems } = parseRows(...['a', 'b', 'c', 'd', 'e', 'f'].map((plate) => ({ plate })));

  expect(problems.slice(3)).toEqual(['drivers.csv: 3 more of this kind, in rows 5, 6, 7']);
});

test('names a missing column', () => {
  const content = Buffer.from('name,email,phone,vehicle,colour');

  expect(() => parseDriversFile({ filePath: 'drivers.csv', content })).toThrow(
    'the header row has no column for plate',
  );
});
