import { randomUUID } from 'node:crypto';
import { sendEmailCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { requestEmailCode, submitEmailCode } from '@campus-ride/test-support/sign-in';
import { createTestRider } from '@campus-ride/test-support/users';
import { createIncorrectCode } from '@campus-ride/test-support/verification-codes';
import { expect } from 'vitest';

const EMAIL = 'ama@example.edu.gh';

/** Submits concurrently, and returns the errors. */
function submitIncorrectCodes(app: TestApp, code: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      submitEmailCode(app, EMAIL, createIncorrectCode(code)).catch((error) => error),
    ),
  );
}

test('stores a code only as an HMAC', async ({ app }) => {
  const code = await requestEmailCode(app, EMAIL);

  const row = await app.context.database.selectFrom('verificationCodes').selectAll().executeTakeFirstOrThrow();

  // Without word boundaries, the six digits could match part of a hexadecimal value.
  expect(JSON.stringify(row)).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test.for([EMAIL, 'unregistered@example.edu.gh'])(
  'does not reveal in an incorrect-code error whether %s has an account',
  async (email, { app }) => {
    await createTestRider(app, { email: EMAIL });
    const code = createIncorrectCode(await requestEmailCode(app, email));

    await expect(submitEmailCode(app, email, code)).rejects.toMatchObject({
      code: 'CODE_INCORRECT',
      message: 'code matches no unexpired code',
      details: { remainingAttemptCount: 4 },
    });
  },
);

test('accepts a code once', async ({ app }) => {
  const code = await requestEmailCode(app, EMAIL);
  await submitEmailCode(app, EMAIL, code);

  await expect(submitEmailCode(app, EMAIL, code)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test('accepts a used code again from the same request', async ({ app }) => {
  const code = await requestEmailCode(app, EMAIL);
  const requestId = randomUUID();
  await submitEmailCode(app, EMAIL, code, requestId);

  await expect(submitEmailCode(app, EMAIL, code, requestId)).resolves.toHaveProperty('signInToken');
});

test('refuses an incorrect code with the id of a successful request', async ({ app }) => {
  const code = await requestEmailCode(app, EMAIL);
  const requestId = randomUUID();
  await submitEmailCode(app, EMAIL, code, requestId);

  await expect(submitEmailCode(app, EMAIL, createIncorrectCode(code), requestId)).rejects.toMatchObject({
    code: 'CODE_INCORRECT',
  });
});

test('expires a code after 10 minutes', async ({ app }) => {
  const code = await requestEmailCode(app, EMAIL);

  // The last step is too short to run the clean-up job, so the expired row still exists.
  await advanceClock(app, 10 * MINUTE_MS - SECOND_MS);
  await advanceClock(app, SECOND_MS);

  await expect(submitEmailCode(app, EMAIL, code)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test('reports the remaining attempts after an incorrect code', async ({ app }) => {
  const [error] = await submitIncorrectCodes(app, await requestEmailCode(app, EMAIL), 1);

  expect(error).toMatchObject({ code: 'CODE_INCORRECT', details: { remainingAttemptCount: 4 } });
});

test('refuses the correct code for 10 minutes after five incorrect ones', async ({ app }) => {
  const code = await requestEmailCode(app, EMAIL);

  await submitIncorrectCodes(app, code, 5);

  await expect(submitEmailCode(app, EMAIL, code)).rejects.toMatchObject({
    code: 'CODE_LOCKED',
    details: { retryAfterSeconds: 600 },
  });
});

test('counts concurrent attempts one by one', async ({ app }) => {
  const errors = await submitIncorrectCodes(app, await requestEmailCode(app, EMAIL), 12);

  expect(errors.filter((error) => error.code === 'CODE_INCORRECT')).toHaveLength(4);
});

test('accepts a new code once the lockout has ended', async ({ app }) => {
  await submitIncorrectCodes(app, await requestEmailCode(app, EMAIL), 5);
  await advanceClock(app, 10 * MINUTE_MS);

  const code = await requestEmailCode(app, EMAIL);

  await expect(submitEmailCode(app, EMAIL, code)).resolves.toHaveProperty('signInToken');
});

test('keeps an existing session during a lockout', async ({ app }) => {
  const rider = await createTestRider(app, { email: EMAIL });

  await submitIncorrectCodes(app, await requestEmailCode(app, EMAIL), 5);

  await expect(rider.api.request(getProfileEndpoint, {})).resolves.toMatchObject({ email: EMAIL });
});

test('refuses a resend within 30 seconds', async ({ app }) => {
  await requestEmailCode(app, EMAIL);
  await advanceClock(app, 29 * SECOND_MS);

  await expect(requestEmailCode(app, EMAIL)).rejects.toMatchObject({
    code: 'CODE_RESEND_TOO_SOON',
    details: { retryAfterSeconds: 1 },
  });
});

test('keeps the earlier code valid after a resend', async ({ app }) => {
  const firstCode = await requestEmailCode(app, EMAIL);
  await advanceClock(app, 30 * SECOND_MS);

  await requestEmailCode(app, EMAIL);

  await expect(submitEmailCode(app, EMAIL, firstCode)).resolves.toHaveProperty('signInToken');
});

test('keeps the attempt count after a resend', async ({ app }) => {
  await submitIncorrectCodes(app, await requestEmailCode(app, EMAIL), 2);
  await advanceClock(app, 30 * SECOND_MS);

  const [error] = await submitIncorrectCodes(app, await requestEmailCode(app, EMAIL), 1);

  expect(error.details).toEqual({ remainingAttemptCount: 2 });
});

test('refuses an eleventh email to one address within an hour', async ({ app }) => {
  for (let sentCount = 0; sentCount < 10; sentCount += 1) {
    await requestEmailCode(app, EMAIL);
    await advanceClock(app, 30 * SECOND_MS);
  }

  await expect(requestEmailCode(app, EMAIL)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('reports a mail server failure', async ({ app }) => {
  app.context.logger.level = 'silent';
  app.emailSender.isAvailable = false;

  await expect(requestEmailCode(app, EMAIL)).rejects.toMatchObject({ code: 'CODE_DELIVERY_FAILED' });
});

test('allows an immediate retry after a mail server failure', async ({ app }) => {
  app.context.logger.level = 'silent';
  app.emailSender.isAvailable = false;
  await Promise.allSettled([requestEmailCode(app, EMAIL)]);
  app.emailSender.isAvailable = true;

  await expect(requestEmailCode(app, EMAIL)).resolves.toMatch(/^\d{6}$/);
});

test.for([EMAIL, 'unregistered@example.edu.gh'])(
  'does not reveal whether %s has an account',
  async (email, { app }) => {
    await createTestRider(app, { email: EMAIL });

    await expect(app.api.request(sendEmailCodeEndpoint, { body: { email } })).resolves.toEqual({
      resendAfterSeconds: 30,
    });
  },
);

test('deletes expired codes', async ({ app }) => {
  await requestEmailCode(app, EMAIL);

  await advanceClock(app, HOUR_MS);

  expect(await app.context.database.selectFrom('verificationCodes').select('id').execute()).toEqual([]);
});
