import { SERVER_TIME_HEADER } from '@campus-ride/domain/api/server-time';
import { signOutEndpoint } from '@campus-ride/domain/auth/endpoints';
import { getCampusEndpoint, getCampusMapEndpoint } from '@campus-ride/domain/campuses/endpoints';
import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { createAppRuntime } from '../runtime/app-runtime';

async function createSignedInRuntime() {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  const device = createFakeDevice();
  device.tokenStorage.writeToken(rider.sessionToken);
  return { app, rider, device, ...createAppRuntime({ apiUrl: app.url, services: device }) };
}

test('rejects with a NetworkError when the server never responds', async () => {
  const { api, device } = await createSignedInRuntime();
  device.network.setMode('unresponsive');

  const request = api.request(getProfileEndpoint, {});
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({
    name: 'NetworkError',
    message: 'GET request timed out after 15000 ms',
  });
});

test('keeps the session when a proxy responds with 401', async () => {
  const { api, device, session, rider } = await createSignedInRuntime();
  jest.spyOn(device.network, 'fetch').mockResolvedValue(new Response('<h1>Wi-Fi login</h1>', { status: 401 }));

  await expect(api.request(getProfileEndpoint, {})).rejects.toMatchObject({ name: 'NetworkError' });

  expect(session.getToken()).toBe(rider.sessionToken);
});

test('keeps a new session when a request of the previous one returns 401', async () => {
  const { api, session, rider } = await createSignedInRuntime();
  session.start('revoked-token');
  const request = api.request(getProfileEndpoint, {});

  session.start(rider.sessionToken);

  await expect(request).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  expect(session.getToken()).toBe(rider.sessionToken);
});

test('takes the time from the server when the device clock is wrong', async () => {
  const { api, serverClock } = await createSignedInRuntime();
  jest.setSystemTime(new Date('2020-06-01T00:00:00Z'));

  await api.request(getProfileEndpoint, {});

  expect(serverClock.now().toISOString()).toMatch(/^2027-01-11T09:41/);
});

test('ignores the server time of a cacheable response', async () => {
  const { api, app, serverClock } = await createSignedInRuntime();
  const params = { id: app.campusId };
  const { version } = await api.request(getCampusEndpoint, { params });
  await api.request(getProfileEndpoint, {});
  await advanceClock(app, HOUR_MS);

  await api.request(getCampusMapEndpoint, { params, querystring: { version } });

  expect(serverClock.now().toISOString()).toMatch(/^2027-01-11T09:41/);
});

test('does not set the clock back by the delay of a slow response', async () => {
  const device = createFakeDevice();
  const { api, serverClock } = createAppRuntime({ apiUrl: 'http://localhost', services: device });
  jest.setSystemTime(new Date('2027-01-11T09:41:00Z'));
  const headers = { [SERVER_TIME_HEADER]: String(Date.now()) };
  jest.spyOn(device.network, 'fetch').mockResolvedValue(new Response('{}', { headers }));
  const request = api.request(signOutEndpoint, { params: { id: 'session-id' } });

  jest.setSystemTime(new Date('2027-01-11T09:43:00Z'));
  await request;

  expect(serverClock.now().toISOString()).toMatch(/^2027-01-11T09:43/);
});
