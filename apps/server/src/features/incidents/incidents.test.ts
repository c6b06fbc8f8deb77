import { randomUUID } from 'node:crypto';
import { reportRiderEndpoint } from '@campus-ride/domain/incidents/endpoints';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, getTestStop } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { reportTestPosition } from '@campus-ride/test-support/drivers';
import {
  getLatestIncident,
  getLatestIncidentDetails,
  listStoredIncidents,
  reportTestProblem,
  resolveLatestIncident,
} from '@campus-ride/test-support/incidents';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, OPERATOR_PHONE } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import type { TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

function reportRider(driver: TestUser, booking: { id: string }) {
  const body = { id: randomUUID(), category: 'behaviour', description: 'She kicked the door' } as const;
  return driver.api.request(reportRiderEndpoint, { params: { id: booking.id }, body });
}

describe('a rider’s report', () => {
  test('sends a safety report to the on-call list', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    await reportTestProblem(rider, booking);

    expect(await listSmsTexts(app, OPERATOR_PHONE)).toEqual([
      expect.stringMatching(/^Campus Ride: Safety report from Ama Owusu \(rider, 055.+\/t\/staff\//),
      expect.stringContaining('Safety: The driver was drunk'),
    ]);
  });

  test('opens an incident that is not urgent for a lost item', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);

    await reportTestProblem(rider, booking, { category: 'lostItem', description: 'A bag' });

    expect(await getLatestIncident(app)).toMatchObject({
      summary: 'Lost item: A bag',
      isUrgent: false,
      escalationStartAt: null,
    });
  });

  test('is stored once for concurrent replays', async ({ app }) => {
    const { rider, booking } = await createRequestedRide(app);
    const report = { id: randomUUID(), category: 'lostItem', description: 'Blue bag' } as const;

    await Promise.all([reportTestProblem(rider, booking, report), reportTestProblem(rider, booking, report)]);

    const reports = await app.context.database.selectFrom('problemReports').select('description').execute();
    expect(reports).toEqual([{ description: 'Blue bag' }]);
  });

  test('opens one incident when it is repeated', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    const id = randomUUID();

    await reportTestProblem(rider, booking, { id });
    await reportTestProblem(rider, booking, { id });

    expect(await listStoredIncidents(app)).toHaveLength(1);
  });
});

describe('a driver’s report', () => {
  test('opens an incident with both people', async ({ app }) => {
    const { driver, booking } = await createMatchedRide(app);

    await reportRider(driver, booking);

    expect(await getLatestIncidentDetails(app)).toMatchObject({
      reporter: { name: 'Kwame Mensah' },
      people: [
        { name: 'Ama Owusu', role: 'rider' },
        { name: 'Kwame Mensah', role: 'driver' },
      ],
    });
  });

  test('has its resolution sent to the driver app', async ({ app }) => {
    const { driver, booking } = await createMatchedRide(app);
    await reportRider(driver, booking);

    await resolveLatestIncident(app, 'We have warned her.');

    expect(await fetchNotifications(driver, 'incidentUpdate')).toMatchObject([
      { body: 'We have warned her.', target: { type: 'driverReport' } },
    ]);
  });
});

describe('the incident commands', () => {
  async function openReport(app: TestApp) {
    const { rider, booking } = await createMatchedRide(app);
    await reportTestProblem(rider, booking);
    const { sequenceNumber } = await getLatestIncident(app);
    const runCommand = (name: string, ...commandArguments: string[]) =>
      runOperatorCommand(app, ['incident', name, String(sequenceNumber), ...commandArguments]);
    return { rider, booking, runCommand };
  }

  test('list puts an unacknowledged urgent incident before a newer one', async ({ app }) => {
    const { rider, booking } = await openReport(app);
    await reportTestProblem(rider, booking, { category: 'lostItem' });

    expect(await runOperatorCommand(app, ['incident', 'list'])).toMatch(/Safety report.+open, urgent.+Problem report/s);
  });

  test('list omits a resolved incident', async ({ app }) => {
    await openReport(app);
    await resolveLatestIncident(app);

    expect(await runOperatorCommand(app, ['incident', 'list'])).not.toContain('Safety report');
  });

  test('show prints the people', async ({ app }) => {
    const { runCommand } = await openReport(app);

    expect(await runCommand('show')).toMatch(/Kwame Mensah.+055 \d{3} \d{4}.+AS 4821-24/);
  });

  test('acknowledge records who acted', async ({ app }) => {
    const { runCommand } = await openReport(app);

    await runCommand('acknowledge', '--by', 'Efua');

    expect(await runCommand('show')).toContain('Efua acknowledged');
  });

  test('note adds to the timeline', async ({ app }) => {
    const { runCommand } = await openReport(app);

    await runCommand('note', 'Called the driver.', '--by', 'Efua');

    expect(await runCommand('show')).toMatch(/Note from Efua.+Called the driver\./);
  });

  test('note does not reach the reporter', async ({ app }) => {
    const { rider, runCommand } = await openReport(app);

    await runCommand('note', 'Called the driver.');

    expect(await fetchNotifications(rider, 'incidentUpdate')).toEqual([]);
  });

  test.for(['reply', 'resolve'])('%s sends its message to the reporter', async (name, { app }) => {
    const { rider, runCommand } = await openReport(app);

    await runCommand(name, 'We have suspended the driver.');

    expect(await fetchNotifications(rider, 'incidentUpdate')).toMatchObject([
      { body: 'We have suspended the driver.' },
    ]);
  });

  test('resolve refuses a resolved incident', async ({ app }) => {
    const { runCommand } = await openReport(app);
    await runCommand('resolve', 'Done.');

    await expect(runCommand('resolve', 'Done again.')).rejects.toThrow('is already resolved');
  });

  test('an unknown number is refused', async ({ app }) => {
    await expect(runOperatorCommand(app, ['incident', 'show', '#999999'])).rejects.toThrow(
      'incident 999999 does not exist',
    );
  });
});

describe('retention', () => {
  /** The car is at Great Hall when the rider reports, and at Engineering 50 s later. */
  async function reportDuringRide(app: TestApp) {
    const { rider, driver, booking } = await createRideOnTrip(app);
    await reportTestProblem(rider, booking, { category: 'driver', description: 'He was speeding' });
    const engineering = await getTestStop(app, 'Engineering');
    await advanceClock(app, 50 * SECOND_MS);
    await reportTestPosition(app, driver, engineering);
    await advanceClock(app, 5 * SECOND_MS);
    await dropOffTestRider(driver, booking);
    return { rider, driver, expectedPosition: expect.objectContaining({ lat: expect.closeTo(engineering.lat, 4) }) };
  }

  async function deleteAccounts(users: TestUser[]) {
    for (const { api } of users) await api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0 } });
  }

  test('keeps the positions for 364 days', async ({ app }) => {
    const { expectedPosition } = await reportDuringRide(app);
    await advanceClock(app, 60 * SECOND_MS);

    await advanceClock(app, 364 * DAY_MS);

    expect((await getLatestIncidentDetails(app)).carTrack).toContainEqual(expectedPosition);
  });

  test('keeps the positions of a driver who deletes their account straight after the ride', async ({ app }) => {
    const { driver, expectedPosition } = await reportDuringRide(app);

    await deleteAccounts([driver]);

    expect((await getLatestIncidentDetails(app)).carTrack).toContainEqual(expectedPosition);
  });

  test('keeps the identities of deleted accounts', async ({ app }) => {
    const { rider, driver } = await reportDuringRide(app);

    await deleteAccounts([rider, driver]);

    expect((await getLatestIncidentDetails(app)).people).toMatchObject([
      { name: 'Ama Owusu', phone: rider.phone },
      { name: 'Kwame Mensah', phone: driver.phone, plate: 'AS 4821-24' },
    ]);
  });

  test('keeps the messages of a deleted account', async ({ app }) => {
    const { rider } = await reportDuringRide(app);
    await resolveLatestIncident(app, 'We have warned him.');

    await deleteAccounts([rider]);

    expect(await getLatestIncidentDetails(app)).toMatchObject({
      incident: { summary: 'Driver or car: He was speeding' },
      timeline: [{ type: 'opened' }, { message: 'We have warned him.' }],
    });
  });

  test('deletes the incident after 365 days', async ({ app }) => {
    await reportDuringRide(app);

    await advanceClock(app, 365 * DAY_MS);

    expect(await listStoredIncidents(app)).toEqual([]);
  });
});
