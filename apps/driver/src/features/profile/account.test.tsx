import { createTestDriver } from '@campus-ride/test-support/drivers';
import { renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { screen } from '@testing-library/react-native';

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
