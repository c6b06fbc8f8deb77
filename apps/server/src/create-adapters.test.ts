import { PRODUCTION_SETTINGS } from '@campus-ride/test-support/production-settings';
import { fastify } from 'fastify';
import { expect, test } from 'vitest';
import { createAdapters } from './create-adapters.ts';
import { parseSettings } from './settings.ts';

function createTestAdapters(overrides = {}) {
  return createAdapters(parseSettings({ ...PRODUCTION_SETTINGS, ...overrides }), { now: () => new Date() });
}

test('creates every adapter from the settings of release 1.0.0', () => {
  expect(Object.values(createTestAdapters())).not.toContain(null);
});

test('creates no payment gateway without PAYSTACK_SECRET_KEY', () => {
  expect(createTestAdapters({ PAYSTACK_SECRET_KEY: '' }).paymentGateway).toBeNull();
});

test('creates no voice relay without the TURN settings', () => {
  expect(createTestAdapters({ TURN_URLS: '', TURN_SECRET: '' }).voiceRelay).toBeNull();
});

test.for([
  ['', 'https://rides.example'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
])('with KANNEL_REPORT_URL="%s", asks Kannel to report to %s', async ([reportUrl, expected]) => {
  const reportOrigins = [];
  await using kannel = fastify({ forceCloseConnections: true });
  kannel.get('/', ({ query }, reply) => {
    reportOrigins.push(new URL(query['dlr-url']).origin);
    return reply.status(202).send();
  });
  const { smsSender } = createTestAdapters({
    PUBLIC_URL: 'https://rides.example',
    KANNEL_URL: await kannel.listen({ host: '127.0.0.1', port: 0 }),
    KANNEL_REPORT_URL: reportUrl,
  });

  await smsSender.send({ id: 'message-id', to: '+233241234567', text: 'Hello' });

  expect(reportOrigins).toEqual([expected]);
});
