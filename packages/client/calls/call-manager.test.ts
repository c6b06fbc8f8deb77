import { endTestCall, startTestCall } from '@campus-ride/test-support/calls';
import { createFakeDevice } from '@campus-ride/test-support/native/fake-device';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { waitFor } from '@testing-library/react-native';
import { createAppRuntime } from '../runtime/app-runtime';
import { CallManager } from './call-manager';

/** No socket is open, so the manager receives only the messages that the test passes to it. */
async function createRiderCallManager() {
  const app = await startTestApp();
  const ride = await createMatchedRide(app);
  const device = createFakeDevice();
  device.tokenStorage.writeToken(ride.rider.sessionToken);
  const manager = new CallManager(createAppRuntime({ apiUrl: app.url, services: device }));
  const getCallState = () => manager.store.getState().session?.store.getState();
  return { ...ride, device, manager, getCallState };
}

async function missEndOfIncomingCall() {
  const context = await createRiderCallManager();
  const call = await startTestCall(context.driver, context.booking);
  await context.manager.checkIncomingCall();
  await endTestCall(context.driver, call, 'hungUp');
  return context;
}

test('answers a socket heartbeat with a keep-alive message during a call', async () => {
  const { booking, device, manager, getCallState } = await createRiderCallManager();
  const sendMessage = jest.fn();
  manager.setMessageSender(sendMessage);
  manager.startCall({ bookingId: booking.id, peerName: 'Kwame', peerRole: 'driver' });
  await waitFor(() => expect(getCallState()?.phase).toBe('ringing'));
  device.callMedia.setConnectionState('connected');

  manager.handleMessage({ type: 'heartbeat' });

  expect(sendMessage.mock.calls).toMatchObject([[{ type: 'callKeepAlive' }]]);
});

test('stops ringing for a call that ended while the socket was down', async () => {
  const { manager, getCallState } = await missEndOfIncomingCall();

  await manager.checkIncomingCall();

  expect(getCallState()).toMatchObject({ phase: 'ended', outcome: 'missed' });
});

test('rings for a new call although it missed the end of the previous one', async () => {
  const { driver, booking, manager, getCallState } = await missEndOfIncomingCall();
  const call = await startTestCall(driver, booking);

  manager.handleMessage({ type: 'callIncoming', call });

  expect(getCallState()).toMatchObject({ phase: 'incoming', call: { id: call.id } });
});
