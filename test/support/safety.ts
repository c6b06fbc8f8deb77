import { randomUUID } from 'node:crypto';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { answerCallEndpoint, endCallEndpoint, startCallEndpoint } from '@campus-ride/domain/calls/endpoints';
import type { CallEndReason } from '@campus-ride/domain/calls/schemas';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { listSosEventsEndpoint, reportSosEndpoint } from '@campus-ride/domain/sos/endpoints';
import type { SosReport } from '@campus-ride/domain/sos/schemas';
import { createShareLinkEndpoint } from '@campus-ride/domain/tracking/endpoints';
import { recordDeliveryReport } from '@campus-ride/server/features/sms/record-delivery-report';
import { runDueJobs } from './advance-clock.ts';
import type { TestBookingOptions } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { arriveAtTestPickup, pickUpTestRider } from './drivers.ts';
import { createMatchedRide } from './ride-fixtures.ts';
import type { TestUser } from './users.ts';

export const TRUSTED_CONTACT = { name: 'Mum', phone: '+233244000111' };
export const OPERATOR_PHONE = '+233240000000';

/** Ama is in Kwame's car, which is at Great Hall. Both have `TRUSTED_CONTACT`. */
export async function createRideOnTrip(app: TestApp, options?: TestBookingOptions) {
  const ride = await createMatchedRide(app, options);
  await arriveAtTestPickup(ride.driver, ride.booking);
  await pickUpTestRider(ride.driver, ride.booking);
  for (const { api } of [ride.rider, ride.driver]) {
    await api.request(updateProfileEndpoint, { body: { trustedContact: TRUSTED_CONTACT } });
  }
  return ride;
}

export function buildTestSosReport(app: TestApp, overrides: Partial<SosReport> = {}): SosReport {
  return {
    actorType: 'rider',
    bookingId: null,
    position: null,
    triggeredAt: app.context.clock.now().toISOString(),
    wasComposerOpened: false,
    isMarkedSafe: false,
    ...overrides,
  };
}

/** Raises a new event, or updates the one whose `id` is in `overrides`. */
export function reportTestSos(app: TestApp, user: TestUser, overrides: Partial<SosReport & { id: string }> = {}) {
  const report = buildTestSosReport(app, overrides);
  return user.api.request(reportSosEndpoint, { params: { id: overrides.id ?? randomUUID() }, body: report });
}

export async function fetchSosEvents(user: TestUser) {
  return (await user.api.request(listSosEventsEndpoint, { querystring: {} })).items;
}

/** Sends the queued messages first. */
export async function listSmsTexts(app: TestApp, phone: string) {
  await runDueJobs(app);
  return app.smsSender.messages.filter((message) => message.to === phone).map((message) => message.text);
}

export async function listSmsLinks(app: TestApp, phone: string) {
  return (await listSmsTexts(app, phone)).flatMap((text) => text.match(/http\S+\/t\/\S+/) ?? []);
}

export async function getSmsLink(app: TestApp, phone: string) {
  const [link] = await listSmsLinks(app, phone);
  if (!link) throw new Error(`no SMS to ${phone} contains a tracking link`);
  return link;
}

/** Makes the gateway refuse every SMS. The returned function ends the outage. */
export function startSmsOutage(app: TestApp) {
  app.context.logger.level = 'silent';
  app.smsSender.refuseNextAttempts(Infinity);
  return () => app.smsSender.refuseNextAttempts(0);
}

export async function deliverQueuedSms(app: TestApp) {
  await runDueJobs(app);
  for (const { id } of app.smsSender.messages)
    await recordDeliveryReport(app.context, { messageId: id, status: 'delivered' });
}

export async function shareTestRide(rider: TestUser, { id }: Pick<Booking, 'id'>) {
  return (await rider.api.request(createShareLinkEndpoint, { params: { id } })).url;
}

export async function fetchPageHtml(url: string) {
  return (await fetch(url)).text();
}

export async function startTestCall(caller: TestUser, booking: Pick<Booking, 'id'>, id: string = randomUUID()) {
  return (await caller.api.request(startCallEndpoint, { body: { id, bookingId: booking.id } })).call;
}

export function answerTestCall(callee: TestUser, { id }: { id: string }) {
  return callee.api.request(answerCallEndpoint, { params: { id } });
}

export function endTestCall(user: TestUser, { id }: { id: string }, reason: CallEndReason) {
  return user.api.request(endCallEndpoint, { params: { id }, body: { reason } });
}
