import { PRODUCTION_SETTINGS } from '@campus-ride/test-support/production-settings';
import { expect, test } from 'vitest';
import { parseSettings } from './settings.ts';

test('lists every missing or invalid setting in one error', () => {
  const environment = { ...PRODUCTION_SETTINGS, PORT: undefined, SERVER_SECRET: 'short', SMTP_URL: '' };

  expect(() => parseSettings(environment)).toThrow(
    /PORT: is required\n {2}SERVER_SECRET: .*32.*\n {2}SMTP_URL: is required$/,
  );
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseSettings({ ...PRODUCTION_SETTINGS, PUBLIC_URL: 'https://rides.example/' }).PUBLIC_URL).toBe(
    'https://rides.example',
  );
});

test.for(['rides.example', 'https://rides.example/app'])('refuses PUBLIC_URL=%s', (publicUrl) => {
  expect(() => parseSettings({ ...PRODUCTION_SETTINGS, PUBLIC_URL: publicUrl })).toThrow('PUBLIC_URL: ');
});

test('reads a comma-separated list with spaces', () => {
  const settings = parseSettings({ ...PRODUCTION_SETTINGS, TRUSTED_PROXIES: '127.0.0.0/8, ::1' });

  expect(settings.TRUSTED_PROXIES).toEqual(['127.0.0.0/8', '::1']);
});

test.for([
  ['1.2', 'must have the form 1.2.0'],
  ['99.0.0', "must not be above this release's apps"],
])('refuses MIN_APP_VERSION=%s', ([version, expected]) => {
  expect(() => parseSettings({ ...PRODUCTION_SETTINGS, MIN_APP_VERSION: version })).toThrow(expected);
});
