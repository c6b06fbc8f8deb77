import { createTestDriver } from '@campus-ride/test-support/drivers';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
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
