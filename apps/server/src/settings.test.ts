import { AFRICAS_TALKING_SETTINGS } from '@campus-ride/test-support/africas-talking-server';
import { BASE_SETTINGS, PRODUCTION_SETTINGS } from '@campus-ride/test-support/production-settings';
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

test.for([
  ['one SMS provider is required', BASE_SETTINGS],
  ['only one SMS provider can be set', { ...PRODUCTION_SETTINGS, ...AFRICAS_TALKING_SETTINGS }],
  ['AFRICAS_TALKING_API_KEY: is required', { ...BASE_SETTINGS, AFRICAS_TALKING_USERNAME: 'rides' }],
  ['KANNEL_PASSWORD: is required', { ...PRODUCTION_SETTINGS, KANNEL_PASSWORD: '' }],
  ['SMS_SENDER_ID: is required with Kannel', { ...PRODUCTION_SETTINGS, SMS_SENDER_ID: '' }],
  ['TURN_SECRET: is required', { ...PRODUCTION_SETTINGS, TURN_SECRET: '' }],
  ['TURN_URLS: ', { ...PRODUCTION_SETTINGS, TURN_URLS: 'turn.rides.example' }],
  ['OPERATOR_PHONE: ', { ...PRODUCTION_SETTINGS, OPERATOR_PHONE: '024' }],
])('reports "%s"', ([expected, environment]) => {
  expect(() => parseSettings(environment)).toThrow(expected);
});

test('reads OPERATOR_PHONE in local format', () => {
  expect(parseSettings({ ...PRODUCTION_SETTINGS, OPERATOR_PHONE: '024 123 4567' }).OPERATOR_PHONE).toBe(
    '+233241234567',
  );
});
