import { promisify } from 'node:util';
import { listNotificationsEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { getProfileEndpoint, updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { openTestSocket, openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect, onTestFinished } from 'vitest';

async function createRiderAtRequestLimit(app: TestApp) {
  app.context.config.maxUserRequestsPerMinute = 1;
  const rider = await createTestRider(app);
  await rider.api.request(getProfileEndpoint, {});
  return rider;
}

test('refuses a body over 32 KB', async ({ app }) => {
  const rider = await createTestRider(app);

  const response = rider.api.request(updateProfileEndpoint, { body: { name: 'a'.repeat(32 * 1024) } });

  await expect(response).rejects.toMatchObject({ code: 'PAYLOAD_TOO_LARGE' });
});

test('names the field whose string is too long', async ({ app }) => {
  const rider = await createTestRider(app);

  const response = rider.api.request(updateProfileEndpoint, { body: { name: 'a'.repeat(61) } });

  await expect(response).rejects.toMatchObject({
    code: 'INVALID_REQUEST',
    message: expect.stringContaining('body/name'),
  });
});

test('refuses a page size over 50', async ({ app }) => {
  const rider = await createTestRider(app);

  const response = rider.api.request(listNotificationsEndpoint, { querystring: { limit: 51 } });

  await expect(response).rejects.toMatchObject({ code: 'INVALID_REQUEST' });
});

test("refuses a request over the user's rate", async ({ app }) => {
  const rider = await createRiderAtRequestLimit(app);

  await expect(rider.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('serves another user at the same IP address', async ({ app }) => {
  await createRiderAtRequestLimit(app);
  const otherRider = await createTestRider(app);

  await expect(otherRider.api.request(getProfileEndpoint, {})).resolves.toMatchObject({ id: otherRider.id });
});

test('closes a socket that sends a message over 7 KB', async ({ app }) => {
  app.context.logger.level = 'silent';
  const socket = await openUserSocket(app, await createTestRider(app));

  socket.sendMessage('a'.repeat(7 * 1024));

  expect(await socket.closeCode).toBe(1009);
});

test("closes a user's oldest socket when a thirteenth opens", async ({ app }) => {
  const rider = await createTestRider(app);
  const oldestSocket = await openUserSocket(app, rider);

  await Promise.all(Array.from({ length: 12 }, () => openUserSocket(app, rider)));

  expect(await oldestSocket.closeCode).toBe(4429);
});

test('releases the connection of a socket whose path parameter is too long', async ({ appFactory }) => {
  const app = await appFactory.createApp();
  onTestFinished(app.close);
  const countConnections = promisify(app.fastify.server.getConnections.bind(app.fastify.server));

  await expect(openTestSocket(app, `/booking/${'a'.repeat(101)}`)).rejects.toThrow('400');

  await expect.poll(() => countConnections()).toBe(0);
});
