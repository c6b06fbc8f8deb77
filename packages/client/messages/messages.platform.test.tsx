import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { cancelTestBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { fetchMessageTexts, sendTestMessage } from '@campus-ride/test-support/messages';
import { pauseAppClock } from '@campus-ride/test-support/native/app-clock';
import type { FakeDevice } from '@campus-ride/test-support/native/fake-device';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { openRide } from '@campus-ride/test-support/native/ride-screen';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide, replaceTestDriver } from '@campus-ride/test-support/ride-fixtures';
import { act, screen } from '@testing-library/react-native';

let app: TestApp;
let ride: Awaited<ReturnType<typeof createMatchedRide>>;

beforeEach(async () => {
  app = await startTestApp();
  ride = await createMatchedRide(app);
});

function openConversation(device?: FakeDevice) {
  return renderRiderApp(app, { user: ride.rider, path: `/messages/${ride.booking.id}`, device });
}

async function sendWithoutSignal() {
  const device = await openConversation();
  await act(() => device.network.setMode('offline'));
  await enterText('Your message', 'By the blue kiosk');
  await pressButton('Send');
  await screen.findByText('Not sent yet');
  return device;
}

function countSendRequests(network: FakeDevice['network']) {
  return network.requests.filter((request) => /^POST .*messages$/.test(request)).length;
}

test('a message sent without signal arrives once', async () => {
  const { network } = await sendWithoutSignal();

  network.dropNextResponse('POST /api/bookings/:id/messages');
  await act(() => network.setMode('online'));
  await advanceAppTime(4 * SECOND_MS);

  expect(countSendRequests(network)).toBe(2);
  expect(await fetchMessageTexts(ride.driver, ride.booking)).toEqual(['By the blue kiosk']);
  expect(screen.getByText(/^Sent · 9:41/)).toBeOnTheScreen();
});

test('sends the unsent messages in order after a restart', async () => {
  const device = await sendWithoutSignal();
  await pressButton('Send: 2 minutes away');
  await screen.unmount();

  device.network.setMode('online');
  await openConversation(device);

  expect(await fetchMessageTexts(ride.driver, ride.booking)).toEqual(['By the blue kiosk', '2 minutes away']);
});

test('says that a message was not sent if the ride ended first', async () => {
  const { network } = await sendWithoutSignal();
  await cancelTestBooking(ride.rider, ride.booking);

  await act(() => network.setMode('online'));

  expect(await screen.findByText('Your message wasn’t sent. The ride has ended or changed driver.')).toBeOnTheScreen();
});

test('keeps a replayed message out of the conversation with a replacement driver', async () => {
  const { network } = await openConversation();
  pauseAppClock();
  network.dropNextResponse('POST /api/bookings/:id/messages');
  await pressButton('Send: I’m at the stop');
  await act(() => replaceTestDriver(app, ride));
  await advanceAppTime(SECOND_MS);
  expect(countSendRequests(network)).toBe(1);

  await advanceAppTime(3 * SECOND_MS);

  expect(countSendRequests(network)).toBe(2);
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
});

test('shows a message that was sent while the recipient had no signal', async () => {
  const { network } = await openRide(app, ride);
  await act(() => network.setMode('offline'));
  await sendTestMessage(app, ride.driver, ride.booking, { text: 'Stuck in traffic' });

  await act(() => network.setMode('online'));

  expect(await screen.findByText('Stuck in traffic')).toBeOnTheScreen();
});
