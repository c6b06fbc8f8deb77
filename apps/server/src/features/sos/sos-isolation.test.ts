import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { listStoredIncidents } from '@campus-ride/test-support/incidents';
import { openTestRideCheck, submitGuestAnswer } from '@campus-ride/test-support/ride-checks';
import { createRideOnTrip, OPERATOR_PHONE, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { getSmsLink } from '@campus-ride/test-support/sms';
import { test } from '@campus-ride/test-support/sos-test';
import { TEST_POOL_SIZE } from '@campus-ride/test-support/start-test-server';
import { expect, onTestFinished } from 'vitest';
import { connectDatabase } from '../../database/connect-database.ts';
import { lockCampus, lockCampusAndBooking } from '../booking-records/lock-booking.ts';

/** The transaction stays open, as that of a frozen process would, until it is disposed. */
async function openStalledTransaction({ context }: TestApp) {
  const database = await context.database.startTransaction().execute();
  return { database, [Symbol.asyncDispose]: () => database.rollback().execute() };
}

async function occupyEveryConnection(app: TestApp) {
  const transactions = new AsyncDisposableStack();
  for (let index = 0; index < TEST_POOL_SIZE; index += 1) transactions.use(await openStalledTransaction(app));
  return transactions;
}

test.for(['rider', 'driver'])(
  'a %s’s SOS is accepted while dispatch holds every lock of their ride',
  async (actorType, { app }) => {
    const ride = await createRideOnTrip(app);
    await using transaction = await openStalledTransaction(app);
    await lockCampusAndBooking(transaction.database, ride.booking.id);
    for (const table of ['users', 'drivers', 'rides']) {
      await transaction.database.selectFrom(table).selectAll().forNoKeyUpdate().execute();
    }

    const event = await reportTestSos(app, ride[actorType], { actorType, bookingId: ride.booking.id });

    expect(event.bookingId).toBe(ride.booking.id);
  },
);

test('an SOS is sent while every connection of the main pool is in use', async ({ app, rider }) => {
  await using resources = new AsyncDisposableStack();
  resources.use(await occupyEveryConnection(app));

  await reportTestSos(app, rider);
  await app.context.jobQueue.drain('escalate-incident');
  await app.context.jobQueue.drain('send-sos-sms');

  await expect
    .poll(() => new Set(app.smsSender.messages.map(({ to }) => to)))
    .toEqual(new Set([TRUSTED_CONTACT.phone, OPERATOR_PHONE]));
});

test.for([
  { phone: TRUSTED_CONTACT.phone, method: 'GET' },
  { phone: OPERATOR_PHONE, method: 'GET' },
  { phone: OPERATOR_PHONE, method: 'POST' },
])(
  'a $method of the link sent to $phone succeeds while every connection of the main pool is in use',
  async ({ phone, method }, { app, rider }) => {
    await reportTestSos(app, rider);
    const link = await getSmsLink(app, phone);
    await using resources = new AsyncDisposableStack();
    resources.use(await occupyEveryConnection(app));

    const response = await fetch(link, { method });

    expect(response.status).toBe(200);
  },
);

test('a guest’s request for help is accepted while dispatch holds their booking', async ({ app }) => {
  const guest = { name: 'Kofi Asante', phone: '+233201234567' };
  const { booking } = await createRideOnTrip(app, { guest });
  const check = await openTestRideCheck(app, booking);
  const link = await getSmsLink(app, guest.phone);
  await using transaction = await openStalledTransaction(app);
  await lockCampusAndBooking(transaction.database, booking.id);

  await submitGuestAnswer(link, check, 'help');

  expect(await listStoredIncidents(app)).toMatchObject([{ isUrgent: true }]);
});

test('a booking that times out behind a campus lock is not created later', async ({ app, rider }) => {
  const { context } = app;
  const { database } = context;
  const stalledTransaction = await openStalledTransaction(app);
  await lockCampus(stalledTransaction.database, app.campusId);
  await using shortTimeoutDatabase = connectDatabase(app.databaseUrl, 2, context.logger, { lock_timeout: 50 });
  context.logger.level = 'silent';
  context.database = shortTimeoutDatabase;
  onTestFinished(() => void (context.database = database));

  const [outcome] = await Promise.allSettled([createTestBooking(app, rider)]);
  await stalledTransaction.database.rollback().execute();

  expect(outcome).toMatchObject({ reason: { code: 'INTERNAL_ERROR' } });
  expect(await database.selectFrom('bookings').selectAll().execute()).toEqual([]);
});
