import { HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, createTestBooking, type TestBookingOptions } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup, declineTestInvite, fetchGroup } from '@campus-ride/test-support/groups';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { selectPaymentMethod } from '@campus-ride/test-support/native/trip-options-screen';
import { createTestRider } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

async function arrangeGroup(options?: TestBookingOptions) {
  const organiser = await createTestRider(app);
  const group = await createTestGroup(app, organiser, options);
  return { ...group, organiser, path: `/bookings/${group.booking.id}` };
}

describe('organiser', () => {
  test('sees the re-quote when an invitee declines', async () => {
    const { organiser, yaw, path } = await arrangeGroup();
    await renderRiderApp(app, { user: organiser, path });
    await screen.findByText('Waiting for Esi and Yaw');

    await declineTestInvite(yaw);

    expect(
      await screen.findByText('It was GH₵4. Yaw can’t make it, so the fare is split between two.'),
    ).toBeOnTheScreen();
  });

  test('starts matching by confirming the re-quote, before the next poll if the sockets are down', async () => {
    const { organiser, esi, yaw, path } = await arrangeGroup();
    await Promise.all([acceptTestInvite(esi), declineTestInvite(yaw)]);
    const device = await renderRiderApp(app, { user: organiser, path });
    await screen.findByRole('button', { name: 'Confirm GH₵6' });
    device.network.areSocketsSilent = true;

    await pressButton('Confirm GH₵6');

    expect(screen.getByRole('heading', { name: 'Finding your ride' })).toBeOnTheScreen();
  });

  test('books again with the invitees who had not dropped out', async () => {
    const { organiser, booking, esi, yaw, path } = await arrangeGroup();
    await Promise.all([acceptTestInvite(esi), declineTestInvite(yaw)]);
    await cancelTestBooking(organiser, booking);
    await renderRiderApp(app, { user: organiser, path });

    await pressButton('Book again');
    await pressButton('Book · GH₵6');

    expect(await screen.findByText('Waiting for Esi')).toBeOnTheScreen();
  });

  test('cannot confirm the new share with a second tap on Stop waiting', async () => {
    const { organiser, path } = await arrangeGroup();
    await renderRiderApp(app, { user: organiser, path });
    await pressButton('Go without Esi and Yaw');

    await pressButton('Stop waiting');

    expect(await screen.findByRole('button', { name: 'Confirm GH₵8' })).toBeDisabled();
  });

  test('stops waiting for an unanswered invite', async () => {
    const { organiser, esi, path } = await arrangeGroup();
    await acceptTestInvite(esi);
    await renderRiderApp(app, { user: organiser, path });

    await pressButton('Go without Yaw');
    await pressButton('Stop waiting');

    expect(await screen.findByText('No answer')).toBeOnTheScreen();
  });
});

describe('invitee', () => {
  async function openInvite() {
    const group = await arrangeGroup();
    const device = await renderRiderApp(app, { user: group.esi, path: `/invites/${group.esi.inviteId}` });
    await screen.findByText('Your share is GH₵4');
    return { ...group, device };
  }

  test('sees the most that the share can become', async () => {
    await openInvite();

    expect(screen.getByText('If others drop out, it can rise to GH₵6 at most.')).toBeOnTheScreen();
  });

  test('accepts with their own payment method', async () => {
    const { esi } = await openInvite();
    await grantTestPass(app, esi, { rideCount: 3 });
    await selectPaymentMethod('Pass');

    await pressButton('Accept · GH₵0');

    expect(await screen.findByText('Accepted · Pass')).toBeOnTheScreen();
  });

  test('sees why an invite cannot be accepted', async () => {
    const { esi } = await openInvite();
    await createTestBooking(app, esi);

    await pressButton('Accept · GH₵4');

    expect(await screen.findByText(/^You already have a ride in progress/)).toBeOnTheScreen();
  });

  test('declines after a confirmation', async () => {
    const { organiser, booking } = await openInvite();

    await pressButton('Decline');
    await pressButton('Yes, decline');

    await screen.findByText('Invite declined');
    expect((await fetchGroup(organiser, booking)).members[0]?.status).toBe('declined');
  });

  test('is told of a decline whose response was lost', async () => {
    const { device } = await openInvite();
    await pressButton('Decline');
    device.network.dropNextResponse('POST /api/group-invites/:id/decline');

    await pressButton('Yes, decline');

    expect(await screen.findByText('Invite declined')).toBeOnTheScreen();
  });

  test('sees the invite expire', async () => {
    await openInvite();

    await advanceClock(app, 3 * MINUTE_MS);

    expect(await screen.findByText('This invite has expired')).toBeOnTheScreen();
  });

  test('sees that the organiser cancelled', async () => {
    const { organiser, booking } = await openInvite();

    await cancelTestBooking(organiser, booking);

    expect(await screen.findByText('This ride was cancelled')).toBeOnTheScreen();
  });

  test('who left is told so at the address of the booking', async () => {
    const { esi, path } = await arrangeGroup({ leadTimeMs: HOUR_MS });
    await acceptTestInvite(esi);
    await declineTestInvite(esi);

    await renderRiderApp(app, { user: esi, path });

    expect(await screen.findByText('You left this group')).toBeOnTheScreen();
  });

  test('has a usable pass selected', async () => {
    const { esi } = await openInvite();

    await grantTestPass(app, esi, { rideCount: 3 });

    expect(await screen.findByRole('button', { name: 'Accept · GH₵0' })).toBeOnTheScreen();
  });

  test('withdraws from a scheduled group', async () => {
    const { organiser, booking, esi, yaw, path } = await arrangeGroup({ leadTimeMs: HOUR_MS });
    await Promise.all([acceptTestInvite(esi), acceptTestInvite(yaw)]);
    await renderRiderApp(app, { user: esi, path });

    await pressButton('Leave group');
    await pressButton('Yes, leave');

    await screen.findByText('You left the group');
    expect((await fetchGroup(organiser, booking)).members[0]?.status).toBe('withdrawn');
  });
});

test('a member of a cancelled group books again for one seat', async () => {
  const { organiser, booking, esi, path } = await arrangeGroup();
  await acceptTestInvite(esi);
  await cancelTestBooking(organiser, booking);
  await renderRiderApp(app, { user: esi, path });

  await pressButton('Book again');

  expect(await screen.findByRole('button', { name: 'Book · GH₵8' })).toBeOnTheScreen();
});

test('the organiser goes without a member who is on an earlier trip', async () => {
  const { organiser, esi, yaw, path } = await arrangeGroup({ leadTimeMs: 30 * MINUTE_MS });
  await Promise.all([acceptTestInvite(esi), acceptTestInvite(yaw)]);
  await startTestTrip(app, await createTestDriver(app), await createTestBooking(app, esi));
  await advanceClock(app, 20 * MINUTE_MS);
  await renderRiderApp(app, { user: organiser, path });

  await pressButton('Go without Esi');
  await pressButton('Stop waiting');

  expect(await screen.findByText('Your share is now GH₵6')).toBeOnTheScreen();
});
