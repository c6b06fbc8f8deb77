import { dropAwaitedMembersEndpoint } from '@campus-ride/domain/groups/endpoints';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { fetchBooking, type TestBookingOptions } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestInvite,
  confirmTestRequote,
  createTestGroup,
  declineTestInvite,
  fetchGroup,
} from '@campus-ride/test-support/groups';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

/** Esi has accepted, and Yaw has not answered. */
async function createPendingGroup(app: TestApp, options?: TestBookingOptions) {
  const organiser = await createTestRider(app);
  const group = await createTestGroup(app, organiser, options);
  await acceptTestInvite(group.esi);
  return { ...group, organiser };
}

describe('a dropped seat', () => {
  test('splits the fare between the remaining riders', async ({ app }) => {
    const { organiser, booking, yaw } = await createPendingGroup(app);

    await declineTestInvite(yaw);

    expect(await fetchGroup(organiser, booking)).toMatchObject({
      organiser: { sharePesewas: 600 },
      members: [
        { status: 'accepted', sharePesewas: 600 },
        { status: 'declined', sharePesewas: null },
      ],
      requote: { previousSharePesewas: 400 },
    });
  });

  test('is dropped once when the decline is replayed', async ({ app }) => {
    const { organiser, booking, yaw } = await createPendingGroup(app);

    await Promise.all([declineTestInvite(yaw), declineTestInvite(yaw)]);

    expect((await fetchBooking(organiser, booking)).seatCount).toBe(2);
  });

  test('notifies each remaining rider of their new share', async ({ app }) => {
    const { organiser, esi, yaw } = await createPendingGroup(app);

    await declineTestInvite(yaw);

    expect(await fetchNotifications(organiser, 'requote')).toMatchObject([{ title: 'Your share is now GH₵6' }]);
    expect(await fetchNotifications(esi, 'groupUpdate')).toMatchObject([{ title: 'Your share is now GH₵6' }]);
  });

  test('keeps a long trip as an own car at 17 when four riders become three', async ({ app }) => {
    const { id } = await createTestRider(app);
    const { organiser, booking, yaw } = await createPendingGroup(app, { dropOff: 'Livestock Farm', inviteeIds: [id] });

    await declineTestInvite(yaw);

    expect(await fetchBooking(organiser, booking)).toMatchObject({ seatCount: 3, isShared: false, farePesewas: 1700 });
  });

  test('is re-quoted with the fare table of booking time', async ({ app }) => {
    const { organiser, booking, esi, yaw } = await createPendingGroup(app);
    await importTestCampus(app, { shortSharedSoloPesewas: 900 });

    await Promise.all([declineTestInvite(esi), declineTestInvite(yaw)]);

    expect((await fetchBooking(organiser, booking)).farePesewas).toBe(800);
  });

  test.for([
    { balancePesewas: 700, expectedFarePesewas: 700 },
    { balancePesewas: 699, expectedFarePesewas: 800 },
  ])(
    'leaves a lone organiser with a wallet of $balancePesewas a fare of $expectedFarePesewas',
    async ({ balancePesewas, expectedFarePesewas }, { app }) => {
      const { organiser, booking, esi, yaw } = await createPendingGroup(app, { paymentMethod: 'wallet' });
      await creditTestWallet(app, organiser, balancePesewas);

      await Promise.all([declineTestInvite(esi), declineTestInvite(yaw)]);

      expect((await fetchBooking(organiser, booking)).charge.amountDuePesewas).toBe(expectedFarePesewas);
    },
  );
});

describe('an unanswered invite', () => {
  test.for([
    { deadline: '3 minutes after a ride now is booked', leadTimeMs: undefined, timeoutMs: 3 * MINUTE_MS },
    { deadline: '10 minutes before a scheduled pickup', leadTimeMs: HOUR_MS, timeoutMs: 50 * MINUTE_MS },
  ])('expires $deadline', async ({ leadTimeMs, timeoutMs }, { app }) => {
    const { organiser, booking } = await createPendingGroup(app, { leadTimeMs });

    await advanceClock(app, timeoutMs - SECOND_MS);
    expect((await fetchBooking(organiser, booking)).seatCount).toBe(3);
    await advanceClock(app, SECOND_MS);
    expect((await fetchBooking(organiser, booking)).seatCount).toBe(2);
  });

  test('expires when the organiser stops waiting', async ({ app }) => {
    const { organiser, booking } = await createPendingGroup(app);

    const group = await organiser.api.request(dropAwaitedMembersEndpoint, { params: { id: booking.id } });

    expect(group.members).toMatchObject([{ status: 'accepted' }, { status: 'expired' }]);
  });
});

describe("the organiser's confirmation", () => {
  test('starts dispatch', async ({ app }) => {
    const { organiser, booking, yaw } = await createPendingGroup(app);
    await declineTestInvite(yaw);
    await advanceClock(app, 30 * SECOND_MS);

    await confirmTestRequote(organiser, booking, 600);

    expect((await fetchBooking(organiser, booking)).searchStartedAt).toBe('2027-01-11T09:41:30.000Z');
  });

  test('is refused when the share changed again', async ({ app }) => {
    const { organiser, booking, esi, yaw } = await createPendingGroup(app);
    await declineTestInvite(yaw);
    await declineTestInvite(esi);

    await expect(confirmTestRequote(organiser, booking, 600)).rejects.toMatchObject({ code: 'FARE_CHANGED' });
  });

  test('is awaited by a scheduled dispatch after a withdrawal', async ({ app }) => {
    const { organiser, booking, yaw } = await createPendingGroup(app, { leadTimeMs: HOUR_MS });
    await acceptTestInvite(yaw);
    await declineTestInvite(yaw);

    await advanceClock(app, 54 * MINUTE_MS);

    expect(await fetchBooking(organiser, booking)).toMatchObject({ isAwaitingGroup: true, searchStartedAt: null });
  });

  test('times out 5 minutes after the invite deadline, at no charge', async ({ app }) => {
    const { organiser, booking } = await createPendingGroup(app);

    await advanceClock(app, 10 * MINUTE_MS);

    expect(await fetchBooking(organiser, booking)).toMatchObject({
      cancellationReason: 'groupUnconfirmed',
      endedAt: '2027-01-11T09:49:00.000Z',
      charge: { status: 'void' },
    });
  });

  test('is requested again 20 minutes before a scheduled pickup', async ({ app }) => {
    const { organiser, yaw } = await createPendingGroup(app, { leadTimeMs: HOUR_MS });
    await declineTestInvite(yaw);

    await advanceClock(app, 40 * MINUTE_MS);

    expect(await fetchNotifications(organiser, 'requote')).toMatchObject([
      { createdAt: '2027-01-11T10:21:00.000Z' },
      { createdAt: '2027-01-11T09:41:00.000Z' },
    ]);
  });

  test('has its 5 minutes when an outage delayed the expiry of the invites', async ({ app }) => {
    const { organiser, booking } = await createPendingGroup(app);

    await app.jobClock.setTime(app.jobClock.now() + 8 * MINUTE_MS);
    await runDueJobs(app);

    expect((await fetchGroup(organiser, booking)).requote).toMatchObject({ deadlineAt: '2027-01-11T09:54:00.000Z' });
  });

  test('notifies every rider when it times out', async ({ app }) => {
    const { organiser, esi } = await createPendingGroup(app);

    await advanceClock(app, 8 * MINUTE_MS);

    expect(await fetchNotifications(organiser, 'bookingCancelled')).toHaveLength(1);
    expect(await fetchNotifications(esi, 'bookingCancelled')).toHaveLength(1);
  });
});
