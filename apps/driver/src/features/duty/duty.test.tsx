import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { createTestBooking } from '@campus-ride/test-support/bookings';
import { fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { renderOffDutyDriver, renderOnDutyDriver } from '@campus-ride/test-support/native/drive-screen';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { advanceAppTime, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderWithDriverState } from '@campus-ride/test-support/native/render-with-driver-state';
import { missTestOffers } from '@campus-ride/test-support/offers';
import { addTestAnnouncement, ANNOUNCEMENT_MESSAGE } from '@campus-ride/test-support/service-calendar';
import { createTestRider, signInTestUser } from '@campus-ride/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DocumentBanners } from './document-banners';
import { OtherDevicePanel } from './other-device-panel';

async function endDuty() {
  await pressButton('Go off duty');
  await pressButton('Yes, go off duty');
  await screen.findByText('You’re off duty');
}

test("shows the operator's announcement to an idle driver", async () => {
  const { app } = await renderOnDutyDriver();

  await addTestAnnouncement(app, { audience: 'drivers' });

  expect(await screen.findByText(ANNOUNCEMENT_MESSAGE)).toBeOnTheScreen();
});

test('warns of a license that expires soon', async () => {
  const documents = { licenseExpiresOn: '2027-01-21', insuranceExpiresOn: null };

  await renderWithDriverState(<DocumentBanners />, { documents });

  expect(screen.getByText('Licence expires in 10 days')).toBeOnTheScreen();
});

describe('duty', () => {
  test('says why missed offers ended the duty', async () => {
    const { app } = await renderOnDutyDriver();

    await missTestOffers(app, 3);

    expect(await screen.findByRole('heading', { name: 'We’ve set you off duty' })).toBeOnTheScreen();
  });

  test('stops saying that it is looking for rides within 15 s of losing data', async () => {
    const { device } = await renderOnDutyDriver();
    device.network.setMode('unresponsive');

    await advanceAppTime(15_000);

    expect(screen.getByText('No data. Check your bundle.')).toBeOnTheScreen();
    expect(screen.queryByText('Looking for rides')).toBeNull();
  });

  test('starts location updates on going on duty', async () => {
    const { device } = await renderOffDutyDriver();

    await pressButton('Go on duty');

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(true));
  });

  test('explains background location before the system’s prompt', async () => {
    const device = createFakeDevice();
    device.location.permission = 'undetermined';
    await renderOffDutyDriver(device);

    await pressButton('Go on duty');

    expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
    expect(device.location.permission).toBe('undetermined');
  });

  test('goes on duty once the location prompt is accepted', async () => {
    const device = createFakeDevice();
    device.location.permission = 'undetermined';
    await renderOffDutyDriver(device);

    await pressButton('Go on duty');
    await pressButton('Continue');

    expect(await screen.findByText('Looking for rides')).toBeOnTheScreen();
  });

  test('stays off duty when the location prompt is refused', async () => {
    const device = createFakeDevice();
    Object.assign(device.location, { permission: 'undetermined', promptResult: 'denied' });
    const { driver } = await renderOffDutyDriver(device);

    await pressButton('Go on duty');
    await pressButton('Continue');

    await screen.findByText('Turn on location to drive');
    expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: false });
  });

  test('opens the system settings when location is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const device = createFakeDevice();
    device.location.permission = 'denied';
    await renderOffDutyDriver(device);

    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('stops location updates on going off duty', async () => {
    const { device } = await renderOnDutyDriver();

    await endDuty();

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(false));
  });

  test('stops location updates on going off duty offline', async () => {
    const { device } = await renderOnDutyDriver();
    device.network.setMode('offline');

    await endDuty();

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(false));
  });

  test('ends the duty on the server when the connection returns', async () => {
    const { device, driver } = await renderOnDutyDriver();
    device.network.setMode('offline');
    await endDuty();

    device.network.setMode('online');

    await waitFor(async () => expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: false }));
  });

  test('starts location updates once the device’s location is turned on', async () => {
    const { device } = await renderOffDutyDriver();
    device.location.isOn = false;
    await pressButton('Go on duty');

    await pressButton(/^Turn on your phone’s location/);
    await advanceAppTime(3000);

    expect(device.locationTracker.isStarted).toBe(true);
  });

  test('warns when the device’s location is turned off on duty', async () => {
    const { device } = await renderOnDutyDriver();

    device.location.isOn = false;
    await advanceAppTime(2000);

    expect(screen.getByText('Turn on your phone’s location')).toBeOnTheScreen();
  });

  test('warns on duty when notifications are denied', async () => {
    const device = createFakeDevice();
    device.notifications.permission = 'denied';
    await renderOffDutyDriver(device);

    await pressButton('Go on duty');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('warns after 30 s without a GPS reading', async () => {
    await renderOnDutyDriver();

    await advanceAppTime(30_000);

    expect(await screen.findByText('No GPS signal')).toBeOnTheScreen();
  });
});

describe('an offer during the "Go off duty?" dialog', () => {
  async function receiveOffer() {
    const context = await renderOnDutyDriver();
    await pressButton('Go off duty');
    await createTestBooking(context.app, await createTestRider(context.app));
    await screen.findByRole('button', { name: 'Accept ride' });
    return context;
  }

  test('still lets the driver go off duty', async () => {
    const { driver } = await receiveOffer();

    await pressButton('Yes, go off duty');

    expect(await fetchTestDriverState(driver)).toMatchObject({ isOnDuty: false, offer: null });
  });

  test('closes the dialog once it is accepted', async () => {
    await receiveOffer();

    await pressButton('Accept ride');

    expect(screen.queryByText('Go off duty?')).toBeNull();
  });
});

describe('a driver who goes on duty on another phone', () => {
  async function renderReplacedPhone() {
    const context = await renderOnDutyDriver();
    const otherPhone = await signInTestUser(context.app, context.driver);
    await otherPhone.api.request(setDutyEndpoint, { body: { isOnDuty: true } });
    await screen.findByText('You’re on duty on another phone');
    return context;
  }

  test('is no longer tracked by this one', async () => {
    const { device } = await renderReplacedPhone();

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(false));
  });

  test('is not told that SOS works without a trusted contact', async () => {
    await renderWithDriverState(<OtherDevicePanel />);

    expect(screen.getByText('That phone gets your offers and shares your location.')).toBeOnTheScreen();
  });

  test('can switch back to this one', async () => {
    const { device } = await renderReplacedPhone();

    await pressButton('Use this phone');

    await waitFor(() => expect(device.locationTracker.isStarted).toBe(true));
  });
});
