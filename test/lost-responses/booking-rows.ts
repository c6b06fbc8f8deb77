import * as bookings from '@campus-ride/domain/bookings/endpoints';
import * as groups from '@campus-ride/domain/groups/endpoints';
import { resolveRequestEndpoint } from '@campus-ride/domain/idempotency/endpoints';
import { reportProblemEndpoint } from '@campus-ride/domain/incidents/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { acceptTestInvite, createTestGroup, declineTestInvite } from '@campus-ride/test-support/groups';
import { advanceAppTime, enterText, pressButton, pressControl } from '@campus-ride/test-support/native/interactions';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { buildOptionsPath } from '@campus-ride/test-support/trip-options';
import { createTestRider } from '@campus-ride/test-support/users';
import type { LostResponseRow } from './lost-response-row';
import { openFixture, openReceipt } from './open-rider-screen';
import { pressButtons } from './press-buttons';

function openTripOptions() {
  return openFixture(async (app) => ({ rider: await createTestRider(app), path: await buildOptionsPath(app) }));
}

function openGroup(answerInvites: (group) => Promise<unknown>) {
  return openFixture(async (app) => {
    const rider = await createTestRider(app);
    const group = await createTestGroup(app, rider);
    await answerInvites(group);
    return { rider, path: `/bookings/${group.booking.id}` };
  });
}

function openInvite() {
  return openFixture(async (app) => {
    const { esi } = await createTestGroup(app, await createTestRider(app));
    return { rider: esi, path: `/invites/${esi.inviteId}` };
  });
}

export const BOOKING_ROWS: LostResponseRow[] = [
  {
    endpoint: bookings.createBookingEndpoint,
    arrange: openTripOptions,
    act: () => pressButton('Book · GH₵8'),
    expectedText: 'Finding your ride',
    expectedRows: { table: 'bookings', count: 1 },
  },
  {
    endpoint: resolveRequestEndpoint,
    arrange: openTripOptions,
    act({ device }) {
      device.network.failingRequests.add('POST /api/bookings');
      return pressButton('Book · GH₵8');
    },
    repeat: () => advanceAppTime(3 * SECOND_MS),
    expectedText: 'Your earlier booking didn’t go through.',
    expectedRows: { table: 'requestOutcomes', count: 1 },
  },
  {
    endpoint: bookings.cancelBookingEndpoint,
    arrange: () => openFixture(createRequestedRide),
    act: () => pressButtons('Cancel request', /^Yes, cancel/),
    repeat: () => pressButton(/^Yes, cancel/),
    expectedText: 'Ride cancelled',
    expectedRows: { table: 'bookingEvents', where: { type: 'cancel' }, count: 1 },
  },
  {
    endpoint: bookings.rateBookingEndpoint,
    arrange: openReceipt,
    act: () => pressControl('radio', '4 stars'),
    expectedText: 'Thanks for rating Kwame',
    expectedRows: { table: 'drivers', where: { ratingCount: 1, ratingSum: 4 }, count: 1 },
  },
  {
    endpoint: reportProblemEndpoint,
    arrange: openReceipt,
    async act() {
      await pressButton('Report a problem');
      await enterText('What happened?', 'I left a blue umbrella.');
      await pressButton('Send report');
    },
    repeat: () => pressButton('Send report'),
    expectedText: 'Report sent',
    expectedRows: { table: 'problemReports', count: 1 },
  },
  {
    endpoint: groups.acceptGroupInviteEndpoint,
    arrange: openInvite,
    act: () => pressButton('Accept · GH₵4'),
    expectedText: 'Accepted · Cash',
    expectedRows: { table: 'bookingCharges', count: 2 },
  },
  {
    endpoint: groups.declineGroupInviteEndpoint,
    arrange: openInvite,
    act: () => pressButtons('Decline', 'Yes, decline'),
    repeat: () => pressButton('Yes, decline'),
    expectedText: 'Invite declined',
    expectedRows: { table: 'groupInvites', where: { status: 'declined' }, count: 1 },
  },
  {
    endpoint: groups.dropAwaitedMembersEndpoint,
    arrange: () => openGroup(({ esi }) => acceptTestInvite(esi)),
    act: () => pressButtons('Go without Yaw', 'Stop waiting'),
    repeat: () => pressButton('Stop waiting'),
    expectedText: 'No answer',
    expectedRows: { table: 'groupInvites', where: { status: 'expired' }, count: 1 },
  },
  {
    endpoint: groups.confirmGroupRequoteEndpoint,
    arrange: () => openGroup(({ esi, yaw }) => Promise.all([acceptTestInvite(esi), declineTestInvite(yaw)])),
    act: () => pressButton('Confirm GH₵6'),
    expectedText: 'Finding your ride',
    expectedRows: { table: 'driverSearches', count: 1 },
  },
];
