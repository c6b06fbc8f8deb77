import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { buildTestBookingRequest, completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { startTestCall } from '@campus-ride/test-support/calls';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createDatabaseSnapshot } from '@campus-ride/test-support/database-snapshot';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { acceptTestOffer, createTestDriver, createTestFix, fetchTestOffer } from '@campus-ride/test-support/drivers';
import { attachInviteId, createTestGroup } from '@campus-ride/test-support/groups';
import { createTestReport } from '@campus-ride/test-support/own-reports';
import { createTestTopUp, submitPaymentDetails } from '@campus-ride/test-support/payments';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { openTestRideCheck } from '@campus-ride/test-support/ride-checks';
import { saveTestRoutine } from '@campus-ride/test-support/routines';
import { buildTestSosReport, reportTestSos, shareTestRide } from '@campus-ride/test-support/safety';
import { saveTestTrip } from '@campus-ride/test-support/saved-trips';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { buildTestPassPurchase, creditTestWallet } from '@campus-ride/test-support/wallet';
import { createMoneyRecords } from './console/create-money-records.ts';
import { createStaffCallers } from './console/create-staff-callers.ts';
import { createSupportRecords } from './console/create-support-records.ts';

const PRIVATE_RESOURCE_NAMES = [
  'owner',
  'driver',
  'booking',
  'pastBooking',
  'invite',
  'offer',
  'call',
  'payment',
  'debt',
  'pin',
  'savedTrip',
  'routine',
  'sosEvent',
  'ownReport',
] as const;

async function createRides(app: TestApp, owner: TestUser) {
  const pastBooking = await completeTestRide(app, await createTestBooking(app, owner, { paymentMethod: 'wallet' }));
  const { booking: groupBooking } = await createTestGroup(app, owner, { leadTimeMs: 3 * HOUR_MS });
  const { booking: invitedBooking } = await createTestGroup(app, await createTestRider(app), {
    leadTimeMs: 5 * HOUR_MS,
    inviteeIds: [owner.id],
  });
  const invite = { id: (await attachInviteId(app, owner)).inviteId };

  const driver = await createTestDriver(app);
  const booking = await createTestBooking(app, owner);
  await acceptTestOffer(app, driver);
  const ride = await app.context.database
    .selectFrom('rides')
    .select('id')
    .where('driverId', '=', driver.id)
    .executeTakeFirstOrThrow();
  await createTestBooking(app, await createTestRider(app));
  return {
    pastBooking,
    groupBooking,
    invitedBooking,
    invite,
    driver,
    booking,
    ride,
    offer: await fetchTestOffer(driver),
  };
}

async function createSafetyRecords(app: TestApp, owner: TestUser, driver: TestUser, bookingId: string) {
  const position = { lat: 5.65, lng: -0.19, reportedAt: app.context.clock.now().toISOString() };
  const sosReport = buildTestSosReport(app, { bookingId, position });
  const call = await startTestCall(driver, { id: bookingId });
  await shareTestRide(owner, { id: bookingId });
  const sosEvent = await reportTestSos(app, owner, sosReport);
  return { call, sosReport, sosEvent, rideCheck: await openTestRideCheck(app, { id: bookingId }) };
}

/** `owner` has one of every resource, and `driver` has accepted the owner's booking and holds a further offer. */
async function createScenario(app: TestApp) {
  const owner = await createTestRider(app, { trustedContact: { name: 'Mum', phone: '+233209998887' } });
  await creditTestWallet(app, owner, 10_000);
  const { debt } = await createUnpaidRide(app, owner);
  const rides = await createRides(app, owner);
  const payment = await createTestTopUp(owner, 2000);
  await submitPaymentDetails(payment.pageUrl, { network: 'telecel' });

  return {
    app,
    owner,
    ...rides,
    ...(await createSafetyRecords(app, owner, rides.driver, rides.booking.id)),
    payment,
    debt,
    ownReport: await createTestReport(owner, rides.pastBooking),
    pin: await saveTestPin(app, owner, 'Private label'),
    savedTrip: await saveTestTrip(app, owner),
    routine: await saveTestRoutine(app, owner),
    bookingRequest: await buildTestBookingRequest(app, owner, {
      leadTimeMs: 8 * HOUR_MS,
      guest: { name: 'Kofi', phone: '+233501234567' },
    }),
    passPurchase: await buildTestPassPurchase(app, 'bundle-10'),
    fix: createTestFix(app, rides.driver.position),
    otherRider: await createTestRider(app),
    otherDriver: await createTestDriver(app),
    ...(await createMoneyRecords(app)),
    ...(await createStaffCallers(app)),
    ...(await createSupportRecords(app)),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** Values that no response to another user may contain. */
export function listPrivateValues(scenario: Scenario) {
  const { owner, driver, pin } = scenario;
  return [
    ...PRIVATE_RESOURCE_NAMES.map((name) => scenario[name].id),
    owner.email,
    owner.phone,
    driver.phone,
    pin.label,
  ];
}

/** The scenario is created once per file and restored before each test. */
export const test = serverTest.extend<{ restoreScenario: () => Promise<Scenario>; scenario: Scenario }>({
  restoreScenario: [
    async ({ appFactory }, provideFixture) => {
      const app = await appFactory.createApp();
      const scenario = await createScenario(app);
      await runDueJobs(app);
      const restoreSnapshot = await createDatabaseSnapshot(app.context.database);

      await provideFixture(async () => {
        await runDueJobs(app);
        await restoreSnapshot();
        return scenario;
      });
      await app.close();
    },
    { scope: 'file' },
  ],
  scenario: async ({ restoreScenario }, provideFixture) => provideFixture(await restoreScenario()),
});
