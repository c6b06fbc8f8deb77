import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchSosEvents, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import { markTestSosSafe, pressSosAndAdvanceTime, SAFE_SMS } from '@campus-ride/test-support/sos-presses';
import { test } from '@campus-ride/test-support/sos-test';
import type { TestUser } from '@campus-ride/test-support/users';
import { describe, expect, vi } from 'vitest';
import { sendUrgentSms } from '../sms/send-urgent-sms.ts';

const LINK_SMS = expect.stringContaining('/t/sos/');
const DETAILS_SMS = expect.stringContaining("Can't reach them?");

/** Runs `operation` after the server has started to send the contact's SMS `smsNumber`, and before the gateway answers. */
function runDuringContactSms(app: TestApp, smsNumber: number, operation: () => Promise<unknown>) {
  const sendSms = app.smsSender.send.bind(app.smsSender);
  let attemptCount = 0;
  vi.spyOn(app.smsSender, 'send').mockImplementation(async (message) => {
    if (message.to !== TRUSTED_CONTACT.phone) return sendSms(message);

    attemptCount += 1;
    if (attemptCount === smsNumber) await operation();
    return sendSms(message);
  });
}

/** Acts as the worker of a second process, which is free while the first waits for the gateway. */
async function runSecondWorker(app: TestApp) {
  const messages = await app.context.database
    .selectFrom('smsMessages')
    .select('id')
    .where((builder) => builder.and({ purpose: 'sos', status: 'queued', precedingSmsId: null, attemptStartedAt: null }))
    .execute();
  for (const { id } of messages) await sendUrgentSms(app.context, { messageId: id });
}

async function reportSafety(app: TestApp, rider: TestUser) {
  const [{ id }] = await fetchSosEvents(rider);
  await reportTestSos(app, rider, { id, isMarkedSafe: true });
  await runSecondWorker(app);
}

describe('"I’m safe" is the contact’s last SMS', () => {
  test('when the link is in flight', async ({ app, rider }) => {
    runDuringContactSms(app, 1, () => reportSafety(app, rider));

    await reportTestSos(app, rider);
    await advanceClock(app, SECOND_MS);

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([LINK_SMS, SAFE_SMS]);
  });

  test('when the details are in flight', async ({ app, rider }) => {
    runDuringContactSms(app, 2, () => reportSafety(app, rider));

    await reportTestSos(app, rider);
    await advanceClock(app, SECOND_MS);

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([LINK_SMS, DETAILS_SMS, SAFE_SMS]);
  });

  test('when the gateway then refuses the link in flight', async ({ app, rider }) => {
    app.context.logger.level = 'silent';
    runDuringContactSms(app, 1, async () => {
      await reportSafety(app, rider);
      throw new Error('the gateway refused the message');
    });

    await reportTestSos(app, rider);
    await advanceClock(app, 30 * SECOND_MS);

    expect(await listSmsTexts(app, TRUSTED_CONTACT.phone)).toEqual([SAFE_SMS]);
  });
});

test('a link that the gateway accepts after "I’m safe" has the status sent', async ({ app, rider }) => {
  runDuringContactSms(app, 1, () => reportSafety(app, rider));

  await reportTestSos(app, rider);
  await runDueJobs(app);

  expect(await fetchSosEvents(rider)).toMatchObject([{ contactSms: { status: 'sent' } }]);
});

test('a new press follows an "I’m safe" in flight', async ({ app, rider }) => {
  const event = await pressSosAndAdvanceTime(app, rider, 60);
  runDuringContactSms(app, 1, async () => {
    await reportTestSos(app, rider);
    await runSecondWorker(app);
  });

  await markTestSosSafe(app, rider, event);
  await advanceClock(app, SECOND_MS);

  expect((await listSmsTexts(app, TRUSTED_CONTACT.phone)).slice(2)).toEqual([SAFE_SMS, LINK_SMS, DETAILS_SMS]);
});

test('a new press waits at most 10 s for an interrupted attempt', async ({ app, rider }) => {
  await markTestSosSafe(app, rider, await pressSosAndAdvanceTime(app, rider, 60));
  const interruptedAttempt = {
    status: 'failed',
    isCancelled: true,
    attemptStartedAt: app.context.clock.now(),
  } as const;
  await app.context.database.updateTable('smsMessages').set(interruptedAttempt).execute();

  await reportTestSos(app, rider);
  await advanceClock(app, 10 * SECOND_MS);

  expect((await listSmsTexts(app, TRUSTED_CONTACT.phone)).slice(3)).toEqual([LINK_SMS, DETAILS_SMS]);
});
