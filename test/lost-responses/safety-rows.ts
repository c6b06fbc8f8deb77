import * as calls from '@campus-ride/domain/calls/endpoints';
import { answerRideCheckEndpoint } from '@campus-ride/domain/ride-checks/endpoints';
import { reportSosEndpoint } from '@campus-ride/domain/sos/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import * as tracking from '@campus-ride/domain/tracking/endpoints';
import { endTestCall, startTestCall } from '@campus-ride/test-support/calls';
import { holdSosButton } from '@campus-ride/test-support/native/hold-sos-button';
import { advanceAppTime, pressButton } from '@campus-ride/test-support/native/interactions';
import { openTestRideCheck } from '@campus-ride/test-support/ride-checks';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import type { LostResponseRow } from './lost-response-row';
import { openFixture } from './open-rider-screen';
import { pressButtons } from './press-buttons';

export const SAFETY_ROWS: LostResponseRow[] = [
  {
    endpoint: reportSosEndpoint,
    arrange: () => openFixture(createRideOnTrip),
    act: holdSosButton,
    repeat: () => advanceAppTime(8 * SECOND_MS),
    expectedText: 'Alert logged',
    expectedRows: { table: 'sosEvents', count: 1 },
  },
  {
    endpoint: answerRideCheckEndpoint,
    arrange: () =>
      openFixture(async (app) => {
        const ride = await createRideOnTrip(app);
        await openTestRideCheck(app, ride.booking);
        return ride;
      }),
    act: () => pressButton('I’m OK'),
    expectedText: /^Heading to Main Library/,
    removedText: 'Is everything OK?',
    expectedRows: { table: 'rideChecks', count: 1 },
  },
  {
    endpoint: tracking.createShareLinkEndpoint,
    arrange: () => openFixture(createMatchedRide),
    act: () => pressButton('Share ride'),
    expectedText: 'Sharing live',
    expectedRows: { table: 'trackingLinks', count: 1 },
  },
  {
    endpoint: tracking.revokeShareLinkEndpoint,
    arrange: () => openFixture(createMatchedRide),
    act: () => pressButtons('Share ride', 'Sharing live', 'Stop sharing'),
    repeat: () => pressButton('Stop sharing'),
    expectedText: 'Sharing stopped. The link no longer works.',
    expectedRows: { table: 'trackingLinks', count: 0 },
  },
  {
    endpoint: calls.startCallEndpoint,
    arrange: () => openFixture(createMatchedRide),
    act: () => pressButton('Call driver'),
    repeat: () => pressButton('Call Kwame'),
    expectedText: 'Ringing…',
    expectedRows: { table: 'calls', where: { status: 'ringing' }, count: 1 },
  },
  {
    endpoint: calls.answerCallEndpoint,
    arrange: () =>
      openFixture(async (app) => {
        const ride = await createMatchedRide(app);
        return { ...ride, call: await startTestCall(ride.driver, ride.booking) };
      }),
    act: () => pressButton('Answer'),
    // The call has failed on this device, so only a new call can be answered.
    async repeat({ device, driver, booking, call }) {
      device.network.setMode('online');
      device.network.areSocketsSilent = false;
      await endTestCall(driver, call, 'dropped');
      await startTestCall(driver, booking);
      await pressButton('Answer');
    },
    expectedText: 'Connecting…',
    expectedRows: { table: 'calls', where: { status: 'active' }, count: 1 },
  },
  {
    endpoint: calls.endCallEndpoint,
    arrange: () => openFixture(createMatchedRide),
    act: () => pressButtons('Call driver', 'End call'),
    // The call has closed on this device, so only a new call can be ended.
    repeat({ device }) {
      device.network.setMode('online');
      return pressButtons('Call driver', 'End call');
    },
    expectedText: 'Call driver',
    expectedRows: { table: 'calls', where: { status: 'ended' }, count: 2 },
  },
];
