import type { Features } from '@campus-ride/domain/deployment/schemas';
import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderSignedIn } from '@campus-ride/test-support/native/render-signed-in';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { RiderHelpScreen } from './rider-help-screen';

function renderHelp(features: Partial<Features> = {}) {
  const data = {
    operator: { name: 'Campus Cabs', phone: '+233300000000', email: null },
    features: { hasCalls: true, hasMobileMoney: true, ...features },
  };
  return renderSignedIn(<RiderHelpScreen />, { cachedQuery: { queryKey: ['deployment'], data } });
}

test('dials the operator on the campus’s number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderHelp();

  await pressButton(/^Call the operator/);

  expect(openUrl).toHaveBeenCalledWith('tel:+233240000000');
});

test('shows the operator’s number on a device without a dialler', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no activity handles tel:'));
  await renderHelp();

  await pressButton(/^Call the operator/);

  expect(screen.getByText('This device can’t make calls. Dial 024 000 0000 on any phone.')).toBeOnTheScreen();
});

test('shows the operator’s number when the SMS composer throws', async () => {
  const device = await renderHelp();
  device.errorReporter.reportError.mockImplementation();
  jest.spyOn(device.smsComposer, 'openComposer').mockRejectedValue(new Error('no activity handles smsto:'));

  await pressButton(/^Text the operator/);

  expect(screen.getByText('This device can’t send texts. Text 024 000 0000 from any phone.')).toBeOnTheScreen();
});

test('does not suggest a call on a server without a voice relay', async () => {
  await renderHelp({ hasCalls: false });

  await pressButton('I can’t find my driver');

  expect(screen.getByText(/^Open your ride and message them/)).toBeVisible();
});

test('omits top-ups on a server without a payment gateway', async () => {
  await renderHelp({ hasMobileMoney: false });

  expect(screen.queryByText('My top-up hasn’t arrived')).toBeNull();
});

test('says that SOS needs a trusted contact', async () => {
  await renderHelp();

  await pressButton('I feel unsafe');

  expect(screen.getByText(/^SOS needs a trusted contact/)).toBeVisible();
});
