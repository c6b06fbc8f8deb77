import libraryMetadata from 'libphonenumber-js/mobile/metadata';
import { expect, test } from 'vitest';
import ghanaMetadata from './ghana-metadata.json' with { type: 'json' };
import { formatPhoneNumber, parsePhoneNumber } from './phone-number.ts';

test.for([
  '024 123 4567',
  '24 123 4567',
  '+233 024 123 4567',
  '233241234567',
  '00233241234567',
  ' (024) 123-4567 ',
  '\u202a+233 24 123 4567\u202c',
])('parses "%s" to E.164', (text) => {
  expect(parsePhoneNumber(text)).toBe('+233241234567');
});

test.for([
  ['a landline', '030 212 3456'],
  ['a foreign mobile', '+2348021234567'],
  ['a short number', '024 123'],
  ['text', 'Ama'],
])('rejects %s', ([, text]) => {
  expect(parsePhoneNumber(text)).toBeNull();
});

test('formats E.164 in the national form', () => {
  expect(formatPhoneNumber('+233241234567')).toBe('024 123 4567');
});

test("the bundled metadata equals the installed library's entry for Ghana", () => {
  expect(ghanaMetadata).toMatchObject({
    version: libraryMetadata.version,
    countries: { GH: libraryMetadata.countries.GH },
  });
});
