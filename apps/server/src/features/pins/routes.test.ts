import { randomUUID } from 'node:crypto';
import type { LocationReference } from '@campus-ride/domain/campuses/trip-location';
import {
  createPinEndpoint,
  deletePinEndpoint,
  listPinsEndpoint,
  renamePinEndpoint,
  resolveLocationEndpoint,
} from '@campus-ride/domain/pins/endpoints';
import { createPinLocation } from '@campus-ride/domain/pins/pin-location';
import type { Pin } from '@campus-ride/domain/pins/schemas';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

const NEAR_UNITY_HALL = { lat: 7.41395, lng: -0.3666 };

function savePin(app: TestApp, rider: TestUser, overrides: Partial<Pin> = {}) {
  const body = { id: randomUUID(), campusId: app.campusId, label: 'My room', ...NEAR_UNITY_HALL, ...overrides };
  return rider.api.request(createPinEndpoint, { body });
}

function requestLocation(app: TestApp, rider: TestUser, location: LocationReference) {
  return rider.api.request(resolveLocationEndpoint, { body: { campusId: app.campusId, location } });
}

describe('saving', () => {
  test('lists a saved pin', async ({ app }) => {
    const rider = await createTestRider(app);

    await savePin(app, rider);

    expect(await rider.api.request(listPinsEndpoint, {})).toMatchObject([{ label: 'My room', ...NEAR_UNITY_HALL }]);
  });

  test('returns the first pin when the request is replayed', async ({ app }) => {
    const rider = await createTestRider(app);
    const pin = await savePin(app, rider);

    expect(await savePin(app, rider, { id: pin.id, label: 'Replayed' })).toEqual(pin);
  });

  test('refuses a pin off campus', async ({ app }) => {
    const rider = await createTestRider(app);

    await expect(savePin(app, rider, { lat: 5.65, lng: -0.19 })).rejects.toMatchObject({ code: 'PIN_OFF_CAMPUS' });
  });

  test('refuses a 51st pin', async ({ app }) => {
    const rider = await createTestRider(app);
    for (let pinCount = 0; pinCount < 50; pinCount++) await savePin(app, rider);

    await expect(savePin(app, rider)).rejects.toMatchObject({ code: 'PIN_LIMIT_REACHED' });
  });

  test('renames a pin', async ({ app }) => {
    const rider = await createTestRider(app);
    const { id } = await savePin(app, rider);

    await rider.api.request(renamePinEndpoint, { params: { id }, body: { label: 'Back gate' } });

    expect(await rider.api.request(listPinsEndpoint, {})).toMatchObject([{ label: 'Back gate' }]);
  });

  test('deletes a pin', async ({ app }) => {
    const rider = await createTestRider(app);
    const { id } = await savePin(app, rider);

    await rider.api.request(deletePinEndpoint, { params: { id } });

    expect(await rider.api.request(listPinsEndpoint, {})).toEqual([]);
  });
});

describe('another rider’s pin', () => {
  async function createOtherRidersPin(app: TestApp) {
    return { pin: await savePin(app, await createTestRider(app)), rider: await createTestRider(app) };
  }

  test('is not listed', async ({ app }) => {
    const { rider } = await createOtherRidersPin(app);

    expect(await rider.api.request(listPinsEndpoint, {})).toEqual([]);
  });

  test('cannot be renamed', async ({ app }) => {
    const { pin, rider } = await createOtherRidersPin(app);

    const response = rider.api.request(renamePinEndpoint, { params: { id: pin.id }, body: { label: 'Mine' } });

    await expect(response).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot be deleted', async ({ app }) => {
    const { pin, rider } = await createOtherRidersPin(app);

    await expect(rider.api.request(deletePinEndpoint, { params: { id: pin.id } })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  });

  test('cannot be read by reusing its id', async ({ app }) => {
    const { pin, rider } = await createOtherRidersPin(app);

    await expect(savePin(app, rider, { id: pin.id })).rejects.toMatchObject({ code: 'ID_CONFLICT' });
  });

  test('resolves without its label', async ({ app }) => {
    const { pin, rider } = await createOtherRidersPin(app);

    expect(await requestLocation(app, rider, createPinLocation(pin))).toMatchObject({
      pinId: null,
      name: 'Pin near Unity Hall',
    });
  });
});

describe('resolving', () => {
  test('names an unsaved pin after the nearest stop', async ({ app }) => {
    const location = await requestLocation(app, await createTestRider(app), {
      kind: 'pin',
      pinId: null,
      ...NEAR_UNITY_HALL,
    });

    expect(location.name).toBe('Pin near Unity Hall');
  });

  test('shows the owner the label of a saved pin', async ({ app }) => {
    const rider = await createTestRider(app);
    const pin = await savePin(app, rider);

    expect(await requestLocation(app, rider, createPinLocation(pin))).toMatchObject({ pinId: pin.id, name: 'My room' });
  });

  test('keeps the position of a deleted pin', async ({ app }) => {
    const rider = await createTestRider(app);
    const pin = await savePin(app, rider);
    await rider.api.request(deletePinEndpoint, { params: { id: pin.id } });

    expect(await requestLocation(app, rider, createPinLocation(pin))).toMatchObject({
      pinId: null,
      ...NEAR_UNITY_HALL,
    });
  });

  test('refuses a stop that the campus does not list', async ({ app }) => {
    const response = requestLocation(app, await createTestRider(app), { kind: 'stop', stopId: randomUUID() });

    await expect(response).rejects.toMatchObject({ code: 'STOP_UNAVAILABLE' });
  });

  test('refuses a campus that is not live', async ({ app }) => {
    await app.context.database.updateTable('campuses').set({ isLive: false }).execute();

    const response = requestLocation(app, await createTestRider(app), { kind: 'pin', pinId: null, ...NEAR_UNITY_HALL });

    await expect(response).rejects.toMatchObject({ code: 'CAMPUS_NOT_LIVE' });
  });
});
