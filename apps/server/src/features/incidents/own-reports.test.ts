import { disputeDebtEndpoint } from '@campus-ride/domain/debts/endpoints';
import { listOwnReportsEndpoint } from '@campus-ride/domain/incidents/endpoints';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide, disputeTestDebt } from '@campus-ride/test-support/debts';
import { acknowledgeLatestIncident, resolveLatestIncident } from '@campus-ride/test-support/incidents';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createTestReport, fetchOwnReports, replyToTestReport } from '@campus-ride/test-support/own-reports';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { reportTestSos } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

test('lists the replies, ending with the resolution', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app);
  const report = await createTestReport(rider, booking);

  await replyToTestReport(app, report, 'We are asking the driver.');
  await resolveLatestIncident(app, 'It is at the office.');

  expect(await fetchOwnReports(rider)).toMatchObject([
    {
      title: 'Lost item',
      description: 'I left a blue umbrella.',
      status: 'resolved',
      replies: [{ text: 'We are asking the driver.' }, { text: 'It is at the office.' }],
    },
  ]);
});

test('omits the notes of staff', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app);
  const report = await createTestReport(rider, booking);

  await runOperatorCommand(app, ['incident', 'note', String(report.sequenceNumber), 'Third claim this week']);

  expect(await fetchOwnReports(rider)).toEqual([report]);
});

test('hides a report from the driver whom it concerns', async ({ app }) => {
  const { rider, driver, booking } = await createMatchedRide(app);

  await createTestReport(rider, booking);

  expect(await fetchOwnReports(driver)).toEqual([]);
});

test('omits the incident of an SOS', async ({ app }) => {
  const rider = await createTestRider(app);

  await reportTestSos(app, rider);

  expect(await fetchOwnReports(rider)).toEqual([]);
});

test('lists a debt dispute with the rider’s own text', async ({ app }) => {
  const rider = await createTestRider(app);
  const { debt } = await createUnpaidRide(app, rider);

  await rider.api.request(disputeDebtEndpoint, { params: { id: debt.id }, body: { reason: 'I paid in coins.' } });

  expect(await fetchOwnReports(rider)).toMatchObject([{ title: 'Disputed debt', description: 'I paid in coins.' }]);
});

test('continues after the cursor', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app);
  const firstReport = await createTestReport(rider, booking);
  const secondReport = await createTestReport(rider, booking, 'And a charger.');

  const page = await rider.api.request(listOwnReportsEndpoint, { querystring: { cursor: secondReport.id } });

  expect(page.items).toEqual([firstReport]);
});

test('the notification of a reply targets the report', async ({ app }) => {
  const { rider, booking } = await createRequestedRide(app);
  const report = await createTestReport(rider, booking);

  await replyToTestReport(app, report, 'We are asking the driver.');

  expect(await fetchNotifications(rider, 'incidentUpdate')).toMatchObject([
    { target: { type: 'report', id: report.id } },
  ]);
});

describe('an open app is told to refetch', () => {
  async function openReportsSocket(app: TestApp, rider: TestUser) {
    const socket = await openUserSocket(app, rider);
    return { waitForChange: () => socket.waitForMessage('changed', ({ resource }) => resource === 'reports') };
  }

  test('when a report that is not urgent is acknowledged', async ({ app }) => {
    const { rider, booking } = await createRequestedRide(app);
    await createTestReport(rider, booking);
    const { waitForChange } = await openReportsSocket(app, rider);

    await acknowledgeLatestIncident(app);

    expect(await waitForChange()).toEqual({ type: 'changed', resource: 'reports' });
  });

  test('when a disputed debt is waived', async ({ app }) => {
    const rider = await createTestRider(app);
    const { debt } = await createUnpaidRide(app, rider);
    await disputeTestDebt(rider, debt);
    const { waitForChange } = await openReportsSocket(app, rider);

    await runOperatorCommand(app, ['debt', 'waive', debt.id, '--reason', 'The driver agrees']);

    expect(await waitForChange()).toEqual({ type: 'changed', resource: 'reports' });
  });
});
