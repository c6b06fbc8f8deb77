import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { test } from '@campus-ride/test-support/server-test';
import { signInThroughApi } from '@campus-ride/test-support/sign-in';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestStaffBooking } from '@campus-ride/test-support/staff-bookings';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

test("user suspend closes the user's sockets", async ({ app }) => {
  const rider = await createTestRider(app);
  const socket = await openUserSocket(app, rider);

  await runOperatorCommand(app, ['user', 'suspend', rider.email]);

  expect(await socket.closeCode).toBe(4401);
});

test('user suspend refuses a new sign-in', async ({ app }) => {
  const rider = await createTestRider(app);

  await runOperatorCommand(app, ['user', 'suspend', rider.email.toUpperCase()]);

  await expect(signInThroughApi(app, rider)).rejects.toMatchObject({ code: 'ACCOUNT_SUSPENDED' });
});

test('user suspend names an unknown email', async ({ app }) => {
  const result = runOperatorCommand(app, ['user', 'suspend', 'unknown@example.edu.gh']);

  await expect(result).rejects.toThrow('no account signs in with unknown@example.edu.gh');
});

test('user suspend finds an account by the phone number that reports print', async ({ app }) => {
  await createTestRider(app, { email: 'ama@example.edu.gh', phone: '+233241234567' });

  const output = await runOperatorCommand(app, ['user', 'suspend', '024 123 4567']);

  expect(output).toContain('Suspended Ama Owusu (ama@example.edu.gh)');
});

test('user reinstate refuses an account that is not suspended', async ({ app }) => {
  const rider = await createTestRider(app);

  await expect(runOperatorCommand(app, ['user', 'reinstate', rider.email])).rejects.toThrow('is not suspended');
});

test('user reinstate allows sign-in again', async ({ app }) => {
  const rider = await createTestRider(app);
  await runOperatorCommand(app, ['user', 'suspend', rider.email]);

  await runOperatorCommand(app, ['user', 'reinstate', rider.email]);

  await expect(signInThroughApi(app, rider)).resolves.toMatchObject({ profile: { id: rider.id } });
});

test('user reset-phone lets the account sign in with the new number', async ({ app }) => {
  const rider = await createTestRider(app);

  await runOperatorCommand(app, ['user', 'reset-phone', rider.email, '020 765 4321']);

  const { profile } = await signInThroughApi(app, { email: rider.email, phone: '+233207654321' });
  expect(profile.id).toBe(rider.id);
});

test('user reset-phone signs the lost phone out', async ({ app }) => {
  const rider = await createTestRider(app);

  await runOperatorCommand(app, ['user', 'reset-phone', rider.email, '020 765 4321']);

  await expect(rider.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('user reset-email lets the account sign in with the new address', async ({ app }) => {
  const rider = await createTestRider(app);

  await runOperatorCommand(app, ['user', 'reset-email', rider.phone, 'Ama@Example.edu.gh']);

  const { profile } = await signInThroughApi(app, { email: 'ama@example.edu.gh', phone: rider.phone });
  expect(profile.id).toBe(rider.id);
});

test("user reset-email refuses another account's address", async ({ app }) => {
  const [rider, otherRider] = await Promise.all([createTestRider(app), createTestRider(app)]);

  const result = runOperatorCommand(app, ['user', 'reset-email', rider.email, otherRider.email]);

  await expect(result).rejects.toThrow('already has an account');
});

test('user show prints the number of a passenger without an account', async ({ app }) => {
  const [{ riderId }] = await createTestStaffBooking(app);

  expect(await runOperatorCommand(app, ['user', 'show', riderId])).toContain('050 111 2233');
});
