import { startDatabaseOutage } from '@campus-ride/test-support/database-outage';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

test.for([
  { method: 'GET', url: '/t/token', expectedText: 'We can’t show this ride right now' },
  { method: 'GET', url: '/t/sos/token', expectedText: 'href="tel:112"' },
  { method: 'GET', url: '/pay/abcd', expectedText: 'Don’t pay again' },
  { method: 'POST', url: '/pay/abcd', expectedText: 'Don’t pay again' },
  { method: 'POST', url: '/pay/abcd/code', expectedText: 'Don’t pay again' },
] as const)(
  '$method $url responds with a page during a database outage',
  async ({ method, url, expectedText }, { app }) => {
    startDatabaseOutage(app);

    const response = await app.fastify.inject({ method, url });

    expect(response).toMatchObject({ statusCode: 500, body: expect.stringContaining(expectedText) });
  },
);

test('responds to a browser with a page when the URL is malformed', async ({ app }) => {
  const response = await fetch(`${app.url}/t/sos/token%`, { headers: { accept: 'text/html' } });

  expect(await response.text()).toContain('This link doesn’t work');
});

test('responds to an app with JSON when the URL is malformed', async ({ app }) => {
  const response = await fetch(`${app.url}/api/bookings/id%`);

  expect(await response.json()).toMatchObject({ code: 'INVALID_REQUEST' });
});
