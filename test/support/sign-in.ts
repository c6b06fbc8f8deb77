import {
  sendEmailCodeEndpoint,
  sendPhoneCodeEndpoint,
  signOutEndpoint,
  verifyEmailCodeEndpoint,
  verifyPhoneCodeEndpoint,
} from '@campus-ride/domain/auth/endpoints';
import { readSessionId } from '@campus-ride/domain/credentials/session-token';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';
import { getLastEmailCode, getLastSmsCode } from './verification-codes.ts';

/** Returns the code that was sent. */
export async function requestEmailCode(app: TestApp, email: string) {
  await app.api.request(sendEmailCodeEndpoint, { body: { email } });
  return getLastEmailCode(app, email);
}

export function submitEmailCode(app: TestApp, email: string, code: string, requestId?: string) {
  return app.api.request(verifyEmailCodeEndpoint, { body: { email, code, requestId } });
}

export async function completeEmailStep(app: TestApp, email: string) {
  return submitEmailCode(app, email, await requestEmailCode(app, email));
}

/** Completes the email step first. Returns the request body that verifies the phone. */
export async function requestPhoneCode(app: TestApp, { email, phone }: { email: string; phone: string }) {
  const { signInToken } = await completeEmailStep(app, email);
  await app.api.request(sendPhoneCodeEndpoint, { body: { signInToken, phone } });
  return { signInToken, phone, code: getLastSmsCode(app, phone) };
}

export async function signInThroughApi(app: TestApp, identity: { email: string; phone: string }) {
  return app.api.request(verifyPhoneCodeEndpoint, { body: await requestPhoneCode(app, identity) });
}

export function signOutTestUser({ api, sessionToken }: TestUser) {
  return api.request(signOutEndpoint, { params: { id: readSessionId(sessionToken) } });
}
