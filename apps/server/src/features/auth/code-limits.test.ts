import { sendPhoneCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import { HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import {
  completeEmailStep,
  requestEmailCode,
  requestPhoneCode,
  signInThroughApi,
} from '@campus-ride/test-support/sign-in';
import { createTestIdentity, createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { listOnCallContacts } from '../campuses/on-call-contacts.ts';
import { normalizeMailbox } from './normalize-mailbox.ts';
import { sendSignInPhoneCode } from './sign-in.ts';
import { calculateHmac } from './verification-challenge.ts';

const RATE_LIMITED = { code: 'RATE_LIMITED' };

describe('an outage', () => {
  test('of the SMS gateway does not use up the cap of 8 codes', async ({ app }) => {
    app.context.logger.level = 'silent';
    const { email, phone } = createTestIdentity();
    const { signInToken } = await completeEmailStep(app, email);
    const sendCode = () => app.api.request(sendPhoneCodeEndpoint, { body: { signInToken, phone } });
    app.smsSender.refuseNextAttempts(8);
    for (let attemptCount = 0; attemptCount < 8; attemptCount += 1)
      await expect(sendCode()).rejects.toMatchObject({ code: 'CODE_DELIVERY_FAILED' });

    await expect(sendCode()).resolves.toEqual({ resendAfterSeconds: 30 });
  });

  test('of the mail server does not use up the cap of 10 codes', async ({ app }) => {
    app.context.logger.level = 'silent';
    const { email } = createTestIdentity();
    app.emailSender.isAvailable = false;
    for (let attemptCount = 0; attemptCount < 10; attemptCount += 1)
      await expect(requestEmailCode(app, email)).rejects.toMatchObject({ code: 'CODE_DELIVERY_FAILED' });

    app.emailSender.isAvailable = true;

    await expect(requestEmailCode(app, email)).resolves.toMatch(/^\d{6}$/);
  });
});

describe('one mailbox', () => {
  test.for([
    ['one+150@example.edu.gh', 'one@example.edu.gh'],
    ['o.n.e+a+b@googlemail.com', 'one@gmail.com'],
    ['o.ne@example.edu.gh', 'o.ne@example.edu.gh'],
  ])('spelled %s counts as %s', ([email, expected]) => {
    expect(normalizeMailbox(email)).toBe(expected);
  });

  test('gets 8 SMS codes an hour across its spellings', async ({ app }) => {
    const requestCode = (tag: number) =>
      requestPhoneCode(app, { ...createTestIdentity(), email: `one+${tag}@example.edu.gh` });
    for (let tag = 1; tag <= 8; tag += 1) await requestCode(tag);

    await expect(requestCode(9)).rejects.toMatchObject(RATE_LIMITED);
  });

  test('gets 10 email codes an hour across its spellings', async ({ app }) => {
    for (let tag = 1; tag <= 10; tag += 1) await requestEmailCode(app, `one+${tag}@example.edu.gh`);

    await expect(requestEmailCode(app, 'one+11@example.edu.gh')).rejects.toMatchObject(RATE_LIMITED);
  });
});

/** Runs `signUp` once, and copies its code so that `count` are stored for one IP address. */
async function storeSignUpCodes(app: TestApp, count: number, signUp = requestPhoneCode) {
  const { database, config } = app.context;
  const identity = createTestIdentity();
  await signUp(app, identity);
  const code = await database
    .selectFrom('verificationCodes')
    .selectAll()
    .where('recipientHmac', '=', calculateHmac(config.secret, [identity.phone]))
    .executeTakeFirstOrThrow();
  await database
    .insertInto('verificationCodes')
    .values(Array.from({ length: count - 1 }, () => ({ ...code, id: undefined })))
    .execute();
}

describe('a burst of unexpired codes', () => {
  test('from one IP address may reach 200', async ({ app }) => {
    await storeSignUpCodes(app, 199);

    await expect(requestPhoneCode(app, createTestIdentity())).resolves.toHaveProperty('code');
  });

  test('from one IP address stops at 200', async ({ app }) => {
    await storeSignUpCodes(app, 200);

    await expect(requestPhoneCode(app, createTestIdentity())).rejects.toMatchObject({
      ...RATE_LIMITED,
      details: { retryAfterSeconds: 30 },
    });
  });

  test('may exceed 200 by the number of verified codes', async ({ app }) => {
    await storeSignUpCodes(app, 50, signInThroughApi);
    await storeSignUpCodes(app, 249);

    await expect(requestPhoneCode(app, createTestIdentity())).resolves.toHaveProperty('code');
  });

  test('of concurrent requests stops at twice the server-wide limit', async ({ app }) => {
    app.context.config.maxUnverifiedCodesPerHour = 2;
    app.context.logger.level = 'silent';
    const identities = Array.from({ length: 8 }, () => createTestIdentity());
    const bodies = await Array.fromAsync(identities, async ({ email, phone }) => ({
      phone,
      signInToken: (await completeEmailStep(app, email)).signInToken,
    }));

    await Promise.allSettled(bodies.map((body) => app.api.request(sendPhoneCodeEndpoint, { body })));

    expect(app.smsSender.messages.filter(({ text }) => text.includes('is your Campus Ride code'))).toHaveLength(4);
  });
});

describe('after 100 codes from one IP address expired unverified', () => {
  async function reachAddressLimit(app: TestApp) {
    await storeSignUpCodes(app, 100);
    await advanceClock(app, 10 * MINUTE_MS);
  }

  test('that address cannot sign up', async ({ app }) => {
    await reachAddressLimit(app);

    await expect(requestPhoneCode(app, createTestIdentity())).rejects.toMatchObject({
      ...RATE_LIMITED,
      details: { retryAfterSeconds: 3600 },
    });
  });

  test('another address can sign up', async ({ app }) => {
    await reachAddressLimit(app);
    const { email, phone } = createTestIdentity();
    const { signInToken } = await completeEmailStep(app, email);

    await sendSignInPhoneCode(app.context, { signInToken, phone }, '192.0.2.1');

    expect(app.smsSender.messages.at(-1)).toMatchObject({ to: phone });
  });
});

describe('the server-wide limit on unverified codes', () => {
  async function runTwoSignUps(app: TestApp, signUp = requestPhoneCode, elapsedMs = 10 * MINUTE_MS) {
    app.context.config.maxUnverifiedCodesPerHour = 2;
    app.context.logger.level = 'silent';
    await signUp(app, createTestIdentity());
    await signUp(app, createTestIdentity());
    await advanceClock(app, elapsedMs);
  }

  test('refuses a new account', async ({ app }) => {
    await runTwoSignUps(app);

    await expect(requestPhoneCode(app, createTestIdentity())).rejects.toMatchObject(RATE_LIMITED);
  });

  test('outlasts the hourly deletion of expired codes', async ({ app }) => {
    await runTwoSignUps(app, requestPhoneCode, HOUR_MS);

    await expect(requestPhoneCode(app, createTestIdentity())).rejects.toMatchObject(RATE_LIMITED);
  });

  test('alerts the operator once', async ({ app }) => {
    await runTwoSignUps(app);
    const [contact] = await listOnCallContacts(app.context.database, app.campusId);

    await Promise.allSettled([
      requestPhoneCode(app, createTestIdentity()),
      requestPhoneCode(app, createTestIdentity()),
    ]);
    await runDueJobs(app);

    const alerts = app.smsSender.messages.filter(({ text }) => text.includes('sign-ups are paused'));
    expect(alerts).toMatchObject([{ to: contact.phone }]);
  });

  test('exempts an existing account', async ({ app }) => {
    await runTwoSignUps(app);

    await expect(signInThroughApi(app, await createTestRider(app))).resolves.toHaveProperty('sessionToken');
  });

  test.for([
    ['were verified', signInThroughApi, 10 * MINUTE_MS],
    ['are still valid', requestPhoneCode, 9 * MINUTE_MS],
    ['expired an hour ago', requestPhoneCode, 70 * MINUTE_MS],
  ])('ignores codes that %s', async ([, signUp, elapsedMs], { app }) => {
    await runTwoSignUps(app, signUp, elapsedMs);

    await expect(requestPhoneCode(app, createTestIdentity())).resolves.toHaveProperty('code');
  });
});
