import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createTestRider } from '@campus-ride/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';

async function openOffCampusScreen() {
  const app = await startTestApp();
  return renderRiderApp(app, { user: await createTestRider(app), path: '/account/off-campus' });
}

test('shows the pricing rule of the campus', async () => {
  await openOffCampusScreen();

  expect(await screen.findByText('GH₵18 a seat')).toBeOnTheScreen();
  expect(screen.getByText('Minimum of 3 seats')).toBeOnTheScreen();
});

test('opens the SMS composer to the operator', async () => {
  const device = await openOffCampusScreen();

  await pressButton('Text the operator');

  await waitFor(() => expect(device.smsComposer.messages).toMatchObject([{ phone: '+233240000000' }]));
});

test('gives the number when the device cannot send SMS', async () => {
  const device = await openOffCampusScreen();
  jest.spyOn(device.smsComposer, 'openComposer').mockResolvedValue(false);

  await pressButton('Text the operator');

  expect(await screen.findByText('Text 024 000 0000 from a phone instead.')).toBeOnTheScreen();
});
