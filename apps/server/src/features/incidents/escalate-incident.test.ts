import { onCallListSchema } from '@campus-ride/domain/campus-config/schemas';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createCampusDirectoryWithSettings } from '@campus-ride/test-support/campus-directory';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acknowledgeLatestIncident,
  ON_CALL_CONTACTS,
  resolveLatestIncident,
  saveTestOnCallList,
} from '@campus-ride/test-support/incidents';
import { OPERATOR_PHONE, reportTestSos } from '@campus-ride/test-support/safety';
import { listSmsLinks, listSmsTexts, startSmsOutage } from '@campus-ride/test-support/sms';
import { test } from '@campus-ride/test-support/sos-test';
import type { TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { importCampus } from '../campuses/import-campus.ts';
import { listOnCallContacts } from '../campuses/on-call-contacts.ts';
import { recordDeliveryReport } from '../sms/record-delivery-report.ts';
import { escalateIncident } from './escalate-incident.ts';

async function openUrgentIncident(app: TestApp, rider: TestUser) {
  await saveTestOnCallList(app);
  const event = await reportTestSos(app, rider);
  await runDueJobs(app);
  return event;
}

/** The number of links that each on-call contact has received. */
async function countLinks(app: TestApp) {
  const linkCounts = [];
  for (const { phone } of ON_CALL_CONTACTS) linkCounts.push((await listSmsLinks(app, phone)).length);
  return linkCounts;
}

describe('the on-call list', () => {
  test('defaults to operatorSmsNumber', async ({ app, rider }) => {
    await reportTestSos(app, rider);

    expect(await listSmsLinks(app, OPERATOR_PHONE)).toHaveLength(1);
  });

  test('is imported from campus.json', async ({ app }) => {
    const directory = await createCampusDirectoryWithSettings({ onCall: [{ name: 'Efua', phone: '024 000 0002' }] });

    await importCampus(app.context.database, directory);

    expect(await listOnCallContacts(app.context.database, app.campusId)).toEqual([
      { name: 'Efua', phone: '+233240000002' },
    ]);
  });

  test('is kept by an import that omits it', async ({ app }) => {
    await saveTestOnCallList(app);

    await importCampus(app.context.database, await createCampusDirectoryWithSettings({}));

    expect(await listOnCallContacts(app.context.database, app.campusId)).toEqual(ON_CALL_CONTACTS);
  });

  test('refuses two spellings of one number', () => {
    const contacts = ['024 000 0002', '+233240000002'].map((phone) => ({ name: 'Efua', phone }));

    expect(onCallListSchema.safeParse(contacts).error?.message).toContain('has a duplicate phone');
  });
});

describe('escalation', () => {
  test.for([
    { seconds: 59, expectedCounts: [1, 0, 0] },
    { seconds: 60, expectedCounts: [1, 1, 0] },
    { seconds: 120, expectedCounts: [1, 1, 1] },
    { seconds: 419, expectedCounts: [1, 1, 1] },
    { seconds: 420, expectedCounts: [2, 2, 2] },
    { seconds: 7200, expectedCounts: [13, 13, 13] },
  ])('has sent $expectedCounts links after $seconds s', async ({ seconds, expectedCounts }, { app, rider }) => {
    await openUrgentIncident(app, rider);

    await advanceClock(app, seconds * SECOND_MS);

    expect(await countLinks(app)).toEqual(expectedCounts);
  });

  test.for([
    { action: 'an acknowledgement', performAction: acknowledgeLatestIncident },
    { action: 'a resolution', performAction: resolveLatestIncident },
  ])('stops at $action', async ({ performAction }, { app, rider }) => {
    await openUrgentIncident(app, rider);

    await performAction(app);
    await advanceClock(app, 10 * MINUTE_MS);

    expect(await countLinks(app)).toEqual([1, 0, 0]);
  });

  test('continues after "I’m safe"', async ({ app, rider }) => {
    const { id } = await openUrgentIncident(app, rider);

    await reportTestSos(app, rider, { id, isMarkedSafe: true });
    await advanceClock(app, MINUTE_MS);

    expect((await listSmsTexts(app, ON_CALL_CONTACTS[1].phone))[0]).toContain('now marked safe');
  });

  test('restarts from the first contact at a press after an acknowledgement', async ({ app, rider }) => {
    await openUrgentIncident(app, rider);
    await acknowledgeLatestIncident(app);
    await advanceClock(app, 61 * SECOND_MS);

    await reportTestSos(app, rider);

    expect(await countLinks(app)).toEqual([2, 0, 0]);
  });

  test('reaches the last contact although each minute has a press', async ({ app, rider }) => {
    await openUrgentIncident(app, rider);

    for (let index = 0; index < 2; index += 1) {
      await reportTestSos(app, rider);
      await advanceClock(app, MINUTE_MS);
    }

    expect(await countLinks(app)).toEqual([3, 2, 1]);
  });

  test('acts once on a job that runs twice', async ({ app, rider }) => {
    await openUrgentIncident(app, rider);
    const payload = await app.context.database
      .selectFrom('escalationSteps')
      .select(['incidentId', 'id as stepId'])
      .executeTakeFirstOrThrow();
    await advanceClock(app, MINUTE_MS);

    await escalateIncident(app.context, payload);

    expect(await countLinks(app)).toEqual([1, 1, 0]);
  });

  test('continues past a contact whose number the gateway refuses', async ({ app, rider }) => {
    app.context.logger.level = 'silent';
    app.smsSender.refusedRecipients.add(ON_CALL_CONTACTS[0].phone);
    await openUrgentIncident(app, rider);

    await advanceClock(app, MINUTE_MS);

    expect(await countLinks(app)).toEqual([0, 1, 0]);
  });
});

describe('a gateway outage', () => {
  /** Runs the due jobs once every 5 minutes, which skips most of the retries. */
  async function raiseSosInOutage(app: TestApp, rider: TestUser, durationMs: number) {
    const endOutage = startSmsOutage(app);
    await reportTestSos(app, rider);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 5 * MINUTE_MS) {
      await app.jobClock.setTime(app.jobClock.now() + 5 * MINUTE_MS);
      await runDueJobs(app);
    }
    endOutage();
  }

  test('delays the SMS until the gateway returns', async ({ app, rider }) => {
    await raiseSosInOutage(app, rider, 30 * MINUTE_MS);

    await advanceClock(app, 15 * SECOND_MS);

    expect(await listSmsLinks(app, OPERATOR_PHONE)).toHaveLength(1);
  });

  test('does not count towards the hour of repeats', async ({ app, rider }) => {
    await raiseSosInOutage(app, rider, 70 * MINUTE_MS);

    await advanceClock(app, 2 * HOUR_MS);

    expect(await listSmsLinks(app, OPERATOR_PHONE)).toHaveLength(13);
  });

  test('does not count a repeat after an SMS that the gateway reported as failed', async ({ app, rider }) => {
    await reportTestSos(app, rider);
    await runDueJobs(app);
    for (const { id } of app.smsSender.messages) {
      await recordDeliveryReport(app.context, { messageId: id, status: 'failed' });
    }

    await advanceClock(app, 2 * HOUR_MS);

    expect(await listSmsLinks(app, OPERATOR_PHONE)).toHaveLength(14);
  });

  test('sends nothing about an incident that was acknowledged during it', async ({ app, rider }) => {
    await raiseSosInOutage(app, rider, 5 * MINUTE_MS);

    await acknowledgeLatestIncident(app);
    await advanceClock(app, 15 * SECOND_MS);

    expect(await listSmsTexts(app, OPERATOR_PHONE)).toEqual([]);
  });
});
