import { fetchBooking } from '@campus-ride/test-support/bookings';
import { createTestDirectory } from '@campus-ride/test-support/campus-directory';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestPhoto, DRIVERS_CSV } from '@campus-ride/test-support/driver-files';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { matchTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, signInTestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

const SIGN_IN_DETAILS = { email: 'yaw@example.com', phone: '+233241234567' };

function addDriver(app: TestApp, overrides: Record<string, string> = {}) {
  const options = {
    name: 'Yaw Darko',
    email: ' Yaw@Example.com',
    phone: '024 123 4567',
    vehicle: 'Kia Picanto',
    colour: 'Silver',
    plate: 'gr 1937-25',
    campus: 'sample',
    ...overrides,
  };
  return runOperatorCommand(app, [
    'driver',
    'add',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);
}

test('lists an added driver with normalised details', async ({ app }) => {
  await addDriver(app);

  expect(await runOperatorCommand(app, ['driver', 'list'])).toMatch(
    /Yaw Darko.*yaw@example.com.*024 123 4567.*Silver Kia Picanto.*GR 1937-25.*off duty/,
  );
});

test('lets an existing account drive once it is added', async ({ app }) => {
  const user = await createTestRider(app, SIGN_IN_DETAILS);

  await addDriver(app);

  expect(await fetchTestDriverState(user)).toMatchObject({ vehicle: { plate: 'GR 1937-25' } });
});

test('names the option that is invalid', async ({ app }) => {
  await expect(addDriver(app, { phone: '12345' })).rejects.toThrow('--phone: phone must be a Ghanaian mobile number');
});

test('names the account that already has the phone number', async ({ app }) => {
  await addDriver(app, { email: 'yaw@exmaple.com' });

  await expect(addDriver(app)).rejects.toThrow('belongs to the account of yaw@exmaple.com');
});

test('refuses to add a driver whose account is suspended', async ({ app }) => {
  await addDriver(app);
  await runOperatorCommand(app, ['user', 'suspend', SIGN_IN_DETAILS.email]);

  await expect(addDriver(app)).rejects.toThrow('the account of yaw@example.com is suspended');
});

test('refuses to change the details of a driver who is on duty', async ({ app }) => {
  await createTestDriver(app, SIGN_IN_DETAILS);

  await expect(addDriver(app)).rejects.toThrow('must go off duty');
});

test('revokes the session of a suspended driver', async ({ app }) => {
  const driver = await createTestDriver(app);

  await runOperatorCommand(app, ['driver', 'suspend', driver.email]);

  await expect(fetchTestDriverState(driver)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('refuses the driver API to a suspended driver who signs in again', async ({ app }) => {
  const driver = await createTestDriver(app);

  await runOperatorCommand(app, ['driver', 'suspend', driver.email]);

  await expect(fetchTestDriverState(await signInTestUser(app, driver))).rejects.toMatchObject({
    code: 'DRIVER_NOT_REGISTERED',
  });
});

test('matches the waiting rider of a suspended driver again', async ({ app }) => {
  const driver = await createTestDriver(app);
  const { rider, booking } = await matchTestRide(app, driver);

  await runOperatorCommand(app, ['driver', 'suspend', driver.email]);

  expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'requested', rematchCount: 1 });
});

test('keeps a suspension when the driver is added again', async ({ app }) => {
  await addDriver(app);
  await runOperatorCommand(app, ['driver', 'suspend', 'YAW@example.com']);

  await addDriver(app, { colour: 'Red' });

  expect(await runOperatorCommand(app, ['driver', 'list'])).toMatch(/Red Kia.*suspended/);
});

test('driver reinstate lifts a suspension', async ({ app }) => {
  await addDriver(app);
  await runOperatorCommand(app, ['driver', 'suspend', SIGN_IN_DETAILS.email]);

  await runOperatorCommand(app, ['driver', 'reinstate', SIGN_IN_DETAILS.email]);

  expect(await runOperatorCommand(app, ['driver', 'list'])).toContain('off duty');
});

test('refuses banana as a plate', async ({ app }) => {
  await expect(addDriver(app, { plate: 'banana' })).rejects.toThrow('plate must be a Ghanaian number plate');
});

test('lists a license that expires soon', async ({ app }) => {
  await addDriver(app, { 'licence-expiry': '2027-01-21' });

  expect(await runOperatorCommand(app, ['driver', 'list'])).toContain('Licence expires in 10 days');
});

test('driver photo stores the image in a file', async ({ app }) => {
  await addDriver(app);
  const directory = await createTestDirectory({ 'yaw.jpg': await createTestPhoto() });

  await runOperatorCommand(app, ['driver', 'photo', SIGN_IN_DETAILS.email, `${directory}/yaw.jpg`]);

  expect(await app.context.database.selectFrom('driverPhotos').select('id').execute()).toHaveLength(1);
});

test.for([
  [[], 0],
  [['--yes'], 2],
])('driver import with %j stores %i drivers', async ([flags, expectedCount], { app }) => {
  const directory = await createTestDirectory({ 'drivers.csv': DRIVERS_CSV });

  await runOperatorCommand(app, ['driver', 'import', `${directory}/drivers.csv`, '--campus', 'sample', ...flags]);

  expect(await app.context.database.selectFrom('drivers').select('userId').execute()).toHaveLength(expectedCount);
});

test('refuses to suspend an account that is not a driver', async ({ app }) => {
  await createTestRider(app, SIGN_IN_DETAILS);

  await expect(runOperatorCommand(app, ['driver', 'suspend', 'yaw@example.com'])).rejects.toThrow(
    'is not an active driver',
  );
});
