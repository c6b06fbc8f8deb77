import {
  buildBookingView,
  buildCancelledBookingView,
  buildCompletedBookingView,
  VIEW_TIME,
} from '@campus-ride/test-support/booking-views';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { renderWithDevice } from '@campus-ride/test-support/native/render-with-device';
import { act, screen } from '@testing-library/react-native';
import { CancelBookingButton } from '../bookings/cancel-booking-button';
import { ReceiptHeader } from '../receipts/receipt-header';
import { ActiveRideDetails } from './active-ride-details';
import { describeRide } from './describe-ride';
import { describeOutcome } from './no-ride-screen';
import { RideHeadline } from './ride-headline';
import { ScheduledDetails } from './scheduled-details';

const RIDE = { etaSeconds: 120, isSharing: false, precedingPickupCount: 0, precedingDropOffCount: 0 };

test('says that others may join a shared booking in its own car', async () => {
  await renderWithDevice(<RideHeadline booking={buildBookingView({ matchKind: 'ownCar' })} />);

  expect(screen.getByText('Meet at Unity Hall · Your own car')).toBeOnTheScreen();
  expect(screen.getByText(/Others may join/)).toBeOnTheScreen();
});

test('says when the rider is pooled', async () => {
  await renderWithDevice(<RideHeadline booking={buildBookingView({ matchKind: 'pooled' })} />);

  expect(screen.getByText('Meet at Unity Hall · Sharing with another rider')).toBeOnTheScreen();
});

test('says that an earlier trip cancelled a scheduled ride', () => {
  const booking = buildCancelledBookingView({ cancellationReason: 'earlierRide' });

  expect(describeOutcome(booking).message).toBe('Your earlier ride hadn’t ended by the pickup time.');
});

test('tells a member that the organiser cancelled', () => {
  const booking = buildCancelledBookingView({ viewerRole: 'member', cancellationReason: 'rider' });

  expect(describeOutcome(booking).message).toBe('The organiser cancelled it for everyone.');
});

test('says when the search for a scheduled ride starts', async () => {
  await renderSignedIn(<ScheduledDetails booking={buildBookingView({ scheduledFor: '2027-01-11T12:41:00.000Z' })} />);

  expect(screen.getByText('We’ll look for a driver at 12:31 pm and let you know.')).toBeOnTheScreen();
});

test.each([
  { status: 'driverArriving', expectedCount: 1 },
  { status: 'onTrip', expectedCount: 0 },
])('has $expectedCount Cancel buttons in the status $status', async ({ status, expectedCount }) => {
  await renderWithDevice(
    <CancelBookingButton booking={buildBookingView({ status })} label="Cancel ride" variant="text" />,
  );

  expect(screen.queryAllByRole('button', { name: 'Cancel ride' })).toHaveLength(expectedCount);
});

test('keeps the booked time of a scheduled ride while the car approaches', () => {
  const { subtitle } = describeRide(buildBookingView({ scheduledFor: '2027-01-11T09:50:00.000Z' }), RIDE);

  expect(subtitle).toMatch(/^Booked for 9:50\sam · Meet at Unity Hall/);
});

describe('a claim that the position of the car does not support', () => {
  test('is worded as the driver’s for an arrival', () => {
    const booking = buildBookingView({
      arrivedAt: VIEW_TIME.toISOString(),
      noShowAllowedAt: '2027-01-11T09:44:00.000Z',
      isArrivalVerified: false,
    });

    expect(describeRide(booking, RIDE).title).toBe('Kwame says they’ve arrived');
  });

  test('is worded as the driver’s for a no-show', () => {
    const booking = buildCancelledBookingView({ cancellationReason: 'noShow', isArrivalVerified: false });

    expect(describeOutcome(booking).message).toMatch(/^The driver says they waited/);
  });

  test('replaces the ETA of a stalled driver', () => {
    expect(describeRide(buildBookingView({ isDriverStalled: true }), RIDE).title).toBe('Kwame isn’t getting closer');
  });

  test.each([
    { dropOffOutcome: 'early', expected: 'Dropped off near Great Hall' },
    { dropOffOutcome: 'unverified', expected: 'Kwame ended the ride' },
  ])('heads the receipt with "$expected"', async ({ dropOffOutcome, expected }) => {
    const booking = buildCompletedBookingView({ dropOffOutcome, endLocationText: 'near Great Hall' });

    await renderSignedIn(<ReceiptHeader booking={booking} />);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });
});

test.each([
  { trustedContact: { name: 'Mum', phone: '+233244000111' }, expected: 'You’re offline. SOS still works by text.' },
  { trustedContact: null, expected: 'You’re offline. This may be out of date.' },
])('reads "$expected" when trustedContact is $trustedContact', async ({ trustedContact, expected }) => {
  const booking = buildBookingView();
  const device = await renderSignedIn(<ActiveRideDetails booking={booking} driver={booking.driver} />, {
    profile: { trustedContact },
  });

  await act(() => device.network.setMode('offline'));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
