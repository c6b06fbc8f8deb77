import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import { notifyUser, type NotificationContent } from '@campus-ride/server/features/notifications/notify-user';
import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { arriveAtTestPickup } from '@campus-ride/test-support/drivers';
import { createFakeDevice, type FakeDevice } from '@campus-ride/test-support/native/fake-device';
import { advanceAppTime, pressButton, setAppState } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { act, screen, waitFor } from '@testing-library/react-native';

const PUSH_TOKEN = 'ExponentPushToken[rider-phone]';

let app: TestApp;
let rider: TestUser;
let device: FakeDevice;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app);
  device = createFakeDevice();
});

async function openApp(path = '/account/notifications') {
  await renderRiderApp(app, { user: rider, device, path });
  await screen.findByText('Notifications');
}

function notifyRider(overrides: Partial<NotificationContent> = {}) {
  const content = {
    kind: 'walletUpdate',
    title: 'Refund received',
    body: 'GH₵7 is back in your wallet.',
    target: { type: 'wallet' },
  } as const;
  return runInTransaction(app.context, (transaction) =>
    notifyUser(transaction, rider.id, { ...content, ...overrides }),
  );
}

async function openAppWithPushToken() {
  device.notifications.pushToken = PUSH_TOKEN;
  await openApp();
  await waitFor(async () =>
    expect(await app.context.database.selectFrom('pushTokens').select('id').execute()).toHaveLength(1),
  );
}

describe('list', () => {
  test('shows an empty state', async () => {
    await openApp();

    expect(await screen.findByText('Nothing new')).toBeVisible();
  });

  test('adds a notification that arrives while it is open', async () => {
    await openApp();

    await notifyRider();

    expect(
      await screen.findByRole('button', { name: 'New. Refund received. GH₵7 is back in your wallet. Today, 9:41 am' }),
    ).toBeVisible();
  });

  test('omits a notification for the driver app', async () => {
    await notifyRider({ title: 'Rider cancelled', target: { type: 'drive' } });
    await notifyRider();

    await openApp();

    await screen.findByText('Refund received');
    expect(screen.queryByText('Rider cancelled')).toBeNull();
  });

  test('puts a badge on the Account tab while one is unread', async () => {
    await renderRiderApp(app, { user: rider, device });

    await notifyRider();

    expect(await screen.findByRole('tab', { name: 'Account, new notifications' })).toBeOnTheScreen();
  });

  test('clears the badge on Account once the list was seen', async () => {
    await notifyRider();
    await openApp('/account');
    await pressButton('Notifications, new');
    await screen.findByText('Refund received');

    await pressButton('Back');

    await screen.findByText('Settings');
    await waitFor(() => expect(screen.queryByText('New')).toBeNull());
  });

  test('opens the target of a pressed row', async () => {
    await notifyRider();
    await openApp();

    await pressButton(/Refund received/);

    expect(await screen.findByRole('tab', { name: 'Wallet', selected: true })).toBeVisible();
  });
});

describe('delivery', () => {
  test('pushes to the token that the app registered', async () => {
    await openAppWithPushToken();

    await notifyRider();
    await runDueJobs(app);

    expect(app.pushSender.messages).toMatchObject([{ token: PUSH_TOKEN, title: 'Refund received' }]);
  });

  test('displays the socket message in the foreground', async () => {
    await openAppWithPushToken();

    await notifyRider();

    await waitFor(() => expect(device.notifications.shownNotifications).toMatchObject([{ title: 'Refund received' }]));
  });

  test('hides a foreground push while the socket is live', async () => {
    device.notifications.isForegroundPushVisible = true;

    await openAppWithPushToken();

    expect(device.notifications.isForegroundPushVisible).toBe(false);
  });

  test('displays a foreground push while the socket is down', async () => {
    await openAppWithPushToken();

    device.network.areSocketsSilent = true;
    await advanceAppTime(15_000);

    expect(device.notifications.isForegroundPushVisible).toBe(true);
  });

  test('leaves the background notification to the push', async () => {
    await openAppWithPushToken();
    await setAppState('background');

    await notifyRider();

    await screen.findByText('Refund received');
    expect(device.notifications.shownNotifications).toEqual([]);
  });

  test('displays the socket message in the background when push is unavailable', async () => {
    await openApp();
    await setAppState('background');

    await notifyRider();

    await waitFor(() => expect(device.notifications.shownNotifications).toHaveLength(1));
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByRole('button', { name: 'Continue with email' });
  }

  test('removes the notifications that the phone still shows', async () => {
    await openApp('/account');
    await notifyRider();
    await waitFor(() => expect(device.notifications.shownNotifications).toHaveLength(1));

    await signOut();

    expect(device.notifications.shownNotifications).toEqual([]);
  });

  test('unregisters the push token when the connection returns', async () => {
    device.notifications.pushToken = PUSH_TOKEN;
    await openApp('/account');
    await act(() => device.network.setMode('offline'));
    jest.spyOn(device.notifications, 'unregisterPush').mockRejectedValueOnce(new Error('Firebase is unreachable'));
    device.errorReporter.reportError.mockReturnValue();
    await signOut();

    await act(() => device.network.setMode('online'));

    await waitFor(() => expect(device.notifications.pushToken).toBeNull());
  });
});

describe('permission', () => {
  beforeEach(() => {
    device.notifications.permission = 'undetermined';
  });

  test('is not requested at launch', async () => {
    await openApp();

    expect(await screen.findByText('Turn on notifications')).toBeVisible();
  });

  test('is requested after the first booking', async () => {
    await openApp();
    await screen.findByText('Turn on notifications');

    await createTestBooking(app, rider);

    await waitFor(() => expect(device.notifications.permission).toBe('granted'));
  });
});

describe('press', () => {
  test('opens the Routines list', async () => {
    await openApp('/account');

    await act(() => device.notifications.pressNotification({ type: 'routines' }));

    expect(await screen.findByRole('tab', { name: 'Routines', selected: true })).toBeVisible();
  });

  test('opens the booking when it launches the app', async () => {
    const booking = await createTestBooking(app, rider, { leadTimeMs: 3 * HOUR_MS });
    device.notifications.launchTarget = { type: 'booking', id: booking.id };

    await renderRiderApp(app, { user: rider, device });

    expect(await screen.findByRole('button', { name: /^Cancel/ })).toBeVisible();
  });

  test('opens its target in place of the active ride when it launches the app', async () => {
    await createTestBooking(app, rider);
    await renderRiderApp(app, { user: rider, device });
    await screen.findByRole('button', { name: /^Cancel/ });
    device.notifications.launchTarget = { type: 'wallet' };

    await renderRiderApp(app, { device });

    expect(await screen.findByRole('tab', { name: 'Wallet', selected: true })).toBeVisible();
  });
});

describe('acknowledgement', () => {
  async function expectAcknowledged(kind: string) {
    const query = app.context.database.selectFrom('notifications').select('isDelivered').where('kind', '=', kind);
    await waitFor(async () => expect(await query.execute()).toEqual([{ isDelivered: true }]));
  }

  test('covers a time-critical notification that arrives by socket', async () => {
    const ride = await createMatchedRide(app);
    await renderRiderApp(app, { user: ride.rider, path: '/account' });
    await expectAcknowledged('driverArriving');

    await arriveAtTestPickup(ride.driver, ride.booking);

    await expectAcknowledged('driverArrived');
  });

  test('covers a notification from before the app was opened', async () => {
    const ride = await createMatchedRide(app);

    await renderRiderApp(app, { user: ride.rider, path: '/account' });

    await expectAcknowledged('driverArriving');
  });
});
