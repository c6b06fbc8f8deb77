import { listUnpaidDeletedDrivers } from '@campus-ride/server/features/earnings/deleted-drivers';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { completeWalletRide, setTestCommission } from '@campus-ride/test-support/payouts';
import { createTestRider } from '@campus-ride/test-support/users';
import { act, screen } from '@testing-library/react-native';

test('shows the registered car', async () => {
  const app = await startTestApp();

  await renderDriverApp(app, { user: await createTestDriver(app), path: '/account' });

  expect(await screen.findByText('White Toyota Vitz')).toBeOnTheScreen();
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

test('does not offer sign-out on duty', async () => {
  const app = await startTestApp();

  await renderDriverApp(app, { user: await createTestDriver(app), path: '/account' });

  await screen.findByRole('button', { name: 'Go off duty to sign out' });
  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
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

test('says that SOS is off without a trusted contact', async () => {
  const app = await startTestApp();

  await renderDriverApp(app, { user: await createTestDriver(app), path: '/safety' });

  expect(await screen.findByText('SOS is off')).toBeOnTheScreen();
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

  test('says that commission on cash is still owed', async () => {
    const app = await startTestApp();
    await setTestCommission(app, 10);
    const driver = await createTestDriver(app);
    await completeTestRide(app, await createTestBooking(app, await createTestRider(app)), driver);

    await renderDriverApp(app, { user: driver, path: '/account/delete' });

    expect(await screen.findByText('You owe the operator GH₵0.80')).toBeOnTheScreen();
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
