import { dropAwaitedMembersEndpoint } from '@campus-ride/domain/groups/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  createTestBooking,
  dropOffTestRider,
  fetchBooking,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import {
  acceptTestInvite,
  confirmTestRequote,
  createTestGroup,
  declineTestInvite,
  fetchGroup,
} from '@campus-ride/test-support/groups';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

/** The pickup is at 10:11, and both members have accepted. */
async function createScheduledGroup(app: TestApp) {
  const organiser = await createTestRider(app);
  const group = await createTestGroup(app, organiser, { leadTimeMs: 30 * MINUTE_MS });
  await acceptTestInvite(group.esi);
  await acceptTestInvite(group.yaw);
  return { ...group, organiser };
}

async function startEarlierTrip(app: TestApp, rider: TestUser) {
  const driver = await createTestDriver(app);
  const earlierBooking = await createTestBooking(app, rider, { isShared: false });
  await startTestTrip(app, driver, earlierBooking);
  return { driver, earlierBooking };
}

describe('a group whose member is on an earlier trip', () => {
  /** Leaves the clock at 10:01, when dispatch is due. */
  async function createGroupWithLateMember(app: TestApp) {
    const group = await createScheduledGroup(app);
    const trip = await startEarlierTrip(app, group.esi);
    await advanceClock(app, 20 * MINUTE_MS);
    return { ...group, ...trip };
  }

  test('is not dispatched', async ({ app }) => {
    const { organiser, booking } = await createGroupWithLateMember(app);

    expect(await fetchBooking(organiser, booking)).toMatchObject({ seatCount: 3, searchStartedAt: null });
  });

  test('shows who is late', async ({ app }) => {
    const { yaw, booking } = await createGroupWithLateMember(app);

    expect(await fetchGroup(yaw, booking)).toMatchObject({
      organiser: { isLate: false },
      members: [{ isLate: true }, { isLate: false }],
    });
  });

  test('notifies the other riders once', async ({ app }) => {
    const { yaw } = await createGroupWithLateMember(app);

    await advanceClock(app, 30 * SECOND_MS);

    expect(await fetchNotifications(yaw, 'noDriverWarning')).toMatchObject([
      { body: 'A friend is still on an earlier ride. We’ll look for a driver as soon as it ends.' },
    ]);
  });

  test('is dispatched with every seat when that trip ends', async ({ app }) => {
    const { organiser, booking, driver, earlierBooking } = await createGroupWithLateMember(app);

    await dropOffTestRider(driver, earlierBooking);
    await advanceClock(app, 15 * SECOND_MS);

    expect(await fetchBooking(organiser, booking)).toMatchObject({
      seatCount: 3,
      searchStartedAt: '2027-01-11T10:01:15.000Z',
    });
  });

  test.for([
    { time: 'a second before the pickup time', elapsedSeconds: 599, status: 'accepted' },
    { time: 'at the pickup time', elapsedSeconds: 600, status: 'missed' },
  ])('lists that member as $status $time', async ({ elapsedSeconds, status }, { app }) => {
    const { organiser, booking } = await createGroupWithLateMember(app);

    await advanceClock(app, elapsedSeconds * SECOND_MS);

    expect((await fetchGroup(organiser, booking)).members).toMatchObject([{ status }, { status: 'accepted' }]);
  });

  test('is dispatched without that member once the organiser confirms', async ({ app }) => {
    const { organiser, booking } = await createGroupWithLateMember(app);
    await advanceClock(app, 14 * MINUTE_MS);

    await confirmTestRequote(organiser, booking, 600);

    expect(await fetchBooking(organiser, booking)).toMatchObject({
      seatCount: 2,
      searchDeadlineAt: '2027-01-11T10:16:30.000Z',
    });
  });

  test('drops that member when the organiser stops waiting', async ({ app }) => {
    const { organiser, booking } = await createGroupWithLateMember(app);

    const group = await organiser.api.request(dropAwaitedMembersEndpoint, { params: { id: booking.id } });

    expect(group.members).toMatchObject([{ status: 'missed', isLate: false }, { status: 'accepted' }]);
  });

  test('notifies that member when their seat is dropped', async ({ app }) => {
    const { organiser, booking, esi } = await createGroupWithLateMember(app);

    await organiser.api.request(dropAwaitedMembersEndpoint, { params: { id: booking.id } });

    expect(await fetchNotifications(esi, 'groupUpdate')).toMatchObject([
      { title: 'Your seat to Main Library was dropped', target: { type: 'groupInvite', id: esi.inviteId } },
    ]);
  });

  test('drops no seat once it is cancelled', async ({ app }) => {
    const { organiser, booking } = await createGroupWithLateMember(app);
    await cancelTestBooking(organiser, booking);

    await organiser.api.request(dropAwaitedMembersEndpoint, { params: { id: booking.id } });

    expect((await fetchBooking(organiser, booking)).seatCount).toBe(3);
  });

  test('gives the organiser 5 minutes to confirm after the latest withdrawal', async ({ app }) => {
    const { organiser, booking, esi, yaw } = await createGroupWithLateMember(app);
    await declineTestInvite(esi);
    await advanceClock(app, 4 * MINUTE_MS);
    await declineTestInvite(yaw);

    await advanceClock(app, 5 * MINUTE_MS);

    expect(await fetchBooking(organiser, booking)).toMatchObject({
      cancellationReason: 'groupUnconfirmed',
      endedAt: '2027-01-11T10:10:00.000Z',
    });
  });
});

describe('a group whose organiser is on an earlier trip', () => {
  test('keeps the seat of a member who is late too', async ({ app }) => {
    const { organiser, booking, esi } = await createScheduledGroup(app);
    await startEarlierTrip(app, organiser);
    await startEarlierTrip(app, esi);

    await advanceClock(app, 30 * MINUTE_MS);

    expect(await fetchBooking(organiser, booking)).toMatchObject({ seatCount: 3, searchStartedAt: null });
  });

  test('is cancelled 10 minutes after its pickup time', async ({ app }) => {
    const { organiser, booking, esi } = await createScheduledGroup(app);
    await startEarlierTrip(app, organiser);

    await advanceClock(app, 40 * MINUTE_MS);

    expect(await fetchBooking(esi, booking)).toMatchObject({
      cancellationReason: 'earlierRide',
      searchStartedAt: null,
      endedAt: '2027-01-11T10:21:00.000Z',
    });
  });
});
