import { randomUUID } from 'node:crypto';
import { parseSupportReference } from '@campus-ride/domain/support/support-reference';
import { completeTestRide, createTestBooking, createTestPinLocation } from '@campus-ride/test-support/bookings';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createTestTopUp, completeTestPayment } from '@campus-ride/test-support/payments';
import { setTestCommission, completeWalletRide } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { getBookingRecord } from './get-booking-record.ts';
import { getUserRecord } from './get-user-record.ts';
import { listPayments } from './list-payments.ts';

test('generates 10,000 distinct valid references', async ({ app }) => {
  const { rows } = await sql<{
    reference: string;
  }>`select generate_support_reference() as reference from generate_series(1, 10000)`.execute(app.context.database);

  const references = new Set(rows.map(({ reference }) => parseSupportReference(reference)));

  expect(references.size).toBe(10_000);
  expect(references.has(null)).toBe(false);
});

test('booking show finds a finished ride by its reference in any spelling', async ({ app }) => {
  await setTestCommission(app, 15);
  const { booking } = await completeWalletRide(app, await createTestDriver(app));

  const output = await runOperatorCommand(app, [
    'booking',
    'show',
    booking.supportReference.toLowerCase().replace('-', ' '),
  ]);

  expect(output).toContain(booking.id);
  expect(output).toMatch(/Driver earned.*GH₵11\.90/);
  expect(output).toMatch(/Ama Owusu.*GH₵14 by wallet/);
});

test('booking show rejects the reference of a payment', async ({ app }) => {
  const { supportReference } = await createTestTopUp(await createTestRider(app), 2000);

  await expect(runOperatorCommand(app, ['booking', 'show', supportReference])).rejects.toThrow(
    'is not among the bookings',
  );
});

test('payment show finds a payment by its reference', async ({ app }) => {
  const payment = await completeTestPayment(app, await createTestRider(app), 2000);

  expect(await runOperatorCommand(app, ['payment', 'show', payment.supportReference])).toContain(payment.reference);
});

test("user show lists the account's history", async ({ app }) => {
  const rider = await createTestRider(app);
  const payment = await completeTestPayment(app, rider, 'bundle-10');
  const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));

  const output = await runOperatorCommand(app, ['user', 'show', rider.phone]);

  expect(output).toContain(booking.supportReference);
  expect(output).toContain(payment.supportReference);
  expect(output).toMatch(/10-ride bundle.*GH₵65.*GH₵58\.50/);
});

test("staff's records omit the label of a pin", async ({ app }) => {
  const rider = await createTestRider(app);
  const { id } = await createTestBooking(app, rider, { pickup: await createTestPinLocation(app, rider, 'My hostel') });

  const records = [await getBookingRecord(app.context.database, id), await getUserRecord(app.context, rider.id)];

  expect(JSON.stringify(records)).not.toContain('My hostel');
});

test("a campus scope hides another campus's records", async ({ app }) => {
  const { database } = app.context;
  const rider = await createTestRider(app);
  await completeTestPayment(app, rider, 2000);
  const { id } = await createTestBooking(app, rider);
  const scope = { campusIds: [randomUUID()] };

  await expect(getBookingRecord(database, id, scope)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await expect(getUserRecord(app.context, rider.id, scope)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  expect((await listPayments(database, { ...scope, limit: 20 })).items).toEqual([]);
});
