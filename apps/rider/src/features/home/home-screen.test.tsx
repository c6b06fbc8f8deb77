import { HOUR_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { createTestGroup } from '@campus-ride/test-support/groups';
import { advanceAppTime, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { chooseLocation, createDeviceAt } from '@campus-ride/test-support/native/trip-plan-screens';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function setUpRider(position = SAMPLE_POSITIONS.nearUnityHall) {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  const device = createDeviceAt(position);
  return { app, rider, device, openApp: (path = '/') => renderRiderApp(app, { user: rider, path, device }) };
}

describe('without a ride', () => {
  test('shows each car that is on duty', async () => {
    const { app, openApp } = await setUpRider();
    await createTestDriver(app);
    await createTestDriver(app, { plate: 'GR 1000-25', isOnDuty: false });

    await openApp();

    expect(await screen.findAllByTestId('car-marker')).toHaveLength(1);
  });

  test('replaces the no-drivers notice when a car goes on duty', async () => {
    const { app, openApp } = await setUpRider();
    await openApp();
    await screen.findByText('No drivers nearby');

    await createTestDriver(app);
    await advanceAppTime(5 * SECOND_MS);

    await screen.findByTestId('car-marker');
    expect(screen.queryByText('No drivers nearby')).not.toBeOnTheScreen();
  });

  test('shows the walking time to the nearest stop', async () => {
    const { openApp } = await setUpRider();

    await openApp();

    expect(await screen.findByText('1 min walk', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('shows the wallet balance', async () => {
    const { app, rider, openApp } = await setUpRider();
    await creditTestWallet(app, rider, 2000);

    await openApp();

    expect(await screen.findByRole('button', { name: 'Wallet balance GH₵20' })).toBeOnTheScreen();
  });

  test('shows the earliest upcoming booking', async () => {
    const { app, rider, openApp } = await setUpRider();
    await createTestBooking(app, rider, { leadTimeMs: 48 * HOUR_MS });
    await createTestBooking(app, rider, { leadTimeMs: 24 * HOUR_MS, dropOff: 'Engineering' });

    await openApp();

    expect(await screen.findByText('Tomorrow, 9:41 am · Engineering')).toBeOnTheScreen();
  });

  test('shows a pending group invite', async () => {
    const app = await startTestApp();
    const { esi } = await createTestGroup(app, await createTestRider(app, { name: 'Abena Osei' }));

    await renderRiderApp(app, { user: esi });

    expect(await screen.findByRole('button', { name: /^Abena invited you to a ride, Leaving now/ })).toBeOnTheScreen();
  });

  test('a double tap opens one stop chooser', async () => {
    const { openApp } = await setUpRider();
    await openApp();
    const button = await screen.findByRole('button', { name: 'Where to?' });

    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });

    expect(await screen.findAllByText('Plan your ride', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('Later asks for a pickup time once the stops are chosen', async () => {
    const { openApp } = await setUpRider();
    await openApp();

    await pressButton('Later');
    await screen.findByRole('button', { name: /^Pickup: Unity Hall/ });
    await chooseLocation('Destination', 'Main Library');

    expect(await screen.findByRole('heading', { name: 'Book ahead' })).toBeOnTheScreen();
  });
});

describe('with a ride in progress', () => {
  async function setUpActiveRide() {
    const { app, rider, openApp } = await setUpRider();
    const driver = await createTestDriver(app);
    await createTestBooking(app, rider);
    await acceptTestOffer(app, driver);
    return openApp;
  }

  test('reopening the app returns to the ride', async () => {
    const openApp = await setUpActiveRide();

    await openApp();

    expect(await screen.findByRole('button', { name: 'Call driver' })).toBeOnTheScreen();
  });

  test('Home offers SOS once the ride is minimised', async () => {
    const openApp = await setUpActiveRide();
    await openApp();

    await screen.findByRole('button', { name: 'Call driver' });
    await pressButton('Back');

    await screen.findByRole('button', { name: 'Kwame is on the way, AS 4821-24 · Unity Hall' });
    expect(screen.getByRole('button', { name: /SOS/ })).toBeOnTheScreen();
  });

  test('a deep link is not replaced by the ride', async () => {
    const openApp = await setUpActiveRide();

    await openApp('/rides');

    await screen.findByText(/Kwame is on the way/);
    expect(screen.queryByRole('button', { name: 'Call driver' })).not.toBeOnTheScreen();
  });
});

describe('without a map', () => {
  async function openWithSaveData(position?: typeof SAMPLE_POSITIONS.accra) {
    const { app, device, openApp } = await setUpRider(position);
    await createTestDriver(app);
    device.cache.write('settings.saveData', 'true');
    await openApp();
    await screen.findByText(/1 car nearby/);
    return device;
  }

  test('Save data gives the pickup ETA as text', async () => {
    await openWithSaveData();

    expect(await screen.findByText('1 car nearby · Pickup in 2 min')).toBeOnTheScreen();
  });

  test('a position far from the campus is ignored', async () => {
    await openWithSaveData(SAMPLE_POSITIONS.accra);

    await pressButton('Turn off');

    expect(await screen.findByTestId('map-view')).toHaveProp(
      'initialRegion',
      expect.objectContaining({ latitude: expect.closeTo(7.42, 1) as number }),
    );
  });

  test('Save data downloads no map', async () => {
    const device = await openWithSaveData();

    expect(device.network.requests).not.toContainEqual(expect.stringContaining('/map'));
  });

  test('a stop in the list opens Trip options', async () => {
    await openWithSaveData();
    await screen.findByText(/Pickup in 2 min/);

    await pressButton('Botanic Garden, Independence Avenue');

    expect(await screen.findByText('2.0 km · Short trip')).toBeOnTheScreen();
  });

  test('a failed download can be retried', async () => {
    const { app, device, openApp } = await setUpRider();
    device.network.failingRequests.add(`GET /api/campuses/${app.campusId}/map`);
    await openApp();
    await screen.findByText('The map didn’t load');
    device.network.failingRequests.clear();

    await pressButton('Reload map');

    expect(await screen.findByTestId('map-view')).toBeOnTheScreen();
  });
});
