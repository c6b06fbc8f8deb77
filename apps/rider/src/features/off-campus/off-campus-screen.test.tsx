import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { screen } from '@testing-library/react-native';
import { OffCampusScreen } from './off-campus-screen';

test('shows the pricing rule of the campus', async () => {
  await renderSignedIn(<OffCampusScreen />);

  expect(screen.getByText('GH₵18 a seat')).toBeOnTheScreen();
  expect(screen.getByText('Minimum of 3 seats')).toBeOnTheScreen();
});

test('opens the SMS composer to the operator', async () => {
  const device = await renderSignedIn(<OffCampusScreen />);

  await pressButton('Text the operator');

  expect(device.smsComposer.messages).toMatchObject([{ phone: '+233240000000' }]);
});

test('gives the number when the device cannot send SMS', async () => {
  const device = await renderSignedIn(<OffCampusScreen />);
  device.smsComposer.isAvailable = false;

  await pressButton('Text the operator');

  expect(screen.getByText('This device can’t send texts. Text 024 000 0000 from any phone.')).toBeOnTheScreen();
});
