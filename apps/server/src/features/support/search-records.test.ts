import { randomUUID } from 'node:crypto';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { createTestTopUp } from '@campus-ride/test-support/payments';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { searchRecords } from './search-records.ts';

const GUEST = { name: 'Kofi Boateng', phone: '+233501234567' };
const NO_RESULTS = { accounts: [], bookings: [], payments: [] };

function runSearch(app, query, campusId = app.campusId) {
  return searchRecords(app.context.database, query, { campusIds: [campusId] });
}

test.for([
  '0241234567',
  '024 123 4567',
  '+233 24 123 4567',
  '233241234567',
  '00233241234567',
  '24-123-4567',
  'Efua@Example.com',
  'Ɛfua',
  'efua',
  'OWUSU ef',
  'ansah',
  'renee',
  'ndow',
])('finds a rider by "%s"', async (query, { app }) => {
  await createTestRider(app, { name: 'Kwame Mensah' });
  const { id } = await createTestRider(app, {
    name: 'Ɛfua Renée N’Dow Owusu-Ansah',
    phone: '+233241234567',
    email: 'efua@example.com',
  });

  expect((await runSearch(app, query)).accounts).toMatchObject([{ id }]);
});

test.for(['AS 4821-24', 'as482124', '4821'])('finds a driver by the plate "%s"', async (query, { app }) => {
  await createTestDriver(app, { plate: 'GR 1200-23', isOnDuty: false });
  await createTestDriver(app, { plate: 'AS 4821-24', isOnDuty: false });

  expect((await runSearch(app, query)).accounts).toMatchObject([{ plate: 'AS 4821-24' }]);
});

test("lists the rides of a phone number's account", async ({ app }) => {
  await createRequestedRide(app);
  const { rider, booking } = await createRequestedRide(app);

  expect((await runSearch(app, rider.phone)).bookings).toMatchObject([{ id: booking.id }]);
});

test.for(['050 123 4567', 'boateng'])('finds a guest\'s ride by "%s"', async (query, { app }) => {
  const { booking } = await createRequestedRide(app, { guest: GUEST });

  expect((await runSearch(app, query)).bookings).toMatchObject([{ id: booking.id }]);
});

test('finds a ride by its reference in lower case', async ({ app }) => {
  const { booking } = await createRequestedRide(app);

  expect((await runSearch(app, booking.supportReference.toLowerCase())).bookings).toMatchObject([{ id: booking.id }]);
});

test('finds a payment by its reference', async ({ app }) => {
  const rider = await createTestRider(app);
  const { supportReference } = await createTestTopUp(rider, 2000);

  expect((await runSearch(app, supportReference)).payments).toMatchObject([{ userId: rider.id, amountPesewas: 2000 }]);
});

test.for(['%', "'", '\\', '!x | a:*'])('treats "%s" as text', async (query, { app }) => {
  await createTestRider(app);

  expect(await runSearch(app, query)).toEqual(NO_RESULTS);
});

test("finds none of another campus's records", async ({ app }) => {
  const driver = await createTestDriver(app, { plate: 'AS 4821-24', isOnDuty: false });
  const booking = await createTestBooking(app, driver, { guest: GUEST });
  const payment = await createTestTopUp(driver, 2000);
  const queries = [
    'Kwame',
    '4821',
    driver.phone,
    GUEST.name,
    GUEST.phone,
    booking.supportReference,
    payment.supportReference,
  ];

  for (const query of queries) expect(await runSearch(app, query, randomUUID())).toEqual(NO_RESULTS);
});
