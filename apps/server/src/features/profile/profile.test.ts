import { randomUUID } from 'node:crypto';
import {
  changePhoneEndpoint,
  getProfileEndpoint,
  sendPhoneChangeCodeEndpoint,
  updateProfileEndpoint,
} from '@campus-ride/domain/profile/endpoints';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { createIncorrectCode, getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { expect } from 'vitest';

const NEW_PHONE = '+233207654321';

async function requestPhoneChange(app: TestApp, rider: TestUser) {
  await rider.api.request(sendPhoneChangeCodeEndpoint, { body: { phone: NEW_PHONE } });
  return getLastSmsCode(app, NEW_PHONE);
}

function confirmPhoneChange(rider: TestUser, code: string, requestId?: string) {
  return rider.api.request(changePhoneEndpoint, { body: { phone: NEW_PHONE, code, requestId } });
}

test('an update changes only the fields that it names', async ({ app }) => {
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });

  await rider.api.request(updateProfileEndpoint, { body: { name: ' Ɛsi  Boateng ' } });

  expect(await rider.api.request(getProfileEndpoint, {})).toMatchObject({
    name: 'Ɛsi Boateng',
    campusId: app.campusId,
    trustedContact: TRUSTED_CONTACT,
  });
});

test('an unknown campus is refused', async ({ app }) => {
  const rider = await createTestRider(app);

  await expect(rider.api.request(updateProfileEndpoint, { body: { campusId: randomUUID() } })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('the code sent to a new phone changes the number', async ({ app }) => {
  const rider = await createTestRider(app);
  const code = await requestPhoneChange(app, rider);

  await expect(confirmPhoneChange(rider, code)).resolves.toMatchObject({ phone: NEW_PHONE });
});

test('an incorrect code does not change the number', async ({ app }) => {
  const rider = await createTestRider(app);
  const code = await requestPhoneChange(app, rider);

  await expect(confirmPhoneChange(rider, createIncorrectCode(code))).rejects.toMatchObject({ code: 'CODE_INCORRECT' });
});

test("another account's number is refused", async ({ app }) => {
  await createTestRider(app, { phone: NEW_PHONE });
  const rider = await createTestRider(app);
  const code = await requestPhoneChange(app, rider);

  await expect(confirmPhoneChange(rider, code)).rejects.toMatchObject({ code: 'PHONE_IN_USE' });
});

test('a replayed phone change returns the changed profile', async ({ app }) => {
  const rider = await createTestRider(app);
  const code = await requestPhoneChange(app, rider);
  const requestId = randomUUID();
  await confirmPhoneChange(rider, code, requestId);

  await expect(confirmPhoneChange(rider, code, requestId)).resolves.toMatchObject({ phone: NEW_PHONE });
});

test('no code is sent to the current number', async ({ app }) => {
  const rider = await createTestRider(app, { phone: NEW_PHONE });

  await expect(requestPhoneChange(app, rider)).rejects.toMatchObject({ code: 'PHONE_UNCHANGED' });
});

test('a change to the current number refuses an arbitrary code', async ({ app }) => {
  const rider = await createTestRider(app, { phone: NEW_PHONE });

  await expect(confirmPhoneChange(rider, '000000')).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
});

test("no code is sent to the trusted contact's number", async ({ app }) => {
  const rider = await createTestRider(app, { trustedContact: { name: 'Mum', phone: NEW_PHONE } });

  await expect(requestPhoneChange(app, rider)).rejects.toMatchObject({ code: 'PHONE_IS_TRUSTED_CONTACT' });
});

test("a number that became the trusted contact's after its code was sent is refused", async ({ app }) => {
  const rider = await createTestRider(app);
  const code = await requestPhoneChange(app, rider);
  await rider.api.request(updateProfileEndpoint, { body: { trustedContact: { name: 'Mum', phone: NEW_PHONE } } });

  await expect(confirmPhoneChange(rider, code)).rejects.toMatchObject({ code: 'PHONE_IS_TRUSTED_CONTACT' });
});

test("the user's own number is refused as trusted contact", async ({ app }) => {
  const rider = await createTestRider(app);

  const request = rider.api.request(updateProfileEndpoint, {
    body: { trustedContact: { name: 'Me', phone: rider.phone } },
  });

  await expect(request).rejects.toMatchObject({ code: 'PHONE_IS_TRUSTED_CONTACT' });
});
