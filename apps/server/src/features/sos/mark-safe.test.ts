import { getOpenSosEventEndpoint } from '@campus-ride/domain/sos/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { fetchSosEvents, OPERATOR_PHONE, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { listSmsTexts, startSmsOutage } from '@campus-ride/test-support/sms';
import {
  listSafeSmsTexts,
  markTestSosSafe,
  pressSosAndAdvanceTime,
  SAFE_SMS,
  saveTestTrustedContact,
} from '@campus-ride/test-support/sos-presses';
import { test } from '@campus-ride/test-support/sos-test';
import { describe, expect } from 'vitest';

const NEW_CONTACT = { name: 'Dad', phone: '+233244000222' };

describe('"I’m safe"', () => {
  test('ends an earlier press', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 61);

    await markTestSosSafe(app, rider, await reportTestSos(app, rider));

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
    const earlierEvent = await pressSosAndAdvanceTime(app, rider, 61);
    await pressSosAndAdvanceTime(app, rider, 1);

    await markTestSosSafe(app, rider, earlierEvent);
    await runDueJobs(app);

    expect(app.smsSender.messages.filter(({ text }) => text.includes('safe'))).toEqual([]);
  });

  test('is sent to the contact once for several presses and reports', async ({ app, rider }) => {
    const events = [await pressSosAndAdvanceTime(app, rider, 61), await pressSosAndAdvanceTime(app, rider, 1)];

    for (const event of [events[1], events[0], events[1]]) await markTestSosSafe(app, rider, event);

    expect(await listSafeSmsTexts(app)).toEqual([SAFE_SMS]);
  });

  test('is sent to the contact who was alerted', async ({ app, rider }) => {
    const event = await pressSosAndAdvanceTime(app, rider, 1);
    await saveTestTrustedContact(rider, NEW_CONTACT);

    await markTestSosSafe(app, rider, event);

    expect(await listSafeSmsTexts(app)).toEqual([SAFE_SMS]);
  });

  test('is sent to the staff who were alerted', async ({ app, rider }) => {
    await markTestSosSafe(app, rider, await pressSosAndAdvanceTime(app, rider, 1));

    expect((await listSmsTexts(app, OPERATOR_PHONE)).at(-1)).toContain('024 123 4567), now marked safe.');
  });

  test('has the status failed when the gateway refuses every attempt', async ({ app, rider }) => {
    const event = await pressSosAndAdvanceTime(app, rider, 1);
    startSmsOutage(app);

    await markTestSosSafe(app, rider, event);
    await advanceClock(app, 2 * MINUTE_MS);

    expect(await fetchSosEvents(rider)).toMatchObject([{ safeSms: { status: 'failed' } }]);
  });

  test('is not followed by a retry of the SOS message', async ({ app, rider }) => {
    const endOutage = startSmsOutage(app);
    const event = await pressSosAndAdvanceTime(app, rider, 1);
    endOutage();

    await markTestSosSafe(app, rider, event);
    await advanceClock(app, 30 * SECOND_MS);

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([SAFE_SMS]);
  });

  test('cancels a deferred SOS message', async ({ app, rider }) => {
    await pressSosAndAdvanceTime(app, rider, 30);

    await markTestSosSafe(app, rider, await reportTestSos(app, rider));
    await advanceClock(app, 30 * SECOND_MS);

    expect((await listSmsTexts(app, TRUSTED_CONTACT.phone)).at(-1)).toBe(SAFE_SMS);
  });

  test('replaces an earlier one that a deferred press cancelled', async ({ app, rider }) => {
    const firstEvent = await pressSosAndAdvanceTime(app, rider, 10);
    const endOutage = startSmsOutage(app);
    await markTestSosSafe(app, rider, firstEvent);
    const deferredEvent = await reportTestSos(app, rider);
    endOutage();

    await markTestSosSafe(app, rider, deferredEvent);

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
