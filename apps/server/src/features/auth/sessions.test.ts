import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { test } from '@campus-ride/test-support/server-test';
import { completeEmailStep, signInThroughApi, signOutTestUser } from '@campus-ride/test-support/sign-in';
import { openTestSocket, openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider, signInTestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { authenticateSession } from './sessions.ts';

test('sign-out revokes the token', async ({ app }) => {
  const rider = await createTestRider(app);

  await signOutTestUser(rider);

  await expect(rider.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test("sign-out keeps the user's other sessions", async ({ app }) => {
  const rider = await createTestRider(app);
  const otherSession = await signInTestUser(app, rider);

  await signOutTestUser(rider);

  await expect(otherSession.api.request(getProfileEndpoint, {})).resolves.toMatchObject({ id: rider.id });
});

test("sign-out closes the session's socket on another server", async ({ app, secondServer }) => {
  const rider = await createTestRider(app);
  const socket = await openUserSocket(secondServer, rider);

  await signOutTestUser(rider);

  expect(await socket.closeCode).toBe(4401);
});

test('a sign-in token is not a session token', async ({ app }) => {
  const rider = await createTestRider(app);
  const { signInToken } = await completeEmailStep(app, rider.email);

  await expect(authenticateSession(app.context, signInToken)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('a socket with an invalid token is closed', async ({ app }) => {
  const socket = await openTestSocket(app, '/user', 'invalid');

  expect(await socket.closeCode).toBe(4401);
});

test('a socket whose first message is not a token is closed', async ({ app }) => {
  const socket = await openTestSocket(app, '/user');

  socket.sendMessage({ type: 'subscribe' });

  expect(await socket.closeCode).toBe(4400);
});

test('an eleventh sign-in revokes the oldest session', async ({ app }) => {
  const rider = await createTestRider(app);
  await advanceClock(app, SECOND_MS);
  await Promise.all(Array.from({ length: 9 }, () => signInTestUser(app, rider)));

  await signInThroughApi(app, rider);

  await expect(rider.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});
