import { getIncomingCallEndpoint } from '@campus-ride/domain/calls/endpoints';
import { registerPushTokenEndpoint } from '@campus-ride/domain/notifications/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, createTestBooking } from '@campus-ride/test-support/bookings';
import {
  createActiveCall,
  createRingingCall,
  answerTestCall,
  endTestCall,
  startTestCall,
} from '@campus-ride/test-support/calls';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer } from '@campus-ride/test-support/drivers';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';
import { handleCallMessage } from './handle-call-message.ts';
import { getCall } from './queries.ts';

const OFFER = { type: 'offer', sdp: 'v=0\r\n' } as const;

/** The driver is in a call with the first rider of a pooled ride. */
async function createPooledActiveCall(app: TestApp) {
  const activeCall = await createActiveCall(app);
  const secondRider = await createTestRider(app);
  const secondBooking = await createTestBooking(app, secondRider);
  await acceptTestOffer(app, activeCall.driver);
  return { ...activeCall, secondRider, secondBooking };
}

describe('starting a call', () => {
  test('rings the driver with only the first name of the rider', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    const socket = await openUserSocket(app, driver);

    const call = await startTestCall(rider, booking);

    expect(await socket.waitForMessage('callIncoming')).toEqual({
      type: 'callIncoming',
      call: { id: call.id, bookingId: booking.id, peerName: 'Ama', peerRole: 'rider' },
    });
  });

  test('is found by a rider whose socket was closed', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);

    await startTestCall(driver, booking);

    expect(await rider.api.request(getIncomingCallEndpoint, {})).toMatchObject({
      call: { peerName: 'Kwame', peerRole: 'driver' },
    });
  });

  test('sends the callee a push', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await rider.api.request(registerPushTokenEndpoint, { body: { app: 'rider', token: 'ExpoPushToken[ama]' } });

    await startTestCall(driver, booking);
    await runDueJobs(app);

    expect(app.pushSender.messages).toMatchObject([{ title: 'Kwame is calling', channel: 'calls', ttlSeconds: 30 }]);
  });

  test('returns the same call for a replayed id', async ({ app }) => {
    const { rider, booking, call } = await createRingingCall(app);

    expect(await startTestCall(rider, booking, call.id)).toEqual(call);
  });

  test('is refused before the booking has a driver', async ({ app }) => {
    const rider = await createTestRider(app);
    const booking = await createTestBooking(app, rider);

    await expect(startTestCall(rider, booking)).rejects.toMatchObject({ code: 'CALL_NOT_ALLOWED' });
  });

  test('is refused after the booking has ended', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await cancelTestBooking(rider, booking);

    await expect(startTestCall(driver, booking)).rejects.toMatchObject({ code: 'CALL_NOT_ALLOWED' });
  });

  test('is refused for the booking of another rider', async ({ app }) => {
    const { booking } = await createMatchedRide(app);

    await expect(startTestCall(await createTestRider(app), booking)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('is refused for the sixteenth time in ten minutes', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    for (let index = 0; index < 15; index += 1) await startTestCall(rider, booking);

    await expect(startTestCall(rider, booking)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  test('accepts one of two simultaneous calls between the same users', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);

    const results = await Promise.allSettled([startTestCall(rider, booking), startTestCall(driver, booking)]);

    expect(results.map((result) => result.status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('a driver in another call', () => {
  test('is busy', async ({ app }) => {
    const { secondRider, secondBooking } = await createPooledActiveCall(app);

    await expect(startTestCall(secondRider, secondBooking)).rejects.toMatchObject({ code: 'CALL_PEER_BUSY' });
  });

  test('is free after 40 s without a keep-alive message', async ({ app }) => {
    const { secondRider, secondBooking } = await createPooledActiveCall(app);

    await advanceClock(app, 40 * SECOND_MS);

    await expect(startTestCall(secondRider, secondBooking)).resolves.toMatchObject({ peerName: 'Kwame' });
  });

  test('stays busy while keep-alive messages arrive', async ({ app }) => {
    const { rider, call, secondRider, secondBooking } = await createPooledActiveCall(app);
    await advanceClock(app, 30 * SECOND_MS);

    await handleCallMessage(app.context, rider.id, { type: 'callKeepAlive', callId: call.id });
    await advanceClock(app, 30 * SECOND_MS);

    await expect(startTestCall(secondRider, secondBooking)).rejects.toMatchObject({ code: 'CALL_PEER_BUSY' });
  });
});

describe('answering', () => {
  test('tells the caller', async ({ app }) => {
    const { rider, driver, call } = await createRingingCall(app);
    const socket = await openUserSocket(app, rider);

    await answerTestCall(driver, call);

    expect(await socket.waitForMessage('callAnswered')).toMatchObject({ callId: call.id });
  });

  test('is refused for the caller', async ({ app }) => {
    const { rider, call } = await createRingingCall(app);

    await expect(answerTestCall(rider, call)).rejects.toMatchObject({ code: 'CALL_NOT_RINGING' });
  });

  test('is refused on a second device', async ({ app }) => {
    const { driver, call } = await createActiveCall(app);

    await expect(answerTestCall(driver, call)).rejects.toMatchObject({ code: 'CALL_NOT_RINGING' });
  });
});

describe('signalling', () => {
  test('reaches a participant on another server process', async ({ app, secondServer }) => {
    const { rider, driver, call } = await createActiveCall(app);
    const riderSocket = await openUserSocket(app, rider);
    const driverSocket = await openUserSocket(secondServer, driver);

    driverSocket.sendMessage({ type: 'callSignal', callId: call.id, signal: OFFER });

    expect(await riderSocket.waitForMessage('callSignal')).toMatchObject({ signal: OFFER });
  });

  test('ignores a signal from a user outside the call', async ({ app }) => {
    const { rider, driver, call } = await createActiveCall(app);
    const otherRider = await createTestRider(app);
    const socket = await openUserSocket(app, rider);

    await handleCallMessage(app.context, otherRider.id, {
      type: 'callSignal',
      callId: call.id,
      signal: { ...OFFER, sdp: 'other' },
    });
    await handleCallMessage(app.context, driver.id, { type: 'callSignal', callId: call.id, signal: OFFER });

    expect(await socket.waitForMessage('callSignal')).toMatchObject({ signal: OFFER });
  });

  test('repeats callEnded to a participant who missed it', async ({ app }) => {
    const { rider, driver, call } = await createActiveCall(app);
    await endTestCall(driver, call, 'hungUp');
    const socket = await openUserSocket(app, rider);

    socket.sendMessage({ type: 'callKeepAlive', callId: call.id });

    expect(await socket.waitForMessage('callEnded')).toMatchObject({ reason: 'hungUp' });
  });
});

describe('ending', () => {
  test('tells the caller of a decline', async ({ app }) => {
    const { rider, driver, call } = await createRingingCall(app);
    const socket = await openUserSocket(app, rider);

    await endTestCall(driver, call, 'declined');

    expect(await socket.waitForMessage('callEnded')).toMatchObject({ reason: 'declined' });
  });

  test('ends an unanswered call after 30 s', async ({ app }) => {
    const { rider } = await createRingingCall(app);
    const socket = await openUserSocket(app, rider);

    await advanceClock(app, 30 * SECOND_MS);

    expect(await socket.waitForMessage('callEnded')).toMatchObject({ reason: 'noAnswer' });
  });

  test('keeps an answered call past the ring timeout', async ({ app }) => {
    const { rider, call } = await createActiveCall(app);

    await advanceClock(app, 30 * SECOND_MS);

    expect(await getCall(app.context.database, rider.id, call.id)).toMatchObject({ status: 'active' });
  });

  test('ends the call when its booking ends', async ({ app }) => {
    const { rider, driver, booking } = await createActiveCall(app);
    const socket = await openUserSocket(app, driver);

    await cancelTestBooking(rider, booking);

    expect(await socket.waitForMessage('callEnded')).toMatchObject({ reason: 'hungUp' });
  });

  test('is refused for a user outside the call', async ({ app }) => {
    const { call } = await createActiveCall(app);

    await expect(endTestCall(await createTestRider(app), call, 'hungUp')).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});
