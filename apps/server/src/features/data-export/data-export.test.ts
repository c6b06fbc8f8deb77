import { createDataExportLinkEndpoint } from '@campus-ride/domain/privacy/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { sendTestMessage } from '@campus-ride/test-support/messages';
import { completeWalletRide } from '@campus-ride/test-support/payouts';
import { createMatchedRide, replaceTestDriver } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { signOutTestUser } from '@campus-ride/test-support/sign-in';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { openIncident } from '../incident-records/open-incident.ts';

/** A new table belongs either in the export or here, under the reason why it is not exported. */
const OMITTED_TABLES = {
  campusData: [
    'campuses',
    'fareTables',
    'stops',
    'passProducts',
    'roadNetworks',
    'campusMaps',
    'roadClosures',
    'serviceClosures',
    'announcements',
    'balanceCutover',
  ],
  staffData: ['staff', 'staffCampuses', 'staffSessions', 'onCallContacts', 'incidentRecipients', 'escalationSteps'],
  notLinkedToAnAccount: [
    'verificationChallenges',
    'verificationCodes',
    'rateLimitCounters',
    'requestOutcomes',
    'smsGatewayMessages',
    'ledgerAudits',
  ],
  dispatchStateOfExportedBookings: ['bookingGroups', 'driverSearches', 'staffBookings', 'waypoints'],
  joinedToLedgerEntries: ['ledgerTransactions'],
  createdAfterAccountDeletion: ['refundsDue'],
};

async function createLink(user: TestUser) {
  return (await user.api.request(createDataExportLinkEndpoint, {})).path;
}

async function downloadData(app: TestApp, user: TestUser) {
  return (await app.fastify.inject(await createLink(user))).json().data;
}

async function listTableNames(app: TestApp) {
  const tables = await app.context.database.withoutPlugins().introspection.getTables();
  return tables
    .filter(({ schema, isView }) => schema === 'public' && !isView)
    .map(({ name }) => name.replaceAll(/_(\w)/g, (_match, letter) => letter.toUpperCase()));
}

function openSafetyReport(app: TestApp, reporter: TestUser, booking: { id: string }) {
  const report = { kind: 'safetyReport', sourceId: 'report', summary: 'Unsafe ride', campusId: app.campusId } as const;
  return runInTransaction(app.context, (transaction) =>
    openIncident(transaction, { ...report, bookingId: booking.id, reporterId: reporter.id }),
  );
}

describe('content', () => {
  test('covers every table that is not omitted for a stated reason', async ({ app }) => {
    const data = await downloadData(app, await createTestRider(app));

    const coveredNames = [...Object.keys(data), ...Object.values(OMITTED_TABLES).flat()];
    expect(coveredNames.toSorted()).toEqual((await listTableNames(app)).toSorted());
  });

  test('has the rows of a rider who has completed a ride', async ({ app }) => {
    const { rider } = await completeWalletRide(app, await createTestDriver(app));

    expect(await downloadData(app, rider)).toMatchObject({
      users: [{ name: 'Ama Owusu', phone: rider.phone }],
      bookings: [{ status: 'completed', pickup: { name: 'Unity Hall' } }],
      walletTransactions: [{ amountPesewas: 2000 }, { amountPesewas: -1400 }],
    });
  });

  test('has the guest that a rider booked for', async ({ app }) => {
    const rider = await createTestRider(app);
    await createTestBooking(app, rider, { guest: { name: 'Esi', phone: '+233207654321' } });

    expect((await downloadData(app, rider)).bookings).toMatchObject([
      { guestName: 'Esi', guestPhone: '+233207654321' },
    ]);
  });

  test('has the rows of a driver who has completed a ride', async ({ app }) => {
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);

    expect(await downloadData(app, driver)).toMatchObject({
      drivers: [{ plate: 'AS 4821-24' }],
      driverBalances: [{ balancePesewas: 1400 }],
    });
  });

  test('has no rows of other users', async ({ app }) => {
    await completeWalletRide(app, await createTestDriver(app));

    const data = await downloadData(app, await createTestRider(app));

    const rowTables = Object.entries(data).flatMap(([tableName, rows]) => rows.map(() => tableName));
    expect(rowTables).toEqual(['users', 'sessions']);
  });

  test('does not reveal an incident to the person it is about', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    const incidentId = await openSafetyReport(app, rider, booking);

    expect(JSON.stringify(await downloadData(app, driver))).not.toContain(incidentId);
  });

  test('omits an incident’s messages from a previous driver with the same name', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await sendTestMessage(app, ride.driver, ride.booking, { text: 'I have a flat tyre' });
    const nextDriver = await replaceTestDriver(app, ride, { name: 'Kwame Mensah' });
    await sendTestMessage(app, nextDriver, ride.booking, { text: 'On my way' });
    await openSafetyReport(app, nextDriver, ride.booking);

    expect((await downloadData(app, nextDriver)).incidentMessages).toMatchObject([{ text: 'On my way' }]);
  });
});

describe('link', () => {
  test('downloads a file', async ({ app }) => {
    const response = await app.fastify.inject(await createLink(await createTestRider(app)));

    expect(response.headers['content-disposition']).toBe('attachment; filename="campus-ride-data.json"');
  });

  test('expires after 5 minutes', async ({ app }) => {
    const path = await createLink(await createTestRider(app));

    await app.jobClock.setTime(app.jobClock.now() + 5 * MINUTE_MS);

    expect((await app.fastify.inject(path)).body).toContain('Your download didn’t start');
  });

  test('ends at sign-out', async ({ app }) => {
    const rider = await createTestRider(app);
    const path = await createLink(rider);

    await signOutTestUser(rider);

    expect((await app.fastify.inject(path)).statusCode).toBe(401);
  });

  test('is refused the sixth time in an hour', async ({ app }) => {
    const rider = await createTestRider(app);
    for (let index = 0; index < 5; index += 1) await createLink(rider);

    await expect(createLink(rider)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});
