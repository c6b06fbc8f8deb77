import { randomUUID } from 'node:crypto';
import { getCampusEndpoint, getCampusMapEndpoint, listCampusesEndpoint } from '@campus-ride/domain/campuses/endpoints';
import { createCampusDirectoryWithSettings } from '@campus-ride/test-support/campus-directory';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { importCampus } from './import-campus.ts';

async function fetchMapCacheControl(app: TestApp, version: number) {
  const { sessionToken } = await createTestRider(app);
  const response = await fetch(`${app.url}/api/campuses/${app.campusId}/map?version=${version}`, {
    headers: { authorization: `Bearer ${sessionToken}` },
  });
  await response.arrayBuffer();
  return response.headers.get('cache-control');
}

test('lists only live campuses', async ({ app }) => {
  const rider = await createTestRider(app);
  await importCampus(app.context.database, await createCampusDirectoryWithSettings({ slug: 'north', live: false }));

  expect(await rider.api.request(listCampusesEndpoint, {})).toEqual([
    { id: app.campusId, name: 'Sample Campus', stopCount: 45 },
  ]);
});

test('returns the settings of a campus', async ({ app }) => {
  const rider = await createTestRider(app);

  const campus = await rider.api.request(getCampusEndpoint, { params: { id: app.campusId } });

  expect(campus).toMatchObject({
    shortMaxMeters: 3000,
    maxDetourSeconds: 480,
    advanceDiscountMinutes: 120,
    operatorSmsNumber: '+233240000000',
    offCampus: { seatPricePesewas: 1800, minSeatCount: 3 },
    fareTable: {
      short: { sharedSoloPesewas: 800, sharedPartyPesewas: 1200, ownCarPesewas: 1400, discountedPesewas: 700 },
      long: { sharedSoloPesewas: 1500, sharedPartyPesewas: 2400, ownCarPesewas: 1700, discountedPesewas: 1300 },
    },
  });
});

test('rejects an unknown campus id', async ({ app }) => {
  const rider = await createTestRider(app);

  await expect(rider.api.request(getCampusEndpoint, { params: { id: randomUUID() } })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('includes buildings in the map by default', async ({ app }) => {
  const rider = await createTestRider(app);

  const map = await rider.api.request(getCampusMapEndpoint, {
    params: { id: app.campusId },
    querystring: { version: 1 },
  });

  expect(map.buildings.length).toBeGreaterThan(100);
});

test('omits buildings from the map on request', async ({ app }) => {
  const rider = await createTestRider(app);

  const map = await rider.api.request(getCampusMapEndpoint, {
    params: { id: app.campusId },
    querystring: { version: 1, buildings: 'omit' },
  });

  expect(map.buildings).toEqual([]);
});

test('makes the current version of the map cacheable', async ({ app }) => {
  expect(await fetchMapCacheControl(app, 1)).toBe('private, max-age=31536000, immutable');
});

test('does not make the map cacheable under another version', async ({ app }) => {
  expect(await fetchMapCacheControl(app, 2)).toBe('no-store');
});

describe('a conditional request for a campus', () => {
  async function prepareConditionalRequest(app: TestApp) {
    const { sessionToken } = await createTestRider(app);
    const request = { url: `/api/campuses/${app.campusId}`, headers: { authorization: `Bearer ${sessionToken}` } };
    const { etag } = (await app.fastify.inject(request)).headers;
    return { ...request, headers: { ...request.headers, 'if-none-match': etag } };
  }

  test('gets no body while the campus is unchanged', async ({ app }) => {
    const request = await prepareConditionalRequest(app);

    expect(await app.fastify.inject(request)).toMatchObject({ statusCode: 304, body: '' });
  });

  test('gets the campus once it has changed', async ({ app }) => {
    const request = await prepareConditionalRequest(app);

    await app.context.database.updateTable('campuses').set({ name: 'North Campus' }).execute();

    expect((await app.fastify.inject(request)).json()).toMatchObject({ name: 'North Campus' });
  });
});
