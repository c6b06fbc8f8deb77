import { randomUUID } from 'node:crypto';
import { listAuditEntriesEndpoint } from '@campus-ride/domain/console/audit-log';
import { creditRiderEndpoint, getRiderDetailsEndpoint } from '@campus-ride/domain/console/riders';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { getLatestIncident, reportTestProblem } from '@campus-ride/test-support/incidents';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff, listTestAuditEntries } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';

async function createFixture(app) {
  const { api } = await createTestStaff(app);
  const rider = await createTestRider(app);
  const params = { id: rider.id };
  return {
    rider,
    openRider: () => api.request(getRiderDetailsEndpoint, { params }),
    creditRider: (amountPesewas = 500, id = randomUUID()) =>
      api.request(creditRiderEndpoint, { params, body: { id, amountPesewas, reason: 'Long wait' } }),
    fetchEntries: (querystring = {}) =>
      api.request(listAuditEntriesEndpoint, {
        params: { campusId: app.campusId },
        querystring: { subjectId: rider.id, ...querystring },
      }),
  };
}

test('lists who changed what and why', async ({ app }) => {
  const { creditRider, fetchEntries } = await createFixture(app);

  await creditRider();

  expect((await fetchEntries()).items).toMatchObject([
    {
      actorName: 'Efua Asare',
      actionLabel: 'Gave goodwill credit',
      subject: { type: 'rider', label: 'Ama Owusu' },
      details: { amountPesewas: 500 },
      reason: 'Long wait',
    },
  ]);
});

test('a refused change has no entry', async ({ app }) => {
  const { creditRider } = await createFixture(app);

  await expect(creditRider(10_001)).rejects.toMatchObject({ code: 'AMOUNT_OUT_OF_RANGE' });

  expect(await listTestAuditEntries(app)).toEqual([]);
});

test('a replayed request has one entry', async ({ app }) => {
  const { creditRider } = await createFixture(app);
  const id = randomUUID();

  await creditRider(500, id);
  await creditRider(500, id);

  expect(await listTestAuditEntries(app)).toHaveLength(1);
});

test.for([
  { minutes: 14, entryCount: 1 },
  { minutes: 15, entryCount: 2 },
])(
  'opening a record again after $minutes minutes leaves $entryCount entries',
  async ({ minutes, entryCount }, { app }) => {
    const { openRider, fetchEntries } = await createFixture(app);
    await openRider();
    await advanceClock(app, minutes * MINUTE_MS);

    await openRider();

    expect((await fetchEntries({ kind: 'views' })).items).toHaveLength(entryCount);
  },
);

test('the next page continues with older entries', async ({ app }) => {
  const { openRider, creditRider, fetchEntries } = await createFixture(app);
  await openRider();
  await creditRider();

  const { nextCursor } = await fetchEntries({ limit: 1 });

  expect((await fetchEntries({ cursor: nextCursor })).items).toMatchObject([
    { actionLabel: 'Opened a rider’s record' },
  ]);
});

test('an entry does not keep the name of a deleted account', async ({ app }) => {
  const { rider, openRider, fetchEntries } = await createFixture(app);
  await openRider();

  await deleteTestAccount(rider);

  expect((await fetchEntries()).items).toMatchObject([{ subject: { label: 'Deleted account' } }]);
});

test.for(["update audit_entries set reason = ''", 'delete from audit_entries', 'truncate audit_entries'])(
  'the database refuses: %s',
  async (statement, { app }) => {
    await expect(sql.raw(statement).execute(app.context.database)).rejects.toThrow('audit_entries is append-only');
  },
);

describe('the CLI', () => {
  test.for([
    ['user show RIDER', 'rider.view'],
    ['user suspend RIDER', 'rider.suspend'],
    ['user credit RIDER --amount 5 --reason Sorry', 'rider.credit'],
    ['user reset-phone RIDER 0207654321', 'rider.resetPhone'],
    ['user reset-email RIDER new@example.com', 'rider.resetEmail'],
    ['user release-phone RIDER', 'rider.releasePhone'],
    ['booking show BOOKING', 'booking.view'],
    ['booking rematch BOOKING', 'booking.rematch'],
    ['booking end BOOKING', 'booking.cancel'],
    ['incident show INCIDENT', 'incident.view'],
    ['incident resolve INCIDENT Done', 'incident.resolve'],
  ])('"%s" records %s', async ([command, action], { app }) => {
    const { rider, booking } = await createMatchedRide(app);
    await reportTestProblem(rider, booking);
    const values = { RIDER: rider.email, BOOKING: booking.id, INCIDENT: (await getLatestIncident(app)).sequenceNumber };

    await runOperatorCommand(
      app,
      command.split(' ').map((word) => String(values[word] ?? word)),
    );

    expect(await listTestAuditEntries(app)).toMatchObject([{ action, staffId: null, campusId: app.campusId }]);
  });

  test('"audit list" prints the reason that a command was given', async ({ app }) => {
    const { email } = await createTestRider(app);

    await runOperatorCommand(app, ['user', 'suspend', email, '--reason', 'Abused a driver']);

    expect(await runOperatorCommand(app, ['audit', 'list'])).toMatch(
      /\(CLI\).+Suspended an account.+Ama Owusu.+Abused a driver/,
    );
  });
});
