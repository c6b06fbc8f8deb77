import { pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { fetchPageHtml, shareTestRide } from '@campus-ride/test-support/safety';
import { act, screen, waitFor } from '@testing-library/react-native';

const RIDE_DETAILS = 'I’m taking a Campus Ride. Driver: Kwame, White Toyota Vitz, AS 4821-24.';

async function renderRide() {
  const app = await startTestApp();
  const { rider, booking, path } = await createMatchedRide(app);
  const device = await renderRiderApp(app, { user: rider, path });
  await screen.findByRole('button', { name: 'Share ride' });
  return { rider, booking, device };
}

test('opens the share sheet with the tracking link', async () => {
  const { rider, booking, device } = await renderRide();

  await pressButton('Share ride');

  const link = await shareTestRide(rider, booking);
  await waitFor(() =>
    expect(device.shareSheet.shareText).toHaveBeenCalledWith(`${RIDE_DETAILS} Follow the ride: ${link}`),
  );
});

test('shares the details of the car when offline', async () => {
  const { device } = await renderRide();
  await act(() => device.network.setMode('offline'));

  await pressButton('Share ride');

  await waitFor(() => expect(device.shareSheet.shareText).toHaveBeenCalledWith(RIDE_DETAILS));
});

test('revokes the link on Stop sharing', async () => {
  const { rider, booking } = await renderRide();
  await pressButton('Share ride');
  const link = await shareTestRide(rider, booking);

  await pressButton('Sharing live');
  await pressButton('Stop sharing');

  await screen.findByText('Sharing stopped. The link no longer works.');
  expect(await fetchPageHtml(link)).toContain('This link has expired');
});
