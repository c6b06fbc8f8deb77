import { randomUUID } from 'node:crypto';
import { sendPhoneCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import {
  endStaffSessionEndpoint,
  getStaffSessionEndpoint,
  sendStaffPhoneCodeEndpoint,
  verifyStaffEmailCodeEndpoint,
  verifyStaffPhoneCodeEndpoint,
} from '@campus-ride/domain/console/session';
import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { test } from '@campus-ride/test-support/server-test';
import { completeEmailStep, requestEmailCode, requestPhoneCode } from '@campus-ride/test-support/sign-in';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { createIncorrectCode, getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { expect } from 'vitest';
import { createHttpClient } from '../../../../dev/server/http-client.ts';

async function verifyEmail(app, email) {
  const code = await requestEmailCode(app, email);
  return (await app.api.request(verifyStaffEmailCodeEndpoint, { body: { email, code } })).signInToken;
}

/** Returns the request body that verifies the phone. */
async function requestStaffPhoneCode(app, { email, phone }) {
  const signInToken = await verifyEmail(app, email);
  await app.api.request(sendStaffPhoneCodeEndpoint, { body: { signInToken } });
  return { signInToken, code: getLastSmsCode(app, phone) };
}

async function signIn(app, identity) {
  const body = await requestStaffPhoneCode(app, identity);
  const { sessionToken } = await app.api.request(verifyStaffPhoneCodeEndpoint, { body });
  return createHttpClient(app.url, sessionToken).request(getStaffSessionEndpoint, {});
}

test('the admin that "staff add" creates signs in with the two codes', async ({ app }) => {
  const { slug } = await app.context.database.selectFrom('campuses').select('slug').executeTakeFirstOrThrow();
  const details = ['--name', 'Efua Asare', '--email', 'Efua@Example.com', '--phone', '020 765 4321'];
  await runOperatorCommand(app, ['staff', 'add', ...details, '--role', 'admin', '--campus', slug]);

  const session = await signIn(app, { email: 'efua@example.com', phone: '+233207654321' });

  expect(session).toMatchObject({ name: 'Efua Asare', role: 'admin', campuses: [{ id: app.campusId }] });
});

test('a session expires 12 hours after sign-in', async ({ app }) => {
  const session = await signIn(app, await createTestStaff(app));

  expect(session.sessionExpiresAt).toBe('2027-01-11T21:41:00.000Z');
});

test('refuses a verified email that belongs to no staff member', async ({ app }) => {
  await expect(verifyEmail(app, 'rider@example.com')).rejects.toMatchObject({ code: 'STAFF_NOT_REGISTERED' });
});

test('refuses an incorrect phone code', async ({ app }) => {
  const { signInToken, code } = await requestStaffPhoneCode(app, await createTestStaff(app));

  const result = app.api.request(verifyStaffPhoneCodeEndpoint, {
    body: { signInToken, code: createIncorrectCode(code) },
  });

  await expect(result).rejects.toMatchObject({ code: 'CODE_INCORRECT' });
});

test("refuses an app's sign-in token for a staff member's email", async ({ app }) => {
  const { signInToken } = await completeEmailStep(app, (await createTestStaff(app)).email);

  const result = app.api.request(sendStaffPhoneCodeEndpoint, { body: { signInToken } });

  await expect(result).rejects.toMatchObject({ code: 'SIGN_IN_EXPIRED' });
});

test("refuses an app's phone code for a staff member's email and phone", async ({ app }) => {
  const staff = await createTestStaff(app);
  const { code } = await requestPhoneCode(app, staff);
  const signInToken = await verifyEmail(app, staff.email);

  const result = app.api.request(verifyStaffPhoneCodeEndpoint, { body: { signInToken, code } });

  await expect(result).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test("the apps refuse the console's sign-in token", async ({ app }) => {
  const { email, phone } = await createTestStaff(app);
  const signInToken = await verifyEmail(app, email);

  const result = app.api.request(sendPhoneCodeEndpoint, { body: { signInToken, phone } });

  await expect(result).rejects.toMatchObject({ code: 'SIGN_IN_EXPIRED' });
});

test('the apps refuse a staff session token', async ({ app }) => {
  const { api } = await createTestStaff(app);

  await expect(api.request(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('signing out revokes the session', async ({ app }) => {
  const { api } = await createTestStaff(app);

  await api.request(endStaffSessionEndpoint, {});

  await expect(api.request(getStaffSessionEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('refuses a replayed sign-in once its session is revoked', async ({ app }) => {
  const body = { ...(await requestStaffPhoneCode(app, await createTestStaff(app))), requestId: randomUUID() };
  const { sessionToken } = await app.api.request(verifyStaffPhoneCodeEndpoint, { body });

  await createHttpClient(app.url, sessionToken).request(endStaffSessionEndpoint, {});

  await expect(app.api.request(verifyStaffPhoneCodeEndpoint, { body })).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});
