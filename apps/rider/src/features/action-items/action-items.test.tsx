import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import {
  buildBookingView,
  buildCancelledBookingView,
  buildCompletedBookingView,
  VIEW_CAMPUS,
} from '@campus-ride/test-support/booking-views';
import { completeTestRide, createTestBooking, type TestBookingOptions } from '@campus-ride/test-support/bookings';
import { createTestGroup, declineTestInvite } from '@campus-ride/test-support/groups';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { reportFirstSms } from '@campus-ride/test-support/sms-reports';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';
import { RECENT_BOOKINGS_KEY } from '../bookings/booking-cache';
import { EndedRideBanners } from '../bookings/ended-ride-banners';
import { composeGuestSms } from '../guests/compose-guest-sms';

async function setUpRider() {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  return { app, rider, openApp: (path = '/') => renderRiderApp(app, { user: rider, path }) };
}

function renderEndedRide(booking: Booking) {
  return renderSignedIn(<EndedRideBanners />, { cachedQuery: { queryKey: RECENT_BOOKINGS_KEY, data: [booking] } });
}

describe('a ride that ends while it is minimised', () => {
  async function endMinimisedRide(options?: TestBookingOptions) {
    const { app, rider, openApp } = await setUpRider();
    await creditTestWallet(app, rider, 2000);
    await openApp();
    await completeTestRide(app, await createTestBooking(app, rider, options));
  }

  test('shows the cash to pay', async () => {
    await renderEndedRide(buildCompletedBookingView({ charge: { status: 'cashDue' } }));

    expect(screen.getByText('Pay GH₵8 in cash')).toBeOnTheScreen();
  });

  test('says that it found no driver', async () => {
    await renderEndedRide(buildCancelledBookingView({ status: 'noDriver', cancellationReason: null }));

    expect(screen.getByText('No driver · Today, 9:41 am')).toBeOnTheScreen();
  });

  test('is not shown if the rider cancelled it', async () => {
    await renderEndedRide(buildCancelledBookingView({ cancellationReason: 'rider' }));

    expect(screen.queryByText('Your ride to Main Library')).toBeNull();
  });

  test('offers its receipt', async () => {
    await endMinimisedRide({ paymentMethod: 'wallet' });

    await pressButton('Your ride to Main Library, GH₵7 · Wallet · Today, 9:41 am, Receipt');

    expect(await screen.findByText('Paid from wallet · GH₵13 left')).toBeOnTheScreen();
  });

  test('leaves Home once its receipt was seen', async () => {
    await endMinimisedRide();
    await pressButton(/^Pay GH₵8 in cash/);

    await pressButton('Done');

    await screen.findByText('Where to?');
    expect(screen.queryByText('Pay GH₵8 in cash')).toBeNull();
  });

  test('can be dismissed', async () => {
    await endMinimisedRide();

    await pressButton('Dismiss: Pay GH₵8 in cash');

    expect(screen.queryByText('Pay GH₵8 in cash')).toBeNull();
  });
});

describe.each(['/', '/rides'])('the list of action items at %s', (path) => {
  test('includes a share that the organiser must confirm', async () => {
    const { app, rider, openApp } = await setUpRider();
    await createTestBooking(app, rider, { leadTimeMs: HOUR_MS });
    const { yaw } = await createTestGroup(app, rider, { leadTimeMs: 3 * HOUR_MS });
    await declineTestInvite(yaw);
    await openApp(path);

    await pressButton('Your share is now GH₵6, Confirm by 12:36 pm to keep the ride to Main Library, Review');

    expect(await screen.findByRole('button', { name: 'Confirm GH₵6' })).toBeOnTheScreen();
  });

  test('includes a pending invite with its time', async () => {
    const { app, rider } = await setUpRider();
    const { esi } = await createTestGroup(app, rider, { leadTimeMs: 24 * HOUR_MS });

    await renderRiderApp(app, { user: esi, path });

    expect(await screen.findByText('Tomorrow, 9:41 am Main Library · GH₵4')).toBeOnTheScreen();
  });
});

test('offers a top-up for a wallet ride that will be cash', async () => {
  const { app, rider, openApp } = await setUpRider();
  await createTestBooking(app, rider, { paymentMethod: 'wallet', leadTimeMs: 3 * HOUR_MS });
  await openApp();

  await pressButton('Your wallet is too low, Your ride to Main Library will be GH₵7 in cash, Top up');

  expect(await screen.findByRole('button', { name: 'Top up GH₵10' })).toBeOnTheScreen();
});

test('lets the booker send the details when the SMS to a guest fails', async () => {
  const app = await startTestApp();
  const guest = { name: 'Kofi Boateng', phone: '+233201112222' };
  const { rider, booking } = await createMatchedRide(app, { guest });
  await reportFirstSms(app, guest.phone, 'failed');
  const device = await renderRiderApp(app, { user: rider });

  await pressButton(/^We couldn’t text Kofi/);

  expect(device.smsComposer.messages).toEqual([
    { phone: guest.phone, text: expect.stringContaining(`AS 4821-24. Pickup code: ${booking.pickupCode}.`) },
  ]);
});

test.each([
  { campusId: VIEW_CAMPUS.id, expectedName: 'Pin near Main Library' },
  { campusId: 'previous-campus', expectedName: 'Dropped pin' },
])('the booker’s SMS to a guest names a saved pin on $campusId "$expectedName"', ({ campusId, expectedName }) => {
  const dropOff = { kind: 'pin', pinId: 'pin', name: 'Esi’s room', lat: 7.42, lng: -0.36 } as const;

  const text = composeGuestSms(VIEW_CAMPUS, buildBookingView({ campusId, dropOff }));

  expect(text).toContain(`from Unity Hall to ${expectedName}.`);
});

test('tells the booker when a cancellation does not reach the guest', async () => {
  const guest = { name: 'Kofi Boateng', phone: '+233201112222' };

  await renderEndedRide(buildCancelledBookingView({ guest, hasGuestSmsFailed: true }));

  expect(screen.getByText('Tell them that the ride is off')).toBeOnTheScreen();
});
