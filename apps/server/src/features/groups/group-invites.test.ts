import { randomUUID } from 'node:crypto';
import { listGroupInvitesEndpoint, lookUpInviteeEndpoint } from '@campus-ride/domain/groups/endpoints';
import { HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  createTestPinLocation,
  fetchBooking,
} from '@campus-ride/test-support/bookings';
import { acceptTestOffer, createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup, declineTestInvite, fetchGroup } from '@campus-ride/test-support/groups';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import { openTestSocket } from '@campus-ride/test-support/sockets';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance, grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

describe('invitee look-up', () => {
  function lookUpInvitee(rider: TestUser, phone: string) {
    return rider.api.request(lookUpInviteeEndpoint, { body: { phone } });
  }

  test('identifies the invitee by an abbreviated name', async ({ app }) => {
    const invitee = await createTestRider(app, { name: 'Esi Afua Boateng', phone: '+233241234567' });

    expect(await lookUpInvitee(await createTestRider(app), '024 123 4567')).toEqual({ id: invitee.id, name: 'Esi B.' });
  });

  test("refuses the caller's own number", async ({ app }) => {
    const rider = await createTestRider(app);

    await expect(lookUpInvitee(rider, rider.phone)).rejects.toMatchObject({ code: 'INVITEE_IS_ORGANISER' });
  });

  test('counts failed look-ups towards the limit of 30', async ({ app }) => {
    const rider = await createTestRider(app);
    const results = await Promise.allSettled(Array.from({ length: 30 }, () => lookUpInvitee(rider, '0241234567')));

    expect(results.at(-1)).toMatchObject({ reason: { code: 'INVITEE_NOT_FOUND' } });
    await expect(lookUpInvitee(rider, '0241234567')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });
});

describe('invite', () => {
  test('is refused for an id that is not an account', async ({ app }) => {
    await expect(
      createTestGroup(app, await createTestRider(app), { inviteeIds: [randomUUID()] }),
    ).rejects.toMatchObject({ code: 'INVITEE_NOT_FOUND' });
  });

  test("is refused for an organiser's 11th group of an hour", async ({ app }) => {
    const organiser = await createTestRider(app);
    const options = { seatCount: 2, inviteeIds: [(await createTestRider(app)).id] };
    for (let groupCount = 0; groupCount < 10; groupCount += 1) {
      await cancelTestBooking(organiser, await createTestBooking(app, organiser, options));
    }

    await expect(createTestBooking(app, organiser, options)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  test('notifies the invitee', async ({ app }) => {
    const { esi } = await createTestGroup(app, await createTestRider(app));

    expect(await fetchNotifications(esi, 'groupInvite')).toMatchObject([
      { title: 'Ama O. invited you to a ride', target: { type: 'groupInvite', id: esi.inviteId } },
    ]);
  });

  test('shows the share with the most that it can become', async ({ app }) => {
    const { esi } = await createTestGroup(app, await createTestRider(app));

    expect(await esi.api.request(listGroupInvitesEndpoint, {})).toMatchObject([
      { sharePesewas: 400, maxSharePesewas: 600 },
    ]);
  });

  test("includes the booking's route", async ({ app }) => {
    const { booking, esi } = await createTestGroup(app, await createTestRider(app));

    const [invite] = await esi.api.request(listGroupInvitesEndpoint, {});

    expect(invite.routePolyline).toBe(booking.routePolyline);
  });

  test("never shows the label of the organiser's pin", async ({ app }) => {
    const organiser = await createTestRider(app);
    const pickup = await createTestPinLocation(app, organiser, 'My room');
    const { booking, esi } = await createTestGroup(app, organiser, { pickup });

    const memberResponses = [
      await acceptTestInvite(esi),
      await fetchBooking(esi, booking),
      await fetchNotifications(esi, 'groupInvite'),
    ];

    expect(booking.pickup.name).toBe('My room');
    expect(JSON.stringify(memberResponses)).not.toContain('My room');
  });

  test('gives no access to the booking until it is accepted', async ({ app }) => {
    const { booking, esi } = await createTestGroup(app, await createTestRider(app));

    await expect(fetchBooking(esi, booking)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot be accepted during another ride', async ({ app }) => {
    const { esi } = await createTestGroup(app, await createTestRider(app));
    await createTestBooking(app, esi);

    await expect(acceptTestInvite(esi)).rejects.toMatchObject({ code: 'RIDE_IN_PROGRESS' });
  });

  test('cannot be accepted after its deadline', async ({ app }) => {
    const { esi } = await createTestGroup(app, await createTestRider(app));
    await advanceClock(app, 3 * MINUTE_MS);

    await expect(acceptTestInvite(esi)).rejects.toMatchObject({ code: 'INVITE_CLOSED' });
  });

  test('cannot be accepted after the organiser cancels', async ({ app }) => {
    const organiser = await createTestRider(app);
    const { booking, esi } = await createTestGroup(app, organiser);
    await cancelTestBooking(organiser, booking);

    await expect(acceptTestInvite(esi)).rejects.toMatchObject({ code: 'INVITE_CLOSED' });
  });
});

describe('dispatch', () => {
  test('waits while an invite is unanswered', async ({ app }) => {
    const driver = await createTestDriver(app);
    const { esi } = await createTestGroup(app, await createTestRider(app));

    await acceptTestInvite(esi);

    expect((await fetchTestDriverState(driver)).offer).toBeNull();
  });

  test('starts when every invite is accepted', async ({ app }) => {
    const driver = await createTestDriver(app);
    const { esi, yaw } = await createTestGroup(app, await createTestRider(app));

    await Promise.all([acceptTestInvite(esi), acceptTestInvite(yaw)]);

    expect((await fetchTestDriverState(driver)).offer).toMatchObject({ seatCount: 3, cashDuePesewas: 1200 });
  });
});

describe('member', () => {
  test("sees no other member's user id", async ({ app }) => {
    const { esi } = await createTestGroup(app, await createTestRider(app));

    const { group } = await acceptTestInvite(esi);

    expect(group.members).toMatchObject([{ inviteeId: null }, { inviteeId: null }]);
  });

  test('cannot cancel the booking', async ({ app }) => {
    const { booking, esi } = await createTestGroup(app, await createTestRider(app));
    await acceptTestInvite(esi);

    await expect(cancelTestBooking(esi, booking)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('gets a reserved bundle ride back on withdrawal', async ({ app }) => {
    const { esi } = await createTestGroup(app, await createTestRider(app), { leadTimeMs: HOUR_MS });
    await grantTestPass(app, esi, { rideCount: 1 });
    await acceptTestInvite(esi, 'pass');

    await declineTestInvite(esi);

    expect((await createTestBooking(app, esi, { paymentMethod: 'pass' })).charge.passCoverPesewas).toBe(800);
  });

  test('can track the car', async ({ app }) => {
    const { booking, esi, yaw } = await createTestGroup(app, await createTestRider(app));
    await Promise.all([acceptTestInvite(esi), acceptTestInvite(yaw)]);
    await acceptTestOffer(app, await createTestDriver(app));
    const { rideId } = await fetchBooking(esi, booking);

    const socket = await openTestSocket(app, `/ride/${rideId}?bookingId=${booking.id}`, esi.sessionToken);

    expect(await socket.waitForMessage('snapshot')).toMatchObject({ ride: { position: { headingDegrees: 90 } } });
  });

  test('cannot withdraw once dispatch has started', async ({ app }) => {
    const { esi, yaw } = await createTestGroup(app, await createTestRider(app));
    await Promise.all([acceptTestInvite(esi), acceptTestInvite(yaw)]);

    await expect(declineTestInvite(esi)).rejects.toMatchObject({ code: 'GROUP_ALREADY_DISPATCHED' });
  });
});

test('settles each share by its own payment method', async ({ app }) => {
  const { booking, esi, yaw } = await createTestGroup(app, await createTestRider(app), { isShared: false });
  await creditTestWallet(app, esi, 1000);
  await grantTestPass(app, yaw, { rideCount: 3 });
  await Promise.all([acceptTestInvite(esi, 'wallet'), acceptTestInvite(yaw, 'pass')]);

  const organiserReceipt = await completeTestRide(app, booking);

  expect(organiserReceipt.charge).toMatchObject({ status: 'cashDue', amountDuePesewas: 468 });
  expect(await fetchBalance(esi)).toBe(534);
  expect((await fetchBooking(yaw, booking)).charge).toMatchObject({ passCoverPesewas: 466, amountDuePesewas: 0 });
});

test('marks an invite as paid once its share is collected', async ({ app }) => {
  const { booking, esi, yaw } = await createTestGroup(app, await createTestRider(app));
  await creditTestWallet(app, esi, 1000);
  await Promise.all([acceptTestInvite(esi, 'wallet'), acceptTestInvite(yaw, 'cash')]);

  await completeTestRide(app, booking);

  expect((await fetchGroup(esi, booking)).members).toMatchObject([{ status: 'paid' }, { status: 'accepted' }]);
});

describe('a notification about a ride tomorrow names the date', () => {
  const scheduledFor = '2027-01-12T07:30:00.000Z';

  test('of the pickup in an invite', async ({ app }) => {
    const { esi } = await createTestGroup(app, await createTestRider(app), { scheduledFor });

    expect((await fetchNotifications(esi, 'groupInvite'))[0].body).toContain('Tue 12 Jan, 7:30 am');
  });

  test('of the deadline in a re-quote', async ({ app }) => {
    const organiser = await createTestRider(app);
    const { esi } = await createTestGroup(app, organiser, { scheduledFor });

    await declineTestInvite(esi);

    expect((await fetchNotifications(organiser, 'requote'))[0].body).toContain('by Tue 12 Jan, 7:25 am');
  });
});
