import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createRideOnTrip, fetchSosEvents, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { startKannel } from './kannel.ts';

const POLL_OPTIONS = { timeout: 40 * SECOND_MS };

async function fetchSmsStatus(rider: TestUser) {
  const [event] = await fetchSosEvents(rider);
  return event?.contactSms?.status;
}

/** fakesmsc logs each part of a concatenated message as `<sender recipient udh HEADER data URL_ENCODED_TEXT>`. */
function joinMessageParts(smscOutput: string, recipient: string) {
  const parts = [...smscOutput.matchAll(/<CampusRide (\S+) udh \S+ data (\S+)>/g)].filter(
    (match) => match[1] === recipient,
  );
  return decodeURIComponent(
    parts
      .map((match) => match[2])
      .join('')
      .replaceAll('+', ' '),
  );
}

test('an SOS is delivered', async ({ app }) => {
  await using kannel = await startKannel(app);
  await kannel.connectSmsc();
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });

  await reportTestSos(app, rider);
  await runDueJobs(app);

  await expect.poll(() => fetchSmsStatus(rider), POLL_OPTIONS).toBe('delivered');
});

test('the SMSC receives every part of the details in GSM-7', async ({ app }) => {
  await using kannel = await startKannel(app);
  const smsc = await kannel.connectSmsc();
  const { rider, booking } = await createRideOnTrip(app, { pickup: 'Ɔdɔ Hostel', dropOff: 'Nurses’ Hostel' });

  await reportTestSos(app, rider, { bookingId: booking.id });
  await runDueJobs(app);

  await expect
    .poll(() => joinMessageParts(smsc.getOutput(), TRUSTED_CONTACT.phone), POLL_OPTIONS)
    .toMatch(/^SOS from Ama Owusu.+Trip: Odo Hostel to Nurses' Hostel.+Call 112\.$/s);
});

test('an SOS is unconfirmed after 60 s while the SMSC is down', async ({ app }) => {
  await using services = new AsyncDisposableStack();
  services.use(await startKannel(app));
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  await reportTestSos(app, rider);

  await advanceClock(app, MINUTE_MS);

  expect(await fetchSmsStatus(rider)).toBe('unconfirmed');
});

test('an unconfirmed SOS is delivered when the SMSC reconnects', async ({ app }) => {
  await using kannel = await startKannel(app);
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  await reportTestSos(app, rider);
  await advanceClock(app, MINUTE_MS);

  await kannel.connectSmsc();

  await expect.poll(() => fetchSmsStatus(rider), POLL_OPTIONS).toBe('delivered');
});

test('an SOS fails when Kannel refuses the password', async ({ app }) => {
  app.context.logger.level = 'silent';
  await using services = new AsyncDisposableStack();
  services.use(await startKannel(app, { password: 'outdated-secret' }));
  const rider = await createTestRider(app, { trustedContact: TRUSTED_CONTACT });
  await reportTestSos(app, rider);

  await advanceClock(app, 2 * MINUTE_MS);

  expect(await fetchSmsStatus(rider)).toBe('failed');
});
