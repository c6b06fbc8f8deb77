import * as bookings from '@campus-ride/domain/bookings/driver-endpoints';
import * as dispatch from '@campus-ride/domain/dispatch/endpoints';
import { reportPositionEndpoint } from '@campus-ride/domain/drivers/endpoints';
import { STATIONARY_REPORT_INTERVAL_MS } from '@campus-ride/domain/drivers/schemas';
import { reportRiderEndpoint } from '@campus-ride/domain/incidents/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestDriver, reportTestPosition } from '@campus-ride/test-support/drivers';
import { arrangeBooking, renderBooking } from '@campus-ride/test-support/native/drive-screen';
import { advanceAppTime, enterText, pressButton } from '@campus-ride/test-support/native/interactions';
import { confirmSlider, renderDriverApp } from '@campus-ride/test-support/native/render-driver-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import type { LostResponseRow } from './lost-response-row';
import { pressButtons } from './press-buttons';

/** The app repeats a queued action by itself. */
function waitForQueueFlush() {
  return advanceAppTime(5 * SECOND_MS);
}

export const DRIVER_ROWS: LostResponseRow[] = [
  {
    endpoint: dispatch.setDutyEndpoint,
    async arrange() {
      const app = await startTestApp();
      return { app, device: await renderDriverApp(app, { user: await createTestDriver(app, { isOnDuty: false }) }) };
    },
    act: () => pressButton('Go on duty'),
    expectedText: 'Looking for rides',
    expectedRows: { table: 'drivers', where: { onDutySince: null }, count: 0 },
  },
  {
    endpoint: reportPositionEndpoint,
    arrange: () => renderBooking('accepted'),
    act: ({ device, booking }) => device.locationTracker.emitReading(booking.pickup),
    async repeat({ device, booking }) {
      await advanceAppTime(STATIONARY_REPORT_INTERVAL_MS);
      await device.locationTracker.emitReading(booking.pickup);
    },
    expectedText: 'Slide when you arrive',
    expectedRows: { table: 'driverPositions', count: 1 },
  },
  {
    endpoint: dispatch.acceptOfferEndpoint,
    arrange: () => renderBooking('offered'),
    act: () => pressButton('Accept'),
    expectedText: 'Slide when you arrive',
    expectedRows: { table: 'rides', count: 1 },
  },
  {
    endpoint: dispatch.declineOfferEndpoint,
    arrange: () => renderBooking('offered'),
    act: () => pressButton('Decline'),
    expectedText: 'Looking for rides',
    expectedRows: { table: 'offers', where: { status: 'declined' }, count: 1 },
  },
  {
    endpoint: dispatch.arriveAtPickupEndpoint,
    arrange: () => renderBooking('accepted'),
    act: () => confirmSlider('Slide when you arrive at Unity Hall'),
    repeat: waitForQueueFlush,
    expectedText: 'Enter pickup code',
    expectedRows: { table: 'notifications', where: { kind: 'driverArrived' }, count: 1 },
  },
  {
    endpoint: dispatch.pickUpRiderEndpoint,
    arrange: () => renderBooking('arrived'),
    act: ({ booking }) => pressButton('Enter pickup code').then(() => enterText('Pickup code', booking.pickupCode)),
    repeat: ({ booking }) => enterText('Pickup code', '').then(() => enterText('Pickup code', booking.pickupCode)),
    expectedText: '1 of 4 seats',
    expectedRows: { table: 'bookingEvents', where: { type: 'pickUp' }, count: 1 },
  },
  {
    endpoint: dispatch.cancelAssignmentEndpoint,
    arrange: () => renderBooking('accepted'),
    act: () => pressButtons('Problem with this trip', /I can’t pick up Ama/, 'Yes, cancel pickup'),
    repeat: () => pressButton('Yes, cancel pickup'),
    expectedText: 'Looking for rides',
    expectedRows: { table: 'bookingEvents', where: { type: 'rematch' }, count: 1 },
  },
  {
    endpoint: bookings.reportNoShowEndpoint,
    async arrange() {
      const { app, driver, booking } = await arrangeBooking('arrived');
      await advanceClock(app, 3 * MINUTE_MS);
      await reportTestPosition(app, driver, booking.pickup);
      return { app, device: await renderDriverApp(app, { user: driver }) };
    },
    act: () => pressButtons('Report a no-show', 'Yes, report no-show'),
    repeat: () => pressButton('Yes, report no-show'),
    expectedText: 'Looking for rides',
    expectedRows: { table: 'notifications', where: { kind: 'noShow' }, count: 1 },
  },
  {
    endpoint: bookings.reportBreakdownEndpoint,
    arrange: () => renderBooking('onTrip'),
    act: () => pressButtons('Problem with this trip', /My car has broken down/, 'Yes, end trip'),
    repeat: () => pressButton('Yes, end trip'),
    expectedText: 'You’re off duty',
    expectedRows: { table: 'bookingEvents', where: { type: 'abort' }, count: 1 },
  },
  {
    endpoint: bookings.dropOffRiderEndpoint,
    arrange: () => renderBooking('onTrip', { paymentMethod: 'wallet' }),
    act: () => confirmSlider('Slide to drop off Ama'),
    repeat: waitForQueueFlush,
    expectedText: 'Looking for rides',
    expectedRows: { table: 'walletTransactions', where: { amountPesewas: -700 }, count: 1 },
  },
  {
    endpoint: bookings.confirmCashReceivedEndpoint,
    arrange: () => renderBooking('onTrip'),
    act: () => confirmSlider('Slide to drop off Ama').then(() => pressButton('Received GH₵8')),
    repeat: waitForQueueFlush,
    expectedText: 'Looking for rides',
    expectedRows: { table: 'bookingCharges', where: { status: 'paid' }, count: 1 },
  },
  {
    endpoint: reportRiderEndpoint,
    arrange: () => renderBooking('onTrip'),
    async act() {
      await pressButtons('Problem with this trip', /^Report Ama/);
      await enterText('What happened?', 'She tore the seat cover.');
      await pressButton('Send report');
    },
    repeat: () => pressButton('Send report'),
    expectedText: 'Report sent',
    expectedRows: { table: 'incidents', count: 1 },
  },
];
