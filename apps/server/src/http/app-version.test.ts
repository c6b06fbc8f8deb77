import { randomUUID } from 'node:crypto';
import { APP_VERSION, isVersionBelow } from '@campus-ride/domain/api/app-version';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { buildTestSosReport, fetchSosEvents } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

async function createRiderWithVersion(app: TestApp, version: string) {
  const rider = await createTestRider(app);
  const headers = {
    authorization: `Bearer ${rider.sessionToken}`,
    'content-type': 'application/json',
    'x-app-version': version,
  };
  return { rider, headers };
}

test('serves the current version', async ({ app }) => {
  const { headers } = await createRiderWithVersion(app, APP_VERSION);

  expect((await fetch(`${app.url}/api/wallet`, { headers })).status).toBe(200);
});

test.for([
  ['a version below the minimum', '1.0.9', '/api/wallet'],
  ['a malformed version', 'latest', '/api/wallet'],
  ['an old version on a route that no longer exists', '1.0.9', '/api/removed'],
])('requires an update of %s', async ([, version, path], { app }) => {
  const { headers } = await createRiderWithVersion(app, version);

  const response = await fetch(app.url + path, { headers });

  expect(await response.json()).toMatchObject({ code: 'APP_UPDATE_REQUIRED' });
});

test.for(['0.0.1', 'latest'])('accepts an SOS from version %s', async (version, { app }) => {
  const { rider, headers } = await createRiderWithVersion(app, version);

  await fetch(`${app.url}/api/sos-events/${randomUUID()}`, {
    method: 'PUT',
    headers,
    body: JSON.stringify(buildTestSosReport(app)),
  });

  expect(await fetchSosEvents(rider)).toHaveLength(1);
});

test('compares the parts of a version as numbers', () => {
  expect(isVersionBelow('1.9.0', '1.10.0')).toBe(true);
});
