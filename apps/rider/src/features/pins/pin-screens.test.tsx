import { createStopLocation } from '@campus-ride/domain/campuses/trip-location';
import { listPinsEndpoint } from '@campus-ride/domain/pins/endpoints';
import { enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createDeviceAt, dragMapTo, startMapDrag } from '@campus-ride/test-support/native/trip-plan-screens';
import { saveTestPin } from '@campus-ride/test-support/pins';
import { SAMPLE_POSITIONS } from '@campus-ride/test-support/sample-positions';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, screen } from '@testing-library/react-native';
import { isTooClose } from './is-too-close';

describe('pin mode', () => {
  async function openPinMode(field: 'pickup' | 'dropOff' = 'dropOff') {
    const app = await startTestApp();
    const rider = await createTestRider(app);
    const device = await renderRiderApp(app, { user: rider, path: '/plan', device: createDeviceAt() });
    await screen.findByRole('button', { name: /^Pickup: Unity Hall/ });
    if (field === 'pickup') await pressButton(/^Pickup: Unity Hall/);
    await pressButton(/^Drop pin/);
    await screen.findByText('Pin near Unity Hall');
    await dragMapTo(SAMPLE_POSITIONS.nearGreatHall);
    await screen.findByRole('button', { name: 'Confirm pin', disabled: false });
    return { rider, device };
  }

  async function submitLabel(label: string) {
    await pressButton('Add label');
    await enterText('Label', label);
    await pressButton('Save and confirm');
  }

  test('a confirmed destination opens Trip options', async () => {
    await openPinMode();

    await pressButton('Confirm pin');

    expect(await screen.findByText('0.9 km · Short trip')).toBeOnTheScreen();
  });

  test('a confirmed pickup returns to the stop chooser', async () => {
    await openPinMode('pickup');

    await pressButton('Confirm pin');

    expect(await screen.findByRole('button', { name: /^Pickup: Pin near Great Hall/ })).toBeOnTheScreen();
  });

  test('a moving pin cannot be confirmed', async () => {
    await openPinMode();

    await startMapDrag();

    expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
  });

  test('the pin follows the last of two moves that end before a render', async () => {
    await openPinMode();

    await act(async () => {
      await dragMapTo(SAMPLE_POSITIONS.outsideMainGate);
      await dragMapTo(SAMPLE_POSITIONS.nearGreatHall);
    });

    expect(screen.getByText('Pin near Great Hall')).toBeOnTheScreen();
  });

  test('a pin far from a road is refused with the reason', async () => {
    await openPinMode();

    await dragMapTo(SAMPLE_POSITIONS.farFromRoads);

    expect(await screen.findByText(/within 150 m of a road/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
  });

  test('the locate button returns the pin to the rider', async () => {
    await openPinMode();

    await pressButton('Move the pin to me');

    expect(await screen.findByText('Pin near Unity Hall')).toBeOnTheScreen();
  });

  test('a pin beside the pickup cannot be confirmed', async () => {
    await openPinMode();

    await dragMapTo(SAMPLE_POSITIONS.nearUnityHall);

    expect(await screen.findByText('The pin is too close to your pickup.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
  });

  test('a label saves the pin', async () => {
    const { rider } = await openPinMode();

    await submitLabel('  Choir  practice ');

    await screen.findByText('Choose a ride');
    expect(await rider.api.request(listPinsEndpoint, {})).toMatchObject([
      { label: 'Choir practice', lat: 7.4184, lng: -0.3618 },
    ]);
  });

  test('a blank label is refused beside the field', async () => {
    await openPinMode();

    await submitLabel('   ');

    expect(await screen.findByText('Enter a label, like “My hostel”.')).toBeOnTheScreen();
  });

  test('a retry after a lost response saves one pin', async () => {
    const { rider, device } = await openPinMode();
    device.network.dropNextResponse('POST /api/pins', 'failing');
    await submitLabel('Choir practice');
    await screen.findByText(/^This may have gone through/);
    device.network.setMode('online');

    await pressButton('Save and confirm');

    await screen.findByText('Choose a ride');
    expect(await rider.api.request(listPinsEndpoint, {})).toHaveLength(1);
  });
});

describe('an unmoved pin', () => {
  async function openUnmovedPin(device = createDeviceAt()) {
    const app = await startTestApp();
    await renderRiderApp(app, { user: await createTestRider(app), path: '/plan', device });
    await screen.findByRole('button', { name: /^Pickup: Unity Hall/ });
    await pressButton(/^Drop pin/);
  }

  test('cannot be confirmed as the destination', async () => {
    await openUnmovedPin();

    expect(await screen.findByText('The pin is too close to your pickup.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm pin' })).toBeDisabled();
  });

  test('does not ask for a drag when Save data hides the map', async () => {
    const device = createDeviceAt();
    device.cache.write('settings.saveData', 'true');

    await openUnmovedPin(device);

    expect(await screen.findByText('The pin can’t be moved without the map')).toBeOnTheScreen();
    expect(screen.queryByText(/Drag the map/)).toBeNull();
  });
});

test.each([
  { isAtDefault: true, expected: true },
  { isAtDefault: false, expected: false },
])(
  'isTooClose is $expected 220 m from the nearest stop when isAtDefault is $isAtDefault',
  ({ isAtDefault, expected }) => {
    const stop = { id: 'stop', name: 'Unity Hall', lat: 7.42, lng: -0.36 };
    const position = { lat: 7.422, lng: -0.36 };

    expect(isTooClose({ position, isAtDefault }, createStopLocation(stop), [stop])).toBe(expected);
  },
);

describe('saved pins', () => {
  async function openSavedPins() {
    const app = await startTestApp();
    const rider = await createTestRider(app);
    await saveTestPin(app, rider, 'Choir');
    const device = await renderRiderApp(app, { user: rider, path: '/account/saved-pins' });
    await screen.findByText('Choir');
    return device;
  }

  test('a renamed pin shows its new label', async () => {
    await openSavedPins();

    await pressButton('Rename Choir');
    await enterText('Label', 'Band');
    await pressButton('Save');

    expect(await screen.findByText('Band')).toBeOnTheScreen();
  });

  test('deleting the last pin shows the empty state', async () => {
    await openSavedPins();

    await pressButton('Delete Choir');
    await pressButton('Delete pin');

    expect(await screen.findByText('No saved pins')).toBeOnTheScreen();
  });

  test('a deletion whose response is lost still removes the pin from the list', async () => {
    const device = await openSavedPins();
    device.network.dropNextResponse('DELETE /api/pins/:id');

    await pressButton('Delete Choir');
    await pressButton('Delete pin');

    expect(await screen.findByText('No saved pins')).toBeOnTheScreen();
  });

  test('a failed rename keeps the typed label', async () => {
    const device = await openSavedPins();
    await act(() => device.network.setMode('offline'));

    await pressButton('Rename Choir');
    await enterText('Label', 'Band');
    await pressButton('Save');

    await screen.findByText(/couldn’t reach Campus Ride/);
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Band');
  });
});
