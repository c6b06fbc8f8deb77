import { getProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { waitUntilAppIdle } from '@campus-ride/test-support/native/app-activity';
import { FakeNetwork } from '@campus-ride/test-support/native/fake-network';
import { advanceAppTime, enterText, pressButton, pressControl } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestReport, replyToTestReport } from '@campus-ride/test-support/own-reports';
import { setTestServiceHours } from '@campus-ride/test-support/service-calendar';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { getLastSmsCode } from '@campus-ride/test-support/verification-codes';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

let app: TestApp;
let rider: TestUser;

beforeEach(async () => {
  app = await startTestApp();
  rider = await createTestRider(app, { name: 'Ama Owusu', email: 'ama@example.edu.gh', phone: '+233241234567' });
});

function openAccount() {
  return renderRiderApp(app, { user: rider, path: '/account' });
}

describe('profile', () => {
  test('shows the email of the account', async () => {
    await openAccount();

    expect(await screen.findByText('ama@example.edu.gh')).toBeVisible();
  });

  test('shows the edited name on returning to Account', async () => {
    await openAccount();

    await pressButton('Edit name');
    await enterText('Full name', '  Ama   Mensah ');
    await pressButton('Save name');

    expect(await screen.findByText('Ama Mensah')).toBeVisible();
  });

  test('keeps the typed name when saving fails', async () => {
    const device = await openAccount();
    await pressButton('Edit name');
    await enterText('Full name', 'Ama Mensah');
    device.network.setMode('offline');

    await pressButton('Save name');

    await screen.findByText(/We couldn’t reach Campus Ride/);
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ama Mensah');
  });

  test('shows a failed save after the rider has gone back', async () => {
    const device = await openAccount();
    await pressButton('Edit name');
    await enterText('Full name', 'Ama Mensah');
    device.network.setMode('unresponsive');
    await pressButton('Save name');

    await pressButton('Back');
    await advanceAppTime(15 * SECOND_MS);

    expect(screen.getByText(/^Your last change may not be saved/)).toBeOnTheScreen();
  });

  test('discards an edited name only after confirmation', async () => {
    await openAccount();
    await pressButton('Edit name');
    await enterText('Full name', 'Ama Mensah');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Ama Owusu')).toBeVisible();
  });

  test('changes the phone once its code is verified', async () => {
    await openAccount();
    await pressButton(/^Phone/);
    await enterText('Mobile number', '+233 020 765 4321');
    await pressButton('Text me a code');
    await screen.findByText('Check your texts');

    await enterText('Text message code', getLastSmsCode(app, '+233207654321'));

    expect(await screen.findByRole('button', { name: 'Phone, 020 765 4321' })).toBeVisible();
  });

  test('changes the campus', async () => {
    const campusId = await importTestCampus(app, { slug: 'north' });
    await app.context.database
      .updateTable('campuses')
      .set({ name: 'North Campus' })
      .where('id', '=', campusId)
      .execute();
    await openAccount();
    await pressButton(/^Campus/);

    await pressControl('radio', /^North Campus/);
    await pressButton('Save campus');

    expect(await screen.findByRole('button', { name: 'Campus, North Campus' })).toBeVisible();
  });

  test('shows the hours of the selected campus', async () => {
    await setTestServiceHours(app, 'Mon-Fri 06:00-22:00');
    await openAccount();

    await pressButton(/^Campus/);

    expect(await screen.findByText('6:00 am – 10:00 pm')).toBeVisible();
  });

  test('remembers Save data after a restart', async () => {
    const device = await openAccount();
    await fireEvent(await screen.findByRole('switch', { name: 'Save data' }), 'valueChange', true);

    await renderRiderApp(app, { device, path: '/account' });

    expect(await screen.findByRole('switch', { name: 'Save data' })).toBeChecked();
  });
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByText('Across campus in minutes');
  }

  test('revokes the session token', async () => {
    await openAccount();

    await signOut();

    await expect(rider.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test('disables the option to stay signed in once it has started', async () => {
    const device = await openAccount();
    device.network.setMode('unresponsive');

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(screen.getByRole('button', { name: 'Stay signed in' })).toBeDisabled();
  });

  test('leaves no user data in the cache', async () => {
    const device = await openAccount();

    await signOut();

    // The deployment query is public, and the signed-out app fetches it again.
    expect(Object.keys(device.cache.readAll())).toEqual(['clockOffsetMs', 'query.["deployment"]']);
  });

  test('unregisters from push when the server could not be told', async () => {
    const device = await openAccount();
    await screen.findByText('Ama Owusu');
    device.notifications.pushToken = 'ExponentPushToken[rider-phone]';
    device.network.setMode('offline');

    await signOut();

    expect(device.notifications.pushToken).toBeNull();
  });

  test.each([
    ['reconnects', (device) => act(() => device.network.setMode('online'))],
    ['restarts online', (device) => renderRiderApp(app, { device: { ...device, network: new FakeNetwork() } })],
  ])('while offline revokes the token once the app %s', async (_description, reconnect) => {
    const device = await openAccount();
    device.network.setMode('offline');
    await signOut();

    await reconnect(device);
    await waitUntilAppIdle();

    await expect(rider.api.request(getProfileEndpoint, {})).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test('deletes the stored token while offline', async () => {
    const device = await openAccount();
    await screen.findByText('Ama Owusu');
    device.network.setMode('offline');

    await signOut();

    expect(device.tokenStorage.readToken()).toBeNull();
  });
});

describe('privacy', () => {
  test('Download my data opens the rider’s file in the browser', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openAccount();

    await pressButton(/^Download my data/);

    const response = await app.fastify.inject(openUrl.mock.lastCall[0]);
    expect(response.json().data.users).toMatchObject([{ email: 'ama@example.edu.gh' }]);
  });

  test.each([
    ['Account', openAccount],
    ['sign-in', () => renderRiderApp(app, {})],
  ])('%s links to the privacy page', async (_screenName, openScreen) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
    await openScreen();

    await pressControl('link', 'Privacy');

    expect(openUrl).toHaveBeenCalledWith(`${app.url}/privacy`);
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await pressButton('Delete my account');
    await pressButton('Yes, delete it');
  }

  test('shows the remaining balance first', async () => {
    await creditTestWallet(app, rider, 1350);
    await openAccount();

    await pressButton('Delete account');

    expect(await screen.findByText('You have GH₵13.50 in your wallet')).toBeVisible();
  });

  test('returns to the welcome screen', async () => {
    await renderRiderApp(app, { user: rider, path: '/account/delete' });

    await confirmDeletion();

    expect(await screen.findByText('Across campus in minutes')).toBeVisible();
  });

  test('records the refund for the number that the rider entered', async () => {
    await creditTestWallet(app, rider, 1350);
    await renderRiderApp(app, { user: rider, path: '/account/delete' });
    await enterText('Send the refund to', '020 765 4321');

    await confirmDeletion();

    await screen.findByText('Your account has been deleted');
    const refunds = await app.context.database
      .selectFrom('refundsDue')
      .select(['amountPesewas', 'payoutPhone'])
      .execute();
    expect(refunds).toEqual([{ amountPesewas: 1350, payoutPhone: '+233207654321' }]);
  });

  test('is confirmed after a restart when data stopped before the response', async () => {
    const device = await renderRiderApp(app, { user: rider, path: '/account/delete' });
    device.network.dropNextResponse('POST /api/profile/deletion', 'failing');
    await confirmDeletion();

    await renderRiderApp(app, { device: { ...device, network: new FakeNetwork() } });

    expect(await screen.findByText('Your account deletion went through.')).toBeOnTheScreen();
  });

  test('explains the refusal during a ride', async () => {
    await createTestBooking(app, rider);
    await renderRiderApp(app, { user: rider, path: '/account/delete' });

    await confirmDeletion();

    expect(await screen.findByText('You have a ride in progress. Finish or cancel it first.')).toBeVisible();
  });
});

test('shows the not-found screen for an unknown link', async () => {
  await renderRiderApp(app, { user: rider, path: '/no-such-page' });

  expect(await screen.findByText('We can’t find that page')).toBeVisible();
});

test('Help shows a reply that arrives while its report is open', async () => {
  const report = await createTestReport(rider, await completeTestRide(app, await createTestBooking(app, rider)));
  await openAccount();
  await pressButton(/^Help/);
  await pressButton(/^Lost item/);

  await replyToTestReport(app, report, 'It is at the office.');

  expect(await screen.findByText('It is at the office.')).toBeVisible();
});
