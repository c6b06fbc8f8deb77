import { listSavedTripsEndpoint } from '@campus-ride/domain/saved-trips/endpoints';
import { buildCompletedBookingView } from '@campus-ride/test-support/booking-views';
import {
  completeTestRide,
  createTestBooking,
  fetchBooking,
  type TestBookingOptions,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { renderWithDevice } from '@campus-ride/test-support/native/render-with-device';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { selectRadio } from '@campus-ride/test-support/native/trip-options-screen';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { screen } from '@testing-library/react-native';
import { formatDebtSummary } from '../debts/format-debt';
import { composeReceiptText } from './compose-receipt-text';
import { DriverRating } from './driver-rating';
import { FareBreakdown } from './fare-breakdown';
import { formatRefund } from './format-refund';
import { ReceiptBanners } from './receipt-banners';
import { ReceiptHeader } from './receipt-header';

test('the total of two debts is not attributed to one ride', () => {
  const debts = [{ destinationName: 'Main Library' }, { destinationName: 'Unity Hall' }];

  expect(formatDebtSummary(debts)).toBe('2 unpaid amounts');
});

describe('the wording of a receipt', () => {
  test('says that staff started the trip', async () => {
    await renderWithDevice(<ReceiptBanners booking={buildCompletedBookingView({ isStartedByStaff: true })} />);

    expect(screen.getByText('Campus staff started this trip without the pickup code')).toBeOnTheScreen();
  });

  test.each([
    ['Pay Kwame in cash', ReceiptHeader],
    [/wallet was too low/, ReceiptBanners],
  ])('says "%s" when the wallet was too low at drop-off', async (expectedText, Component) => {
    const booking = buildCompletedBookingView({ charge: { status: 'cashDue', isCashFallback: true } });

    await renderWithDevice(<Component booking={booking} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('identifies the car', async () => {
    await renderWithDevice(<DriverRating booking={buildCompletedBookingView()} />);

    expect(screen.getByText('White Toyota Vitz · AS 4821-24')).toBeOnTheScreen();
  });

  test('says that a ride was refunded', async () => {
    const booking = buildCompletedBookingView({ charge: { refundedPesewas: 800, isRefunded: true } });

    await renderWithDevice(<ReceiptBanners booking={booking} />);

    expect(screen.getByText('This ride was refunded to your wallet.')).toBeOnTheScreen();
  });

  test.each([
    [{ amountDuePesewas: 0, refundedPesewas: 0, isBundleRideRestored: true }, 'This ride is back in your bundle.'],
    [{ amountDuePesewas: 800, refundedPesewas: 300, isBundleRideRestored: false }, 'GH₵3 was refunded to your wallet.'],
    [
      { amountDuePesewas: 600, refundedPesewas: 600, isBundleRideRestored: true },
      'GH₵6 was refunded to your wallet, and the ride is back in your bundle.',
    ],
  ])('describes the refund %j', (charge, expected) => {
    expect(formatRefund(charge)).toBe(expected);
  });

  test('shows the support reference', async () => {
    await renderWithDevice(<FareBreakdown booking={buildCompletedBookingView()} />);

    expect(screen.getByLabelText('Reference, R-7K3M9Q')).toBeOnTheScreen();
  });

  test('shows which seats a pass covered', async () => {
    const charge = { paymentMethod: 'pass', sharePesewas: 1200, passCoverPesewas: 800, amountDuePesewas: 400 } as const;
    const booking = buildCompletedBookingView({ seatCount: 2, baseFarePesewas: 1200, farePesewas: 1200, charge });

    await renderWithDevice(<FareBreakdown booking={booking} />);

    expect(screen.getByLabelText('Pass covered 1 of 2 seats, −GH₵8')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, GH₵4')).toBeOnTheScreen();
  });

  test.each(['atDestination', 'early'])('shares no pin label when dropOffOutcome is %s', (dropOffOutcome) => {
    const dropOff = { kind: 'pin', pinId: 'pin', name: 'Kofi’s room', lat: 7.42, lng: -0.36 } as const;

    const text = composeReceiptText(buildCompletedBookingView({ dropOff, dropOffOutcome }));

    expect(text).toContain('a pinned location');
    expect(text).not.toContain('Kofi’s room');
  });
});

describe('the receipt screen', () => {
  let app: TestApp;
  let rider: TestUser;

  beforeEach(async () => {
    app = await startTestApp();
    rider = await createTestRider(app);
  });

  async function openReceipt(options?: TestBookingOptions) {
    const booking = await completeTestRide(app, await createTestBooking(app, rider, options));
    const device = await renderRiderApp(app, { user: rider, path: `/bookings/${booking.id}` });
    await screen.findByText('You’ve arrived');
    return { booking, device };
  }

  test('shows the balance left after a wallet ride', async () => {
    await creditTestWallet(app, rider, 2000);

    await openReceipt({ paymentMethod: 'wallet' });

    expect(screen.getByText('Paid from wallet · GH₵13 left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wallet discount, −GH₵1')).toBeOnTheScreen();
  });

  describe('an unpaid fare', () => {
    test('is settled from the banner on Home', async () => {
      await creditTestWallet(app, rider, 2000);
      await createUnpaidRide(app, rider);
      await renderRiderApp(app, { user: rider });

      await pressButton(/^You owe GH₵8, Unpaid ride to Main Library/);
      await pressButton('Pay GH₵8 from wallet');

      expect(await screen.findByText('All settled')).toBeOnTheScreen();
      expect(await fetchBalance(rider)).toBe(1200);
    });

    test('offers a top-up when the wallet is too low', async () => {
      await createUnpaidRide(app, rider);

      await renderRiderApp(app, { user: rider, path: '/debts' });

      expect(await screen.findByRole('button', { name: 'Top up to pay' })).toBeOnTheScreen();
    });

    test('is disputed from its receipt', async () => {
      const { booking } = await createUnpaidRide(app, rider);
      await renderRiderApp(app, { user: rider, path: `/bookings/${booking.id}` });

      await pressButton(/Your driver says this wasn’t paid/);
      await pressButton('Dispute this');
      await enterText('What happened?', 'I paid with a GH₵10 note.');
      await pressButton('Send dispute');

      expect(await screen.findByText(/^You disputed this/)).toBeOnTheScreen();
    });
  });

  describe('rating', () => {
    test('stores the rating', async () => {
      const { booking } = await openReceipt();

      await selectRadio('4 stars');
      await screen.findByText('Thanks for rating Kwame');

      expect(await fetchBooking(rider, booking)).toMatchObject({ starCount: 4 });
    });

    test('shows no failure when only the response is lost', async () => {
      const { device } = await openReceipt();
      device.network.dropNextResponse('PUT /api/bookings/:id/rating');

      await selectRadio('4 stars');

      await screen.findByText('Thanks for rating Kwame');
      expect(screen.queryByText(/rating may not be saved/)).toBeNull();
    });

    test('clears a rating that was not stored', async () => {
      const { device } = await openReceipt();

      device.network.setMode('offline');
      await selectRadio('4 stars');
      await screen.findByText(/rating may not be saved/);

      expect(screen.getByRole('radio', { name: '4 stars' })).not.toBeChecked();
    });
  });

  test('saves the trip', async () => {
    await openReceipt();

    await pressButton('Save this trip');
    await screen.findByText('Trip saved');

    const savedTrips = await rider.api.request(listSavedTripsEndpoint, { querystring: { campusId: app.campusId } });
    expect(savedTrips).toMatchObject([{ pickup: { name: 'Unity Hall' }, dropOff: { name: 'Main Library' } }]);
  });

  describe('report a problem', () => {
    test('stores one report when it is resent after a lost response', async () => {
      const { booking, device } = await openReceipt();
      await pressButton('Report a problem');
      await enterText('What happened?', 'I left a blue umbrella.');
      device.network.dropNextResponse(`POST /api/bookings/${booking.id}/problem-reports`, 'failing');
      await pressButton('Send report');
      await screen.findByText(/^This may have gone through/);
      device.network.setMode('online');

      await pressButton('Send report');
      await screen.findByText('Report sent');

      const reports = await app.context.database.selectFrom('problemReports').selectAll().execute();
      expect(reports).toMatchObject([{ category: 'lostItem', description: 'I left a blue umbrella.' }]);
    });

    test('asks for a description', async () => {
      await openReceipt();
      await pressButton('Report a problem');

      await pressButton('Send report');

      expect(await screen.findByText('Tell us what happened.')).toBeOnTheScreen();
    });

    test('does not offer to discard a report that is being sent', async () => {
      const { device } = await openReceipt();
      await pressButton('Report a problem');
      await enterText('What happened?', 'I left a blue umbrella.');
      device.network.setMode('unresponsive');
      await pressButton('Send report');

      await pressButton('Back');

      expect(await screen.findByText('Leave before it’s confirmed?')).toBeOnTheScreen();
    });

    test('asks before discarding typed text', async () => {
      await openReceipt();
      await pressButton('Report a problem');
      await enterText('What happened?', 'I left a blue umbrella.');

      await pressButton('Back');

      expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    });
  });

  describe('low rating', () => {
    test('stores what went wrong', async () => {
      const { booking } = await openReceipt();

      await selectRadio('3 stars');
      await selectRadio('Late pickup');

      expect(await fetchBooking(rider, booking)).toMatchObject({ starCount: 3, ratingReason: 'latePickup' });
    });

    test('withdraws the question when the rating rises to 4 stars', async () => {
      await openReceipt();
      await selectRadio('2 stars');
      await selectRadio('Late pickup');

      await selectRadio('4 stars');

      expect(screen.queryByText('What went wrong?')).toBeNull();
    });
  });

  describe('sharing', () => {
    test('shares the trip and its fare, without the wallet’s balance', async () => {
      await creditTestWallet(app, rider, 2000);
      const { booking, device } = await openReceipt({ paymentMethod: 'wallet' });

      await pressButton('Share receipt');

      expect(device.shareSheet.shareText.mock.calls[0][0].replaceAll('\u00a0', ' ').split('\n')).toEqual([
        'Campus Ride receipt',
        'Mon 11 Jan 2027, 9:41 am',
        'From: Unity Hall',
        'To: Main Library',
        'Driver: Kwame, White Toyota Vitz AS 4821-24',
        'Shared · 1 seat · 2.1 km: GH₵8',
        'Wallet discount: −GH₵1',
        'Total: GH₵7',
        `Reference: ${booking.supportReference}`,
        'Paid from wallet',
      ]);
    });
  });
});
