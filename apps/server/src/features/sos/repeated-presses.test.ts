import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { getOpenSosEventEndpoint } from '@campus-ride/domain/sos/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { listStoredIncidents, resolveLatestIncident } from '@campus-ride/test-support/incidents';
import {
  fetchSosEvents,
  listSmsLinks,
  listSmsTexts,
  OPERATOR_PHONE,
  reportTestSos,
  startSmsOutage,
  TRUSTED_CONTACT,
} from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/sos-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

const SAFE_SMS = 'Ama Owusu says "I\'m safe" and has ended their Campus Ride SOS.';
const NEW_CONTACT = { name: 'Dad', phone: '+233244000222' };
const FOREIGN_CONTACT = { name: 'Mama', phone: '+2348031234567' };

async function pressAndWait(app: TestApp, rider: TestUser, seconds: number) {
  const event = await reportTestSos(app, rider);
  await runDueJobs(app);
  await app.jobClock.setTime(app.jobClock.now() + seconds * SECOND_MS);
  return event;
}

async function markSafe(app: TestApp, rider: TestUser, { id }: { id: string }) {
  await reportTestSos(app, rider, { id, isMarkedSafe: true });
  await runDueJobs(app);
}

function saveContact(rider: TestUser, trustedContact: { name: string; phone: string }) {
  return rider.api.request(updateProfileEndpoint, { body: { trustedContact } });
}

async function listSafeSmsTexts(app: TestApp, phone = TRUSTED_CONTACT.phone) {
  return (await listSmsTexts(app, phone)).filter((text) => !text.startsWith('SOS'));
}

describe('a new press', () => {
  test.for([
    { seconds: 59, expectedCount: 1 },
    { seconds: 60, expectedCount: 2 },
  ])(
    'has sent $expectedCount links when it is $seconds s after the first',
    async ({ seconds, expectedCount }, { app, rider }) => {
      await pressAndWait(app, rider, seconds);

      await reportTestSos(app, rider);

      expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(expectedCount);
    },
  );

  test('within the minute is sent when the minute ends', async ({ app, rider }) => {
    await pressAndWait(app, rider, 30);
    await reportTestSos(app, rider);

    await advanceClock(app, 30 * SECOND_MS);

    expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(2);
  });

  test('within the minute does not show the SMS of an ended SOS as its own', async ({ app, rider }) => {
    await markSafe(app, rider, await pressAndWait(app, rider, 30));

    const event = await reportTestSos(app, rider);

    expect(event).toMatchObject({ isMarkedSafe: false, contactSms: { status: 'deferred' } });
  });

  test('within the minute has the status of the SMS that a later press causes', async ({ app, rider }) => {
    await markSafe(app, rider, await pressAndWait(app, rider, 10));
    const { id } = await pressAndWait(app, rider, 10);
    await reportTestSos(app, rider);

    await advanceClock(app, 40 * SECOND_MS);

    expect((await fetchSosEvents(rider))[1]).toMatchObject({ id, contactSms: { status: 'sent' } });
  });

  test('within the minute is sent although an earlier press arrives after it and ends', async ({ app, rider }) => {
    await markSafe(app, rider, await pressAndWait(app, rider, 30));
    await reportTestSos(app, rider);
    await markSafe(app, rider, await reportTestSos(app, rider, { triggeredAt: '2027-01-11T09:41:20.000Z' }));

    await advanceClock(app, 30 * SECOND_MS);

    expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(2);
  });

  test('does not show the SMS that staff received for an earlier press as its own', async ({ app, rider }) => {
    await pressAndWait(app, rider, 30);

    const event = await reportTestSos(app, rider);

    expect(event.staff.status).toBe('queued');
  });

  test.for([OPERATOR_PHONE, TRUSTED_CONTACT.phone])(
    'cancels an "I’m safe" to %s that an outage has delayed',
    async (phone, { app, rider }) => {
      const event = await pressAndWait(app, rider, 10);
      const endOutage = startSmsOutage(app);
      await markSafe(app, rider, event);

      await reportTestSos(app, rider);
      endOutage();
      await advanceClock(app, 50 * SECOND_MS);

      expect((await listSmsTexts(app, phone)).join()).not.toContain('safe');
    },
  );

  test('is sent at once if the last SMS failed', async ({ app, rider }) => {
    const endOutage = startSmsOutage(app);
    await pressAndWait(app, rider, 5);
    endOutage();

    await reportTestSos(app, rider);

    expect(await listSmsLinks(app, TRUSTED_CONTACT.phone)).toHaveLength(1);
  });

  test('uses the current ride', async ({ app, rider }) => {
    await pressAndWait(app, rider, 10);
    const booking = await createTestBooking(app, rider);

    const event = await reportTestSos(app, rider, { bookingId: booking.id });

    expect(event.details.trip).toEqual({ pickupName: 'Unity Hall', dropOffName: 'Main Library' });
  });

  test('uses the current contact', async ({ app, rider }) => {
    await pressAndWait(app, rider, 10);
    await saveContact(rider, NEW_CONTACT);

    await reportTestSos(app, rider);
    await advanceClock(app, 50 * SECOND_MS);

    expect(await listSmsLinks(app, NEW_CONTACT.phone)).toHaveLength(1);
  });

  test('joins the unresolved incident', async ({ app, rider }) => {
    await pressAndWait(app, rider, 61);

    await reportTestSos(app, rider);

    expect(await listStoredIncidents(app)).toHaveLength(1);
  });

  test('opens another incident after a resolution', async ({ app, rider }) => {
    await pressAndWait(app, rider, 10);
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
      if (isEachEnded) await markSafe(app, rider, event);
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

describe('"I’m safe"', () => {
  test('ends an earlier press', async ({ app, rider }) => {
    await pressAndWait(app, rider, 61);

    await markSafe(app, rider, await reportTestSos(app, rider));

    expect(await fetchSosEvents(rider)).toMatchObject([{ isMarkedSafe: true }, { isMarkedSafe: true }]);
  });

  test('ends an earlier press that reaches the server after it', async ({ app, rider }) => {
    await reportTestSos(app, rider, { isMarkedSafe: true });

    const event = await reportTestSos(app, rider, { triggeredAt: '2027-01-11T09:39:00.000Z' });

    expect(event.isMarkedSafe).toBe(true);
  });

  test('does not end a later press that reached the server before it', async ({ app, rider }) => {
    const laterEvent = await reportTestSos(app, rider);

    await reportTestSos(app, rider, { triggeredAt: '2027-01-11T09:40:30.000Z', isMarkedSafe: true });

    expect(await rider.api.request(getOpenSosEventEndpoint, {})).toMatchObject({ event: { id: laterEvent.id } });
  });

  test('is sent to nobody while a later press is open', async ({ app, rider }) => {
    const earlierEvent = await pressAndWait(app, rider, 61);
    await pressAndWait(app, rider, 1);

    await markSafe(app, rider, earlierEvent);
    await runDueJobs(app);

    expect(app.smsSender.messages.filter(({ text }) => text.includes('safe'))).toEqual([]);
  });

  test('is sent to the contact once for several presses and reports', async ({ app, rider }) => {
    const events = [await pressAndWait(app, rider, 61), await pressAndWait(app, rider, 1)];

    for (const event of [events[1], events[0], events[1]]) await markSafe(app, rider, event);

    expect(await listSafeSmsTexts(app)).toEqual([SAFE_SMS]);
  });

  test('is sent to the contact who was alerted', async ({ app, rider }) => {
    const event = await pressAndWait(app, rider, 1);
    await saveContact(rider, NEW_CONTACT);

    await markSafe(app, rider, event);

    expect(await listSafeSmsTexts(app)).toEqual([SAFE_SMS]);
  });

  test('is sent to the staff who were alerted', async ({ app, rider }) => {
    await markSafe(app, rider, await pressAndWait(app, rider, 1));

    expect((await listSmsTexts(app, OPERATOR_PHONE)).at(-1)).toContain('024 123 4567), now marked safe.');
  });

  test('has the status failed when the gateway refuses every attempt', async ({ app, rider }) => {
    const event = await pressAndWait(app, rider, 1);
    startSmsOutage(app);

    await markSafe(app, rider, event);
    await advanceClock(app, 2 * MINUTE_MS);

    expect(await fetchSosEvents(rider)).toMatchObject([{ safeSms: { status: 'failed' } }]);
  });

  test('is not followed by a retry of the SOS message', async ({ app, rider }) => {
    const endOutage = startSmsOutage(app);
    const event = await pressAndWait(app, rider, 1);
    endOutage();

    await markSafe(app, rider, event);
    await advanceClock(app, 30 * SECOND_MS);

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([SAFE_SMS]);
  });

  test('cancels a deferred SOS message', async ({ app, rider }) => {
    await pressAndWait(app, rider, 30);

    await markSafe(app, rider, await reportTestSos(app, rider));
    await advanceClock(app, 30 * SECOND_MS);

    expect((await listSmsTexts(app, TRUSTED_CONTACT.phone)).at(-1)).toBe(SAFE_SMS);
  });

  test('is not undone by an earlier report that arrives late', async ({ app, rider }) => {
    const { id } = await reportTestSos(app, rider, { isMarkedSafe: true });

    const event = await reportTestSos(app, rider, { id, isMarkedSafe: false });

    expect(event.isMarkedSafe).toBe(true);
  });

  test('is the only SMS to the contact for an event that syncs after it ended', async ({ app, rider }) => {
    await reportTestSos(app, rider, { wasComposerOpened: true, isMarkedSafe: true });

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([SAFE_SMS]);
  });
});

describe('a contact abroad', () => {
  /** Eleven presses a minute apart, of which ten are resends of two messages each. */
  async function exhaustResends(app: TestApp) {
    const rider = await createTestRider(app, { trustedContact: FOREIGN_CONTACT });
    for (let index = 0; index < 10; index += 1) await pressAndWait(app, rider, 60);
    return { rider, event: await pressAndWait(app, rider, 60) };
  }

  test.for(['+234 803 123 4567', '00234 803-123-4567', '+234 (0) 803 123 4567'])(
    'can be saved as %s',
    async (phone, { rider }) => {
      const profile = await saveContact(rider, { name: 'Mama', phone });

      expect(profile.trustedContact).toEqual(FOREIGN_CONTACT);
    },
  );

  test('cannot be a fixed line', async ({ rider }) => {
    await expect(saveContact(rider, { name: 'Office', phone: '+44 20 7946 0000' })).rejects.toMatchObject({
      code: 'CONTACT_PHONE_NOT_MOBILE',
    });
  });

  test('is sent at most 15 resent SMS messages a day', async ({ app }) => {
    await exhaustResends(app);

    expect(await listSmsTexts(app, FOREIGN_CONTACT.phone)).toHaveLength(2 + 15);
  });

  test('is sent "I’m safe" after the resends are used up', async ({ app }) => {
    const { rider, event } = await exhaustResends(app);

    await markSafe(app, rider, event);

    expect(await listSafeSmsTexts(app, FOREIGN_CONTACT.phone)).toEqual([SAFE_SMS]);
  });

  test('is sent at most 30 SMS messages a day', async ({ app }) => {
    const rider = await createTestRider(app, { trustedContact: FOREIGN_CONTACT });

    for (let index = 0; index < 11; index += 1) await markSafe(app, rider, await pressAndWait(app, rider, 60));

    expect(await listSmsTexts(app, FOREIGN_CONTACT.phone)).toHaveLength(30);
  });
});
