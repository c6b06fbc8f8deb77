import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { getBooking } from '@campus-ride/server/features/booking-records/queries';
import { auditLedger } from '@campus-ride/server/features/ledger/audit-ledger';
import { WORKERS } from '@campus-ride/server/workers';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { fetchPickupTimes } from '@campus-ride/test-support/routine-occurrences';
import { createUpgradedApp, getReleasedUser, queryDatabase, RELEASE } from '@campus-ride/test-support/upgraded-app';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const UNINSTALLED_PUSH_TOKEN = 'ExponentPushToken[uninstalled]';

// The tests only read, so each group shares one server.
let app: TestApp;

function upgradeAndRunJobsAt(...secondsAfterDump: number[]) {
  beforeAll(async () => {
    app = await createUpgradedApp();
    for (const seconds of secondsAfterDump) {
      await app.jobClock.setTime(Date.parse(RELEASE.dumpedAt) + seconds * SECOND_MS);
      await runDueJobs(app);
      app.pushSender.unregisteredTokens.add(UNINSTALLED_PUSH_TOKEN);
    }
  });
  afterAll(() => app.close());
}

function selectRows(statement: string) {
  return queryDatabase(app.databaseUrl, statement);
}

function getReleasedBooking(name: keyof typeof RELEASE.bookings) {
  return getBooking(app.context.database, RELEASE.bookings[name]);
}

function listSentSms(phone: string) {
  return app.smsSender.messages.filter(({ to }) => to === phone).map(({ text }) => text);
}

describe('a job of release 1.0.0 that is due within a minute', () => {
  upgradeAndRunJobsAt(0, 40);

  test.each([
    ['send-sms', '+233244000777', 'your ride was cancelled'],
    ['send-sos-sms', '+233244000333', 'SOS from Abena'],
    ['send-guest-sms', '+233244000666', 'Pickup code'],
    ['send-fallback-sms', RELEASE.users.requotedOrganiser.phone, 'share'],
  ])('%s sends its SMS', (_queue, phone, expected) => {
    expect(listSentSms(phone)).toContainEqual(expect.stringContaining(expected));
  });

  test('mark-sms-failed records the failure', async () => {
    expect(await selectRows(`select status from sms_messages where id = '${RELEASE.refusedSmsId}'`)).toEqual([
      { status: 'failed' },
    ]);
  });

  test('send-push sends the push', () => {
    expect(app.pushSender.messages.map(({ token }) => token)).toContain('ExponentPushToken[invitee]');
  });

  test.each([
    ['end-booking-calls', RELEASE.calls.ofCancelledBooking, 'hungUp'],
    ['end-unanswered-call', RELEASE.calls.ringing, 'noAnswer'],
  ])('%s ends its call', async (_queue, callId, expected) => {
    expect(await selectRows(`select end_reason as reason from calls where id = '${callId}'`)).toEqual([
      { reason: expected },
    ]);
  });

  test('reassign-driver-bookings releases the rider of a suspended driver', async () => {
    expect(await getReleasedBooking('ofSuspendedDriver')).toMatchObject({ status: 'requested', rematchCount: 1 });
  });

  test('publish-driver-state raises the state version', async () => {
    const { version } = await fetchTestDriverState(getReleasedUser(app, 'walletRideDriver'));

    expect(version).toBeGreaterThan(RELEASE.walletRideDriverStateVersion);
  });

  test('continue-driver-search expires the open offer', async () => {
    const offers = await selectRows(`select status from offers where booking_id = '${RELEASE.bookings.offered}'`);

    expect(offers).toContainEqual({ status: 'expired' });
  });

  test('suggest-waiting-stops advises an idle driver', async () => {
    const { waitingSuggestion } = await fetchTestDriverState(getReleasedUser(app, 'idleDriver'));

    expect(waitingSuggestion).toMatchObject({ location: { name: 'Unity Hall' } });
  });

  test('check-routine-no-shows pauses the routine', async () => {
    expect(await selectRows(`select status from routines where id = '${RELEASE.routines.missedTwice}'`)).toEqual([
      { status: 'paused' },
    ]);
  });

  test.each([
    ['run-routine', 'queuedRoutineRider', '2027-01-13T10:19:00.000Z'],
    ['enqueue-due-routines', 'dueRoutineRider', '2027-01-13T10:20:00.000Z'],
  ])('%s books the next ride', async (_queue, riderName, expected) => {
    expect(await fetchPickupTimes(getReleasedUser(app, riderName))).toEqual([expected]);
  });

  test('reconcile-payments credits the pending top-up', async () => {
    expect(await fetchBalance(getReleasedUser(app, 'payer'))).toBe(2000);
  });

  test.each([
    ['delete-expired-codes', 'verification_codes where created_at'],
    ['delete-expired-calls', 'calls where created_at'],
    ['delete-expired-notifications', 'notifications where created_at'],
    ['delete-expired-dispatch-records', 'offers where expires_at'],
    ['delete-expired-sms-messages', `sms_messages where purpose <> 'sos' and created_at`],
    ['delete-expired-sos-events', 'sos_events where triggered_at'],
    ['delete-expired-tracking-links', 'tracking_links join bookings on bookings.id = booking_id where ended_at'],
    ['delete-expired-rate-limit-counters', 'rate_limit_counters where expires_at'],
  ])('%s deletes the rows of the previous year', async (_queue, source) => {
    expect(await selectRows(`select from ${source} < '2027-01-01'`)).toEqual([]);
  });
});

describe('a job of release 1.0.0 that is due later', () => {
  upgradeAndRunJobsAt(0, 310);

  test.each([
    ['send-booking-reminder', 'passRider', 'bookingReminder'],
    ['warn-unmatched-rider', 'unmatchedRider', 'noDriverWarning'],
  ])('%s notifies the rider', async (_queue, riderName, kind) => {
    expect(await fetchNotifications(getReleasedUser(app, riderName), kind)).toHaveLength(1);
  });

  test.each([
    ['start-scheduled-search', 'awaitingSearch', { searchStartedAt: expect.any(Date) }],
    ['expire-group-invites', 'awaitingInvites', { seatCount: 1 }],
    ['expire-group-requote', 'awaitingRequote', { cancellationReason: 'groupUnconfirmed' }],
    ['check-position-timeouts', 'ofSilentDriver', { rematchCount: 1 }],
  ])('%s updates its booking', async (_queue, bookingName, expected) => {
    expect(await getReleasedBooking(bookingName)).toMatchObject(expected);
  });

  test('check-push-receipt deletes the token of an uninstalled app', async () => {
    expect(await selectRows('select token from push_tokens')).toEqual([{ token: 'ExponentPushToken[invitee]' }]);
  });

  test('the SOS and the safety report are incidents that never escalated', async () => {
    const incidents = await selectRows(
      `select kind, is_urgent, escalation_start_at from incidents where reporter_id is not null order by sequence_number`,
    );

    expect(incidents).toEqual([
      { kind: 'safetyReport', is_urgent: false, escalation_start_at: null },
      { kind: 'sos', is_urgent: false, escalation_start_at: null },
    ]);
  });

  test('nobody on call is alerted about an old event', () => {
    expect(app.smsSender.messages.filter(({ text }) => text.includes('/t/staff/'))).toEqual([]);
  });

  test('none fails', async () => {
    expect(await selectRows(`select name from pgboss.job where state in ('retry', 'failed')`)).toEqual([]);
  });

  test('each one that is still waiting has a worker', async () => {
    const queues = await selectRows(
      `select distinct name from pgboss.job where state = 'created' and name !~ '^__pgboss'`,
    );

    expect(WORKERS.map(({ job }) => job.name)).toEqual(expect.arrayContaining(queues.map(({ name }) => name)));
  });

  test('the ledger passes the audit afterwards', async () => {
    expect(await auditLedger(app.context.database)).toEqual([]);
  });
});
