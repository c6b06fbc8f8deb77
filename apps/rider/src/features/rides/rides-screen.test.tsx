import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  createTestPinLocation,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const PAGE_SIZE = 20;

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
});

test('gives the book-ahead price when nothing is booked', async () => {
  await renderRiderApp(app, { user: rider, path: '/rides' });

  expect(await screen.findByText('Book 2 hours ahead and a short shared ride costs GH₵7.')).toBeOnTheScreen();
});

test('removes an upcoming booking once it is cancelled', async () => {
  await createTestBooking(app, rider, { leadTimeMs: 3 * HOUR_MS });
  await renderRiderApp(app, { user: rider, path: '/rides' });

  await pressButton('Cancel ride');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Nothing booked yet')).toBeOnTheScreen();
});

test('opens the receipt of a past ride', async () => {
  await completeTestRide(app, await createTestBooking(app, rider));
  await renderRiderApp(app, { user: rider, path: '/rides' });

  await fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));
  await pressButton('Main Library, Today, 9:41 am, GH₵8 · Cash');

  expect(await screen.findByLabelText('Total, GH₵8')).toBeOnTheScreen();
});

test('draws the route of the latest past ride', async () => {
  await completeTestRide(app, await createTestBooking(app, rider));

  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

  expect(screen.getByText('© OpenStreetMap', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('draws no map for a past group ride whose route was erased', async () => {
  const pickup = await createTestPinLocation(app, rider, 'My hostel');
  const { esi } = await createTestGroup(app, rider, { pickup, leadTimeMs: 3 * HOUR_MS });
  await acceptTestInvite(esi);
  await rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 0, payoutPhone: rider.phone } });

  await renderRiderApp(app, { user: esi, path: '/rides?tab=past' });

  expect(screen.getByText('Removed location')).toBeOnTheScreen();
  expect(screen.queryByText('© OpenStreetMap', { includeHiddenElements: true })).toBeNull();
});

test('opens Trip options with the options of a past ride', async () => {
  await completeTestRide(app, await createTestBooking(app, rider, { isShared: false }));
  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

  await pressButton('Rebook the trip to Main Library');

  expect(await screen.findByRole('button', { name: 'Book · GH₵14' })).toBeOnTheScreen();
});

test('does not offer to rebook a guest’s ride', async () => {
  const guest = { name: 'Esi Boateng', phone: '+233245550199' };
  await cancelTestBooking(rider, await createTestBooking(app, rider, { guest }));

  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });

  await screen.findByRole('button', { name: /^Main Library/ });
  expect(screen.queryByRole('button', { name: /^Rebook/ })).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  const destinations = ['Sports Field', ...Array<string>(PAGE_SIZE).fill('Main Library')];
  for (const dropOff of destinations) {
    await cancelTestBooking(rider, await createTestBooking(app, rider, { dropOff }));
    await app.jobClock.setTime(app.jobClock.now() + HOUR_MS);
  }
  await renderRiderApp(app, { user: rider, path: '/rides?tab=past' });
  await screen.findByRole('button', { name: 'Main Library, Today, 5:41 am, Cancelled' });

  await fireEvent(screen.getByTestId('paged-list'), 'endReached');

  // Without native layout events, a virtualised list renders only its first rows.
  await waitFor(() => expect(screen.getByTestId('paged-list').props.data.at(-1).dropOff.name).toBe('Sports Field'));
});

test('opens a listed booking on a cold start offline', async () => {
  await createTestBooking(app, rider, { leadTimeMs: 3 * HOUR_MS });
  const device = await renderRiderApp(app, { user: rider, path: '/rides' });
  await screen.findByText('Today, 12:41 pm');
  device.network.setMode('offline');
  await renderRiderApp(app, { device, path: '/rides' });

  await pressButton(/^Today, 12:41 pm/);

  expect(await screen.findByText('Booked. Your fare is fixed.')).toBeOnTheScreen();
});
