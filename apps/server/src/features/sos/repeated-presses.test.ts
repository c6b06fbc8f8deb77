import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { listStoredIncidents, resolveLatestIncident } from '@campus-ride/test-support/incidents';
import { fetchSosEvents, OPERATOR_PHONE, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { listSmsLinks, listSmsTexts, startSmsOutage } from '@campus-ride/test-support/sms';
import { markTestSosSafe, pressSosAndAdvanceTime, saveTestTrustedContact } from '@campus-ride/test-support/sos-presses';
import { test } from '@campus-ride/test-support/sos-test';
import { type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

const NEW_CONTACT = { name: 'Dad', phone: '+233244000222' };

describe('a new press', () => {
  test.for([
    { seconds: 59, expectedCount: 1 },
    { seconds: 60, expectedCount: 2 },
  ])(
    'has sent $expectedCount links when it is $seconds s after the first',
    async ({ seconds, expectedCount }, { app, rider }) => {
      await pressSosAndAdvanceTime(app, rider, seconds);

      await reportTestSos(app, rider);

      expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(expectedCount);
    },
  );

  test('within the minute is sent when the minute ends', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 30);
    await reportTestSos(app, rider);

    await advanceClock(app, 30 * SECOND_MS);

    expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(2);
  });

  test('within the minute does not show the SMS of an ended SOS as its own', async ({ app, rider }) => {
    await markTestSosSafe(app, rider, await pressSosAndAdvanceTime(app, rider, 30));

    const event = await reportTestSos(app, rider);

    expect(event).toMatchObject({ isMarkedSafe: false, contactSms: { status: 'deferred' } });
  });

  test('within the minute has the status of the SMS that a later press causes', async ({ app, rider }) => {
    await markTestSosSafe(app, rider, await pressSosAndAdvanceTime(app, rider, 10));
    const { id } = await pressSosAndAdvanceTime(app, rider, 10);
    await reportTestSos(app, rider);

    await advanceClock(app, 40 * SECOND_MS);

    expect((await fetchSosEvents(rider))[1]).toMatchObject({ id, contactSms: { status: 'sent' } });
  });

  test('within the minute is sent although an earlier press arrives after it and ends', async ({ app, rider }) => {
    await markTestSosSafe(app, rider, await pressSosAndAdvanceTime(app, rider, 30));
    await reportTestSos(app, rider);
    await markTestSosSafe(app, rider, await reportTestSos(app, rider, { triggeredAt: '2027-01-11T09:41:20.000Z' }));

    await advanceClock(app, 30 * SECOND_MS);

    expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(2);
  });

  test('does not show the SMS that staff received for an earlier press as its own', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 30);

    const event = await reportTestSos(app, rider);

    expect(event.staff.status).toBe('queued');
  });

  test.for([OPERATOR_PHONE, TRUSTED_CONTACT.phone])(
    'cancels an "I’m safe" to %s that an outage has delayed',
    async (phone, { app, rider }) => {
      const event = await pressSosAndAdvanceTime(app, rider, 10);
      const endOutage = startSmsOutage(app);
      await markTestSosSafe(app, rider, event);

      await reportTestSos(app, rider);
      endOutage();
      await advanceClock(app, 50 * SECOND_MS);

      expect((await listSmsTexts(app, phone)).join()).not.toContain('safe');
    },
  );

  test('is sent at once if the last SMS failed', async ({ app, rider }) => {
    const endOutage = startSmsOutage(app);
    await pressSosAndAdvanceTime(app, rider, 5);
    endOutage();

    await reportTestSos(app, rider);

    expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(1);
  });

  test('uses the current ride', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 10);
    const booking = await createTestBooking(app, rider);

    const event = await reportTestSos(app, rider, { bookingId: booking.id });

    expect(event.details.trip).toEqual({ pickupName: 'Unity Hall', dropOffName: 'Main Library' });
  });

  test('uses the current contact', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 10);
    await saveTestTrustedContact(rider, NEW_CONTACT);

    await reportTestSos(app, rider);
    await advanceClock(app, 50 * SECOND_MS);

    expect(await listSmsLinks(app, NEW_CONTACT.phone)).toHaveLength(1);
  });

  test('joins the unresolved incident', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 61);

    await reportTestSos(app, rider);

    expect(await listStoredIncidents(app)).toHaveLength(1);
  });

  test('opens another incident after a resolution', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 10);
    await resolveLatestIncident(app);

    await reportTestSos(app, rider);

    expect(await listStoredIncidents(app)).toMatchObject([{ status: 'resolved' }, { status: 'open' }]);
  });
});

describe('a burst of events whose triggeredAt values are minutes apart', () => {
  async function reportBurst(app: TestApp, rider: TestUser, { isEachEnded }: { isEachEnded: boolean }) {
    for (let minutesAgo = 20; minutesAgo > 0; minutesAgo -= 4) {
      const triggeredAt = new Date(app.jobClock.now() - minutesAgo * MINUTE_MS).toISOString();
      const event = await reportTestSos(app, rider, { triggeredAt, wasComposerOpened: true });
      await runDueJobs(app);
      if (isEachEnded) await markTestSosSafe(app, rider, event);
    }
  }

  test.for([OPERATOR_PHONE, TRUSTED_CONTACT.phone])(
    'sends %s the link and the details once',
    async (phone, { app, rider }) => {
      await reportBurst(app, rider, { isEachEnded: false });

      expect(await listSmsTexts(app, phone)).toHaveLength(2);
    },
  );

  test.for([OPERATOR_PHONE, TRUSTED_CONTACT.phone])(
    'sends %s one more SMS if each is marked safe',
    async (phone, { app, rider }) => {
      await reportBurst(app, rider, { isEachEnded: true });

      expect(await listSmsTexts(app, phone)).toHaveLength(3);
    },
  );
});
