import {
  listDriverAnnouncementsEndpoint,
  listRiderAnnouncementsEndpoint,
} from '@campus-ride/domain/announcements/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, advanceClockTo } from '@campus-ride/test-support/advance-clock';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { registerTestPushToken } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import { addTestAnnouncement } from '@campus-ride/test-support/service-calendar';
import { createTestRider } from '@campus-ride/test-support/users';
import { expect } from 'vitest';
import { pushAnnouncementJob } from './push-announcement.ts';

test.for([
  { audience: 'everyone', expected: { riderCount: 1, driverCount: 1 } },
  { audience: 'riders', expected: { riderCount: 1, driverCount: 0 } },
  { audience: 'drivers', expected: { riderCount: 0, driverCount: 1 } },
] as const)('lists an announcement for $audience in their apps', async ({ audience, expected }, { app }) => {
  const { api } = await createTestDriver(app);

  await addTestAnnouncement(app, { audience });

  expect({
    riderCount: (await api.request(listRiderAnnouncementsEndpoint, { params: { id: app.campusId } })).length,
    driverCount: (await api.request(listDriverAnnouncementsEndpoint, {})).length,
  }).toEqual(expected);
});

test('omits an announcement from its end time on', async ({ app }) => {
  const { api } = await createTestRider(app);
  await addTestAnnouncement(app);

  await advanceClockTo(app, '2027-01-11T12:00Z');

  expect(await api.request(listRiderAnnouncementsEndpoint, { params: { id: app.campusId } })).toEqual([]);
});

test.for([
  { audience: 'everyone', isPushed: false, expectedTargets: [] },
  { audience: 'riders', isPushed: true, expectedTargets: ['home'] },
  { audience: 'drivers', isPushed: true, expectedTargets: ['drive'] },
] as const)('pushes to $expectedTargets for $audience when isPushed is $isPushed', async (testCase, { app }) => {
  await registerTestPushToken(await createTestRider(app), 'rider');
  await registerTestPushToken(await createTestDriver(app, { isOnDuty: false }), 'driver');

  await addTestAnnouncement(app, testCase);
  await advanceClock(app, MINUTE_MS);

  expect(app.pushSender.messages.map(({ target }) => target.type)).toEqual(testCase.expectedTargets);
});

test('pushes nothing to a rider of another campus', async ({ app }) => {
  const campusId = await importTestCampus(app, { slug: 'other' });
  await registerTestPushToken(await createTestRider(app, { campusId }), 'rider');

  await addTestAnnouncement(app, { isPushed: true });
  await advanceClock(app, MINUTE_MS);

  expect(app.pushSender.messages).toEqual([]);
});

test('pushes once when the job runs twice', async ({ app }) => {
  await registerTestPushToken(await createTestRider(app), 'rider');
  const announcementId = await addTestAnnouncement(app, { isPushed: true });

  await app.context.jobQueue.send(pushAnnouncementJob.name, { announcementId });
  await advanceClock(app, MINUTE_MS);

  expect(app.pushSender.messages).toHaveLength(1);
});

test('pushes to 51 riders in batches of 50, 2 seconds apart', async ({ app }) => {
  await Promise.all(Array.from({ length: 51 }, async () => registerTestPushToken(await createTestRider(app), 'rider')));
  await addTestAnnouncement(app, { isPushed: true });

  await advanceClock(app, SECOND_MS);
  const firstBatchSize = app.pushSender.messages.length;
  await advanceClock(app, 2 * SECOND_MS);

  const tokens = app.pushSender.messages.map(({ token }) => token);
  expect([firstBatchSize, tokens.length, new Set(tokens).size]).toEqual([50, 51, 51]);
});
