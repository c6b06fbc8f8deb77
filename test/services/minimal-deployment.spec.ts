import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import {
  sendEmailCodeEndpoint,
  sendPhoneCodeEndpoint,
  verifyEmailCodeEndpoint,
  verifyPhoneCodeEndpoint,
} from '@campus-ride/domain/auth/endpoints';
import { createBookingEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { getCampusEndpoint, listCampusesEndpoint } from '@campus-ride/domain/campuses/endpoints';
import { createStopLocation } from '@campus-ride/domain/campuses/trip-location';
import { acceptOfferEndpoint, setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { AFRICAS_TALKING_SETTINGS, startAfricasTalkingServer } from '@campus-ride/test-support/africas-talking-server';
import { dropOffTestRider, fetchBooking } from '@campus-ride/test-support/bookings';
import { confirmTestCash, fetchShownCash } from '@campus-ride/test-support/cash';
import { arriveAtTestPickup, fetchTestOffer, pickUpTestRider } from '@campus-ride/test-support/drivers';
import { BASE_SETTINGS } from '@campus-ride/test-support/production-settings';
import { startSmtpListener } from '@campus-ride/test-support/smtp-listener';
import { createTestDatabase, SAMPLE_CAMPUS_DIRECTORY } from '@campus-ride/test-support/test-database';
import { test as baseTest, expect } from '@playwright/test';
import { createHttpClient } from '../../dev/server/http-client.ts';
import { startProductionServer } from './production-server.ts';

const CLI_ENTRY_POINT = path.join(import.meta.dirname, '../../apps/server/src/cli/main.ts');
const RIDER = { email: 'ama@example.edu.gh', phone: '+233241234567' };
const DRIVER = { email: 'kwame@example.com', phone: '+233207654321' };

const SETUP_COMMANDS = [
  ['campus', 'import', SAMPLE_CAMPUS_DIRECTORY],
  [
    'driver',
    'add',
    '--campus=sample',
    '--name=Kwame Mensah',
    `--email=${DRIVER.email}`,
    `--phone=${DRIVER.phone}`,
    '--vehicle=Toyota Vitz',
    '--colour=White',
    '--plate=AS 4821-24',
  ],
];

/** An empty database, set up with the operator's CLI. Paystack, TURN and Kannel are not configured. */
const test = baseTest.extend({
  deployment: async ({}, provideFixture) => {
    await using teardown = new AsyncDisposableStack();
    const database = teardown.adopt(await createTestDatabase(), ({ drop }) => drop());
    const smtp = teardown.use(await startSmtpListener());
    const sms = teardown.use(await startAfricasTalkingServer());
    const environment = {
      ...BASE_SETTINGS,
      ...AFRICAS_TALKING_SETTINGS,
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      AFRICAS_TALKING_URL: sms.url,
    };
    const { url } = teardown.use(await startProductionServer(environment));
    for (const command of SETUP_COMMANDS)
      execFileSync(process.execPath, [CLI_ENTRY_POINT, ...command], { env: environment });
    await provideFixture({ url, smtp, sms });
  },
});

async function signIn({ url, smtp, sms }, { email, phone }) {
  const api = createHttpClient(url);
  await api.request(sendEmailCodeEndpoint, { body: { email } });
  const [emailCode] = smtp.mails.at(-1).text.match(/\d{6}/);
  const { signInToken } = await api.request(verifyEmailCodeEndpoint, { body: { email, code: emailCode } });
  await api.request(sendPhoneCodeEndpoint, { body: { signInToken, phone } });
  const [code] = sms.messages.findLast(({ to }) => to === phone).message.match(/\d{6}/);
  const { sessionToken } = await api.request(verifyPhoneCodeEndpoint, { body: { signInToken, phone, code } });
  return { api: createHttpClient(url, sessionToken) };
}

/** Completes the rider's profile, and returns a trip from Unity Hall to Main Library. */
async function joinCampus({ api }) {
  const [{ id: campusId }] = await api.request(listCampusesEndpoint, {});
  await api.request(updateProfileEndpoint, { body: { name: 'Ama Owusu', campusId } });
  const { stops } = await api.request(getCampusEndpoint, { params: { id: campusId } });
  const getStop = (name: string) => createStopLocation(stops.find((stop) => stop.name === name));
  return { campusId, pickup: getStop('Unity Hall'), dropOff: getStop('Main Library'), seatCount: 1, isShared: true };
}

function startDuty({ api }, { lat, lng }) {
  const fix = { lat, lng, headingDegrees: 90, accuracyMeters: 5, recordedAt: new Date().toISOString() };
  return api.request(setDutyEndpoint, { body: { isOnDuty: true, fix } });
}

test('the production server completes a cash ride with only PostgreSQL, SMTP and Africa’s Talking', async ({
  deployment,
}) => {
  const rider = await signIn(deployment, RIDER);
  const driver = await signIn(deployment, DRIVER);
  const trip = await joinCampus(rider);
  await startDuty(driver, trip.pickup);
  const payment = { paymentMethod: 'cash', remainderMethod: 'cash', expectedFarePesewas: 800 };

  const booking = await rider.api.request(createBookingEndpoint, {
    body: { ...trip, ...payment, id: randomUUID(), scheduledFor: null, guest: null, inviteeIds: [] },
  });
  await driver.api.request(acceptOfferEndpoint, { params: { id: (await fetchTestOffer(driver)).id } });
  await arriveAtTestPickup(driver, booking);
  await pickUpTestRider(driver, booking);
  await dropOffTestRider(driver, booking);
  await confirmTestCash(driver, await fetchShownCash(driver));

  expect(await fetchBooking(rider, booking)).toMatchObject({
    status: 'completed',
    charge: { paymentMethod: 'cash', status: 'paid', amountDuePesewas: 800 },
  });
});
