import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { chooseLocation, createDeviceAt } from '@campus-ride/test-support/native/trip-plan-screens';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openStopChooser(device = createDeviceAt(), path = '/plan') {
  const app = await startTestApp();
  const rider = await createTestRider(app);
  await saveTestPin(app, rider, 'Linda’s hostel');
  await renderRiderApp(app, { user: rider, path, device });
  await screen.findByText('Plan your ride');
  return { app, device };
}

function createDeniedDevice() {
  const device = createFakeDevice();
  device.location.permission = 'denied';
  return device;
}

function findDefaultPickup() {
  return screen.findByRole('button', { name: 'Pickup: Unity Hall, 1 min walk' });
}

describe('the default pickup', () => {
  test('is the nearest stop', async () => {
    await openStopChooser();

    expect(await findDefaultPickup()).toBeOnTheScreen();
  });

  test('appears once the rider grants the location permission', async () => {
    const device = createDeviceAt();
    device.location.permission = 'undetermined';

    await openStopChooser(device);

    expect(await findDefaultPickup()).toBeOnTheScreen();
  });

  test('is not set far from the campus', async () => {
    await openStopChooser(createDeviceAt(SAMPLE_POSITIONS.accra));

    await chooseLocation('Destination', 'Main Library');

    expect(await screen.findByPlaceholderText('Where from?')).toBeOnTheScreen();
  });

  test('is not set from a position that was cached an hour ago', async () => {
    const device = createFakeDevice();
    device.location.setPosition(SAMPLE_POSITIONS.nearUnityHall, { ageMs: HOUR_MS });

    await openStopChooser(device);

    expect(screen.getByRole('button', { name: 'Pickup: Where from?' })).toBeOnTheScreen();
  });

  test('is cleared when it is chosen as the destination', async () => {
    await openStopChooser();
    await findDefaultPickup();

    await chooseLocation('Destination', 'Unity Hall');

    expect(await screen.findByPlaceholderText('Where from?')).toBeOnTheScreen();
  });

  test('can be submitted when the position arrives after the destination was chosen', async () => {
    const { device } = await openStopChooser(createFakeDevice());
    await chooseLocation('Destination', 'Main Library');
    await act(() => device.location.setPosition(SAMPLE_POSITIONS.nearUnityHall));

    await fireEvent(await screen.findByPlaceholderText('Unity Hall'), 'submitEditing');

    expect(await screen.findByText('2.1 km · Short trip')).toBeOnTheScreen();
  });

  test('can be replaced by another stop', async () => {
    await openStopChooser();
    await fireEvent.press(await findDefaultPickup());

    await chooseLocation('Pickup', 'Main Gate');

    expect(await screen.findByRole('button', { name: /^Pickup: Main Gate/ })).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('shows the driving distance to a stop found despite a typo', async () => {
    await openStopChooser();

    await enterText('Destination', 'livestok');

    expect(await screen.findByRole('button', { name: 'Livestock Farm, Farm Road, 5.0 km' })).toBeOnTheScreen();
  });

  test('includes the saved pins of the rider', async () => {
    await openStopChooser();

    await enterText('Destination', 'lindas');

    expect(await screen.findByRole('button', { name: 'Linda’s hostel, Your pin, 0.9 km' })).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await openStopChooser();

    await enterText('Destination', 'airport');

    expect(await screen.findByText('No stops match “airport”')).toBeOnTheScreen();
  });

  test('ranks a recent destination first', async () => {
    const app = await startTestApp();
    const rider = await createTestRider(app);
    await completeTestRide(app, await createTestBooking(app, rider));
    await renderRiderApp(app, { user: rider, path: '/plan' });
    await screen.findByText('Recent');

    await enterText('Destination', 'library');

    expect(screen.getAllByRole('button', { name: /Library,/ })[0]).toHaveAccessibleName(/^Main Library/);
  });

  test('is searchable after a cold start offline', async () => {
    const { app, device } = await openStopChooser();
    await act(() => device.network.setMode('offline'));
    await renderRiderApp(app, { path: '/plan', device });

    await enterText('Destination', 'botanic');

    expect(await screen.findByRole('button', { name: /^Botanic Garden/ })).toBeOnTheScreen();
  });
});

describe('a complete trip', () => {
  test('opens Trip options', async () => {
    await openStopChooser();
    await findDefaultPickup();

    await chooseLocation('Destination', 'Main Library');

    expect(await screen.findByText('2.1 km · Short trip')).toBeOnTheScreen();
  });

  test('takes the best match when the search is submitted', async () => {
    await openStopChooser();
    await findDefaultPickup();
    await enterText('Destination', 'farm');

    await fireEvent(screen.getByLabelText('Destination'), 'submitEditing');

    expect(await screen.findByText('5.0 km · Long trip')).toBeOnTheScreen();
  });
});

test('suggests a pickup once the rider turns on the device’s location', async () => {
  const device = createDeviceAt();
  device.location.isOn = false;
  await openStopChooser(device);

  await pressButton(/^Turn on your phone’s location/);
  await advanceAppTime(2000);

  expect(await findDefaultPickup()).toBeOnTheScreen();
});

describe('with location denied', () => {
  test('Drop pin is disabled', async () => {
    await openStopChooser(createDeniedDevice());

    expect(await screen.findByRole('button', { name: 'Drop pin, Needs your location' })).toBeDisabled();
  });

  test('a link to pin mode opens the stop list', async () => {
    await openStopChooser(createDeniedDevice(), '/pin');

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });

  test('two listed stops open Trip options', async () => {
    await openStopChooser(createDeniedDevice());

    await chooseLocation('Destination', 'Main Library');
    await chooseLocation('Pickup', 'Unity Hall');

    expect(await screen.findByText('2.1 km · Short trip')).toBeOnTheScreen();
  });
});
