import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { startTestCall } from '@campus-ride/test-support/calls';
import { acknowledgeLatestIncident } from '@campus-ride/test-support/incidents';
import { holdSosButton } from '@campus-ride/test-support/native/hold-sos-button';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip, fetchSosEvents, reportTestSos, TRUSTED_CONTACT } from '@campus-ride/test-support/safety';
import { deliverQueuedSms, listSmsTexts } from '@campus-ride/test-support/sms';
import { createTestRider, type TestRiderOptions } from '@campus-ride/test-support/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

async function renderTrip() {
  const app = await startTestApp();
  const ride = await createRideOnTrip(app);
  return { ...ride, app, device: await renderRiderApp(app, { user: ride.rider, path: ride.path }) };
}

async function raiseSos() {
  await holdSosButton();
  await screen.findByText('Alert logged');
}

async function markSafe() {
  await pressButton('I’m safe');
  await pressButton('Yes, I’m safe');
}

async function renderSafety(options?: TestRiderOptions) {
  const app = await startTestApp();
  const rider = await createTestRider(app, options);
  return { app, rider, device: await renderRiderApp(app, { user: rider, path: '/safety' }) };
}

async function submitContact(phone: string) {
  await pressButton('Add trusted contact');
  await enterText('Name', 'Auntie Efua');
  await enterText('Mobile number', phone);
  await pressButton('Save contact');
}

test('an open SOS offers to turn on the device’s location', async () => {
  const { device } = await renderTrip();
  device.location.isOn = false;
  await raiseSos();

  await pressButton(/^Turn on your phone’s location/);

  expect(device.location.isOn).toBe(true);
});

describe('SOS button', () => {
  test('sends with a screen reader action', async () => {
    await renderTrip();

    await fireEvent(await screen.findByRole('button', { name: 'SOS' }), 'accessibilityAction');

    expect(await screen.findByText('Alert logged')).toBeOnTheScreen();
  });

  test('offers Call 112 without a trusted contact', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const app = await startTestApp();
    const { rider, path } = await createMatchedRide(app);
    await renderRiderApp(app, { user: rider, path });

    await pressButton('SOS');
    await pressButton('Call 112');

    expect(openUrl).toHaveBeenCalledWith('tel:112');
  });

  test('logs an event from the driver app', async () => {
    const app = await startTestApp();
    const { driver } = await createRideOnTrip(app);
    await renderDriverApp(app, { user: driver });

    await raiseSos();

    expect(await fetchSosEvents(driver)).toMatchObject([{ actorType: 'driver' }]);
  });
});

describe('SOS screen', () => {
  test('shows the delivery report when it arrives', async () => {
    const { app } = await renderTrip();
    await raiseSos();

    await deliverQueuedSms(app);

    expect(await screen.findByText('Text delivered')).toBeOnTheScreen();
  });

  test('shows the SMS as unconfirmed after 60 s, even without a connection', async () => {
    const { device } = await renderTrip();
    await raiseSos();
    await screen.findByText('Text on its way');
    await act(() => device.network.setMode('offline'));

    jest.setSystemTime(Date.now() + 60_000);
    await advanceAppTime(1000);

    expect(await screen.findByText('Mum may not have the text')).toBeOnTheScreen();
  });

  test('offers the composer from the first failed attempt', async () => {
    const { app, device } = await renderTrip();
    app.context.logger.level = 'silent';
    app.smsSender.refusedRecipients.add(TRUSTED_CONTACT.phone);
    await raiseSos();
    await screen.findByText('Text failed, trying again');

    await pressButton('Open Messages');

    expect(device.smsComposer.messages).toMatchObject([{ phone: '+233244000111' }]);
  });

  test('reports a GPS fix that arrives after the press', async () => {
    const { rider, device } = await renderTrip();
    await raiseSos();

    await act(() => device.sosBackgroundService.emitPosition({ lat: 7.4228, lng: -0.3638 }));
    await advanceAppTime(8000);

    await waitFor(async () =>
      expect(await fetchSosEvents(rider)).toMatchObject([{ position: { lat: 7.4228, lng: -0.3638 } }]),
    );
  });

  test('sends the contact an SMS after "I’m safe"', async () => {
    const { app } = await renderTrip();
    await raiseSos();
    await deliverQueuedSms(app);

    await markSafe();

    await waitFor(async () => expect((await listSmsTexts(app, TRUSTED_CONTACT.phone)).at(-1)).toContain("I'm safe"));
  });

  test('"I’m safe" ends an earlier press too', async () => {
    const { rider } = await renderTrip();
    await raiseSos();
    await pressButton('Back to ride');
    await raiseSos();

    await markSafe();

    await waitFor(async () =>
      expect(await fetchSosEvents(rider)).toMatchObject([{ isMarkedSafe: true }, { isMarkedSafe: true }]),
    );
  });

  test('"I’m safe" stops the background service', async () => {
    const { device } = await renderTrip();
    await raiseSos();
    expect(device.sosBackgroundService.isRunning).toBe(true);

    await markSafe();

    await waitFor(() => expect(device.sosBackgroundService.isRunning).toBe(false));
  });

  test('shows who has acknowledged the SOS', async () => {
    const { app } = await renderTrip();
    await raiseSos();

    await acknowledgeLatestIncident(app);

    expect(await screen.findByText('Efua has your alert')).toBeOnTheScreen();
  });

  test('shows a driver their riders', async () => {
    const app = await startTestApp();
    const { driver } = await createRideOnTrip(app);
    await renderDriverApp(app, { user: driver });

    await raiseSos();

    expect(screen.getByText('In your car when you pressed SOS').parent).toHaveTextContent(/Ama$/);
  });

  test('keeps an incoming call minimised', async () => {
    const { driver, booking } = await renderTrip();
    await raiseSos();

    await startTestCall(driver, booking);

    await screen.findByRole('button', { name: /^Return to the call with Kwame/ });
    expect(screen.queryByRole('button', { name: 'Decline' })).toBeNull();
  });
});

describe('open SOS banner', () => {
  test('returns from the ride screen to the SOS', async () => {
    await renderTrip();
    await raiseSos();
    await pressButton('Back to ride');

    await pressButton(/^Your SOS is on/);

    expect(await screen.findByRole('button', { name: 'I’m safe' })).toBeOnTheScreen();
  });

  test('shows on Home an SOS that another device raised', async () => {
    const app = await startTestApp();
    const rider = await createTestRider(app);
    await reportTestSos(app, rider);

    await renderRiderApp(app, { user: rider });

    expect(await screen.findByText('Your SOS is on')).toBeOnTheScreen();
  });

  test('shows on the Drive screen', async () => {
    const app = await startTestApp();
    const { driver } = await createRideOnTrip(app);
    await reportTestSos(app, driver, { actorType: 'driver' });

    await renderDriverApp(app, { user: driver });

    expect(await screen.findByText('Your SOS is on')).toBeOnTheScreen();
  });

  test('disappears when another device marks the user safe', async () => {
    const { app, rider } = await renderTrip();
    await raiseSos();
    await pressButton('Back to ride');
    const [{ id }] = await fetchSosEvents(rider);

    await reportTestSos(app, rider, { id, isMarkedSafe: true });
    await advanceAppTime(1000);
    await advanceAppTime(8000);

    await waitFor(() => expect(screen.queryByText('Your SOS is on')).toBeNull());
  });
});

describe('Safety screen', () => {
  test('shows a contact that was just added', async () => {
    await renderSafety();

    await submitContact('+233 020 111 2222');

    expect(await screen.findByText('Auntie Efua · 020 111 2222')).toBeOnTheScreen();
  });

  test('accepts a contact abroad', async () => {
    await renderSafety();

    await submitContact('+234 803 123 4567');

    expect(await screen.findByText('Auntie Efua · +2348031234567')).toBeOnTheScreen();
  });

  test.each([
    ['020 111', 'Enter a mobile number, like 024 123 4567 or +234 803 123 4567.'],
    ['024 123 4567', 'That’s your own number. Enter theirs.'],
  ])('refuses the number %s', async (phone, expectedMessage) => {
    await renderSafety({ phone: '+233241234567' });

    await submitContact(phone);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('removes the contact after a confirmation', async () => {
    const { rider } = await renderSafety({ trustedContact: TRUSTED_CONTACT });
    await pressButton('Change trusted contact');

    await pressButton('Remove contact');
    await pressButton('Remove');

    await screen.findByText('SOS isn’t set up');
    expect(await rider.api.request(getProfileEndpoint, {})).toMatchObject({ trustedContact: null });
  });

  test('opens an event that another device raised', async () => {
    const { app, rider } = await renderSafety({ trustedContact: TRUSTED_CONTACT });
    await reportTestSos(app, rider);
    await deliverQueuedSms(app);

    await pressButton('Today, 9:41 am, Text delivered, Active');

    expect(await screen.findByText('We’ve texted Mum')).toBeOnTheScreen();
  });
});
