import { randomUUID } from 'node:crypto';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { answerCallEndpoint, endCallEndpoint, startCallEndpoint } from '@campus-ride/domain/calls/endpoints';
import type { CallEndReason } from '@campus-ride/domain/calls/schemas';
import type { TestApp } from './create-test-app.ts';
import { createMatchedRide } from './ride-fixtures.ts';
import type { TestUser } from './users.ts';

export async function startTestCall(caller: TestUser, booking: Pick<Booking, 'id'>, id: string = randomUUID()) {
  return (await caller.api.request(startCallEndpoint, { body: { id, bookingId: booking.id } })).call;
}

export function answerTestCall(callee: TestUser, { id }: { id: string }) {
  return callee.api.request(answerCallEndpoint, { params: { id } });
}

export function endTestCall(user: TestUser, { id }: { id: string }, reason: CallEndReason) {
  return user.api.request(endCallEndpoint, { params: { id }, body: { reason } });
}

export async function createRingingCall(app: TestApp) {
  const ride = await createMatchedRide(app);
  return { ...ride, call: await startTestCall(ride.rider, ride.booking) };
}

export async function createActiveCall(app: TestApp) {
  const ringingCall = await createRingingCall(app);
  await answerTestCall(ringingCall.driver, ringingCall.call);
  return ringingCall;
}
