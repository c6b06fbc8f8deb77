import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { holdSosButton } from '@campus-ride/test-support/native/hold-sos-button';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import {
  createRideOnTrip,
  deliverQueuedSms,
  fetchSosEvents,
  listSmsTexts,
  reportTestSos,
  TRUSTED_CONTACT,
} from '@campus-ride/test-support/safety';
import { createTestRider, type TestRiderOptions } from '@campus-ride/test-support/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

async function renderTrip() {
  const app = await startTestApp();
  const { rider, path } = await createRideOnTrip(app);
  return { app, rider, device: await renderRiderApp(app, { user: rider, path }) };
}

async function raiseSos() {
  await holdSosButton();
  await screen.findByText('Alert logged');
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

describe('SOS button', () => {
  async function tapSosButton() {
    const button = await screen.findByRole('button', { name: 'SOS' });
    await fireEvent(button, 'pressIn');
    await fireEvent(button, 'pressOut');
  }

  test('explains the hold after a short tap', async () => {
    await renderTrip();

    await tapSosButton();

    expect(screen.getByText('Press and hold for one second to send an SOS')).toBeOnTheScreen();
  });

  test('stores no alert after a short tap', async () => {
    const { device } = await renderTrip();

    await tapSosButton();
    await advanceAppTime(1500);

    expect(device.cache.readAll().sosAlerts).toBeUndefined();
  });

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

  test('treats a second press within a minute as the same alert', async () => {
    const { rider } = await renderTrip();
    await raiseSos();
    await pressButton('Back to ride');

    await raiseSos();

    expect(await fetchSosEvents(rider)).toHaveLength(1);
  });

  test('logs an alert from the driver app', async () => {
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

  test('shows the text as unconfirmed after 60 s, even without a connection', async () => {
    const { device } = await renderTrip();
    await raiseSos();
    await screen.findByText('Text on its way');
    await act(() => device.network.setMode('offline'));

    await advanceAppTime(61_000);

    expect(await screen.findByText('Mum may not have the text')).toBeOnTheScreen();
  });

  test('offers the composer when the text has failed', async () => {
    const { app, device } = await renderTrip();
    app.context.logger.level = 'silent';
    app.smsSender.refusedRecipients.add(TRUSTED_CONTACT.phone);
    await raiseSos();
    await advanceClock(app, 10_000);

    await pressButton('Open Messages');

    expect(device.smsComposer.messages).toMatchObject([{ phone: '+233244000111' }]);
  });

  test('reports a GPS fix that arrives after the alert', async () => {
    const { rider, device } = await renderTrip();
    await raiseSos();

    await act(() => device.location.setPosition({ lat: 7.4228, lng: -0.3638 }));
    await advanceAppTime(8000);

    await waitFor(async () =>
      expect(await fetchSosEvents(rider)).toMatchObject([{ position: { lat: 7.4228, lng: -0.3638 } }]),
    );
  });

  test('texts the contact after "I’m safe"', async () => {
    const { app } = await renderTrip();
    await raiseSos();

    await pressButton('I’m safe');
    await pressButton('Yes, I’m safe');

    await waitFor(async () => expect((await listSmsTexts(app, TRUSTED_CONTACT.phone))[1]).toContain("I'm safe"));
  });
});

describe('Safety screen', () => {
  test('shows a contact that was just added', async () => {
    await renderSafety();

    await submitContact('+233 020 111 2222');

    expect(await screen.findByText('Auntie Efua · 020 111 2222')).toBeOnTheScreen();
  });

  test.each([
    ['020 111', 'Enter a Ghanaian mobile number, like 024 123 4567.'],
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

    await screen.findByText('SOS is off');
    expect(await rider.api.request(getProfileEndpoint, {})).toMatchObject({ trustedContact: null });
  });

  test('opens an alert that another device raised', async () => {
    const { app, rider } = await renderSafety({ trustedContact: TRUSTED_CONTACT });
    await reportTestSos(app, rider);
    await deliverQueuedSms(app);

    await pressButton('Today, 9:41 am, Text delivered, Active');

    expect(await screen.findByText('We’ve texted Mum')).toBeOnTheScreen();
  });
});
