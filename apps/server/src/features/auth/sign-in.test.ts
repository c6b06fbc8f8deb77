import { randomUUID } from 'node:crypto';
import { sendPhoneCodeEndpoint, signOutEndpoint, verifyPhoneCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import { readSessionId } from '@campus-ride/domain/credentials/session-token';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import {
  completeEmailStep,
  requestEmailCode,
  requestPhoneCode,
  signInThroughApi,
  submitEmailCode,
} from '@campus-ride/test-support/sign-in';
import { createTestIdentity, createTestRider } from '@campus-ride/test-support/users';
import { createIncorrectCode } from '@campus-ride/test-support/verification-codes';
import { createDecoder } from 'fast-jwt';
import { expect } from 'vitest';
import { createSession } from './sessions.ts';

const IDENTITY = { email: 'ama@example.edu.gh', phone: '+233241234567' };

function submitPhoneCode(app: TestApp, body) {
  return app.api.request(verifyPhoneCodeEndpoint, { body });
}

async function lockPhoneStep(app: TestApp, body) {
  await Promise.allSettled(
    Array.from({ length: 5 }, () => submitPhoneCode(app, { ...body, code: createIncorrectCode(body.code) })),
  );
}

test('creates an account with no name or campus on the first sign-in', async ({ app }) => {
  const { profile } = await signInThroughApi(app, IDENTITY);

  expect(profile).toMatchObject({ ...IDENTITY, name: null, campusId: null });
});

test("issues a token whose subject is the returning user's id", async ({ app }) => {
  const rider = await createTestRider(app, IDENTITY);

  const { sessionToken } = await signInThroughApi(app, IDENTITY);

  expect(createDecoder()(sessionToken).sub).toBe(rider.id);
});

test('treats an email with capitals or outer spaces as the same address', async ({ app }) => {
  const code = await requestEmailCode(app, IDENTITY.email);

  await expect(submitEmailCode(app, ' Ama@Example.edu.GH ', code)).resolves.toHaveProperty('signInToken');
});

test('treats the national spelling of a phone as the same number', async ({ app }) => {
  const body = await requestPhoneCode(app, IDENTITY);

  const { profile } = await submitPhoneCode(app, { ...body, phone: '024 123 4567' });

  expect(profile.phone).toBe('+233241234567');
});

test("reveals two digits of a returning user's phone after the email step", async ({ app }) => {
  await createTestRider(app, IDENTITY);

  await expect(completeEmailStep(app, IDENTITY.email)).resolves.toMatchObject({ phoneSuffix: '67' });
});

test('requires a returning user to verify the stored phone', async ({ app }) => {
  await createTestRider(app, IDENTITY);

  await expect(requestPhoneCode(app, { ...IDENTITY, phone: '+233201234567' })).rejects.toMatchObject({
    code: 'PHONE_MISMATCH',
  });
});

test("refuses another account's phone", async ({ app }) => {
  await createTestRider(app, { phone: IDENTITY.phone });

  await expect(signInThroughApi(app, IDENTITY)).rejects.toMatchObject({ code: 'PHONE_IN_USE' });
});

test('refuses a code that was sent to a different phone', async ({ app }) => {
  const body = await requestPhoneCode(app, IDENTITY);

  await expect(submitPhoneCode(app, { ...body, phone: '+233201234567' })).rejects.toMatchObject({
    code: 'CODE_INCORRECT',
  });
});

test('refuses a foreign phone', async ({ app }) => {
  await expect(requestPhoneCode(app, { ...IDENTITY, phone: '+2348021234567' })).rejects.toMatchObject({
    code: 'INVALID_REQUEST',
  });
});

test('locks the phone step after five incorrect codes', async ({ app }) => {
  const body = await requestPhoneCode(app, IDENTITY);

  await lockPhoneStep(app, body);

  await expect(submitPhoneCode(app, body)).rejects.toMatchObject({ code: 'CODE_LOCKED' });
});

test("does not lock a phone's owner out after another account's attempts", async ({ app }) => {
  await lockPhoneStep(app, await requestPhoneCode(app, { ...IDENTITY, email: 'kofi@example.edu.gh' }));

  await expect(signInThroughApi(app, IDENTITY)).resolves.toHaveProperty('sessionToken');
});

test('expires the email step after 30 minutes', async ({ app }) => {
  const { signInToken } = await completeEmailStep(app, IDENTITY.email);
  await advanceClock(app, 30 * MINUTE_MS);

  const response = app.api.request(sendPhoneCodeEndpoint, { body: { signInToken, phone: IDENTITY.phone } });

  await expect(response).rejects.toMatchObject({ code: 'SIGN_IN_EXPIRED' });
});

test('signs in 500 students who share one IP address', async ({ app }) => {
  const userIds = new Set();

  for (let batchIndex = 0; batchIndex < 25; batchIndex += 1) {
    const sessions = await Promise.all(Array.from({ length: 20 }, () => signInThroughApi(app, createTestIdentity())));
    for (const { profile } of sessions) userIds.add(profile.id);
  }

  expect(userIds.size).toBe(500);
});

test('refuses a replayed sign-in once its session is revoked', async ({ app }) => {
  const body = { ...(await requestPhoneCode(app, IDENTITY)), requestId: randomUUID() };
  const { sessionToken } = await submitPhoneCode(app, body);

  await app.api.request(signOutEndpoint, { params: { id: readSessionId(sessionToken) } });

  await expect(submitPhoneCode(app, body)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test('revokes no other session when the tenth sign-in is replayed', async ({ app }) => {
  const body = { ...(await requestPhoneCode(app, IDENTITY)), requestId: randomUUID() };
  const { profile } = await submitPhoneCode(app, body);
  await Promise.all(Array.from({ length: 9 }, () => createSession(app.context, profile.id)));

  await submitPhoneCode(app, body);

  expect(await app.context.database.selectFrom('sessions').select('id').execute()).toHaveLength(10);
});
