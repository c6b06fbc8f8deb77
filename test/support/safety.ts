import { randomUUID } from 'node:crypto';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { listSosEventsEndpoint, reportSosEndpoint } from '@campus-ride/domain/sos/endpoints';
import type { SosReport } from '@campus-ride/domain/sos/schemas';
import { createShareLinkEndpoint } from '@campus-ride/domain/tracking/endpoints';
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

export async function shareTestRide(rider: TestUser, { id }: Pick<Booking, 'id'>) {
  return (await rider.api.request(createShareLinkEndpoint, { params: { id } })).url;
}

export async function fetchPageHtml(url: string) {
  return (await fetch(url)).text();
}
