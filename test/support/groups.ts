import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { PaymentMethod } from '@campus-ride/domain/fares/schemas';
import {
  acceptGroupInviteEndpoint,
  confirmGroupRequoteEndpoint,
  declineGroupInviteEndpoint,
  getGroupEndpoint,
} from '@campus-ride/domain/groups/endpoints';
import { createTestBooking, type TestBookingOptions } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { createTestRider, type TestUser } from './users.ts';

type TestMember = TestUser & { inviteId: string };

export async function attachInviteId(app: TestApp, user: TestUser): Promise<TestMember> {
  const invite = await app.context.database
    .selectFrom('groupInvites')
    .select('id')
    .where('inviteeId', '=', user.id)
    .executeTakeFirstOrThrow();
  return { ...user, inviteId: invite.id };
}

/** The organiser invites Esi, Yaw and any `options.inviteeIds`. No one has answered. */
export async function createTestGroup(app: TestApp, organiser: TestUser, options: TestBookingOptions = {}) {
  const esi = await createTestRider(app, { name: 'Esi Boateng' });
  const yaw = await createTestRider(app, { name: 'Yaw Asante' });
  const inviteeIds = [esi.id, yaw.id, ...(options.inviteeIds ?? [])];

  const booking = await createTestBooking(app, organiser, { ...options, inviteeIds, seatCount: inviteeIds.length + 1 });
  return { booking, esi: await attachInviteId(app, esi), yaw: await attachInviteId(app, yaw) };
}

export function acceptTestInvite(member: TestMember, paymentMethod: PaymentMethod = 'cash') {
  return member.api.request(acceptGroupInviteEndpoint, { params: { id: member.inviteId }, body: { paymentMethod } });
}

export function declineTestInvite(member: TestMember) {
  return member.api.request(declineGroupInviteEndpoint, { params: { id: member.inviteId } });
}

export function fetchGroup(rider: TestUser, { id }: Pick<Booking, 'id'>) {
  return rider.api.request(getGroupEndpoint, { params: { id } });
}

export function confirmTestRequote(organiser: TestUser, { id }: Pick<Booking, 'id'>, expectedSharePesewas: number) {
  return organiser.api.request(confirmGroupRequoteEndpoint, { params: { id }, body: { expectedSharePesewas } });
}
