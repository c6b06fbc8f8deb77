import { listUnpaidDeletedDrivers } from '@campus-ride/server/features/earnings/deleted-drivers';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { renderWithDriverState } from '@campus-ride/test-support/native/render-with-driver-state';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { completeWalletRide } from '@campus-ride/test-support/payouts';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AccountScreen } from './account-screen';

test('shows the registered car', async () => {
  await renderWithDriverState(<AccountScreen />);

  expect(screen.getByText('White Toyota Vitz')).toBeOnTheScreen();
});

test('does not offer sign-out on duty', async () => {
  await renderWithDriverState(<AccountScreen />, { isOnDuty: true });

  expect(screen.getByRole('button', { name: 'Go off duty to sign out' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

test('offers sign-out while the driver is on duty on another phone', async () => {
  await renderWithDriverState(<AccountScreen />, { isOnDuty: true, isOnAnotherDevice: true });

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('shows an empty state before the first notification', async () => {
  const app = await startTestApp();

  await renderDriverApp(app, { user: await createTestDriver(app), path: '/account/notifications' });

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

test('opens the trusted contact for editing', async () => {
  const app = await startTestApp();
  const driver = await createTestDriver(app, { trustedContact: { name: 'Mum', phone: '+233209998887' } });

  await renderDriverApp(app, { user: driver, path: '/account/trusted-contact' });

  expect(await screen.findByDisplayValue('Mum')).toBeOnTheScreen();
});

test('refuses to sign out while a stored action is unsent', async () => {
  const app = await startTestApp();
  const device = await renderDriverApp(app, { user: await createTestDriver(app) });
  await pressButton('Go off duty');
  await act(() => device.network.setMode('offline'));
  await pressButton('Yes, go off duty');
  await screen.findByText('You’re off duty');
  await renderDriverApp(app, { device, path: '/account' });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText(/^Some updates haven’t been sent yet/)).toBeOnTheScreen();
});

test('says that SOS is not set up without a trusted contact', async () => {
  const app = await startTestApp();

  await renderDriverApp(app, { user: await createTestDriver(app), path: '/safety' });

  expect(await screen.findByText('SOS isn’t set up')).toBeOnTheScreen();
});

test('shows the not-found screen for an unknown link', async () => {
  const app = await startTestApp();

  await renderDriverApp(app, { user: await createTestDriver(app), path: '/no-such-page' });

  expect(await screen.findByText('We can’t find that page')).toBeOnTheScreen();
});

test('starts an SMS to the operator with the plate', async () => {
  const app = await startTestApp();
  const device = await renderDriverApp(app, { user: await createTestDriver(app), path: '/account' });

  await pressButton(/^Help/);
  await pressButton(/^Text the operator/);

  expect(device.smsComposer.messages).toEqual([{ phone: '+233240000000', text: 'Driver of AS 4821-24: ' }]);
});

test('shows the driver welcome screen when signed out', async () => {
  await renderDriverApp(await startTestApp());

  expect(await screen.findByText('Fill your seats on campus')).toBeOnTheScreen();
});

describe('an account that is not registered to drive', () => {
  test('is told to contact the operator', async () => {
    const app = await startTestApp();

    await renderDriverApp(app, { user: await createTestRider(app) });

    expect(await screen.findByText('You’re not registered to drive')).toBeOnTheScreen();
  });

  test('can dial the operator', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const app = await startTestApp();
    await renderDriverApp(app, { user: await createTestRider(app) });

    await pressButton(/^Call the operator/);

    expect(openUrl).toHaveBeenCalledWith('tel:+233240000000');
  });

  test('has its email in an SMS to the operator', async () => {
    const app = await startTestApp();
    const device = await renderDriverApp(app, { user: await createTestRider(app, { email: 'ama@example.com' }) });

    await pressButton(/^Text the operator/);

    expect(device.smsComposer.messages).toEqual([
      { phone: '+233240000000', text: 'About driving for Campus Ride as ama@example.com: ' },
    ]);
  });
});

describe('account deletion', () => {
  test('keeps the number to which the balance is owed', async () => {
    const app = await startTestApp();
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);
    await renderDriverApp(app, { user: driver, path: '/account' });
    await pressButton('Delete account');
    await screen.findByText('You’re owed GH₵14 for driving');
    await enterText('Send the money to', '020 765 4321');

    await pressButton('Delete my account');
    await screen.findByText('The operator will pay your GH₵14 for driving to 020 765 4321.');
    await pressButton('Yes, delete it');

    await screen.findByText('Your account has been deleted');
    expect(await listUnpaidDeletedDrivers(app.context.database)).toMatchObject([{ payoutPhone: '+233207654321' }]);
  });

  test('is available to a user who is not registered to drive', async () => {
    const app = await startTestApp();
    await renderDriverApp(app, { user: await createTestRider(app) });

    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Yes, delete it');

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });
});
