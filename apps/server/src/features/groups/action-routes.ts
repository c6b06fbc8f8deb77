import {
  acceptGroupInviteEndpoint,
  confirmGroupRequoteEndpoint,
  declineGroupInviteEndpoint,
  dropAwaitedMembersEndpoint,
} from '@campus-ride/domain/groups/endpoints';
import type { Group, GroupInvite } from '@campus-ride/domain/groups/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { App } from '../../http/fastify-app.ts';
import { lockOwnBooking } from '../booking-records/lock-booking.ts';
import type { InviteKey } from '../group-records/queries.ts';
import { acceptInvite, declineInvite, dropAwaitedMembers } from './group-invites.ts';
import { confirmGroupRequote } from './group-requote.ts';
import { getGroupView, getInviteView } from './group-views.ts';

interface ResourceRequest {
  user: { id: string };
  params: { id: string };
}

async function runOrganiserAction(
  context: AppContext,
  { user, params }: ResourceRequest,
  action: (transaction: TransactionContext, lockedBooking: BookingRow) => Promise<void>,
): Promise<Group> {
  const access = { bookingId: params.id, userId: user.id };
  await runInTransaction(context, async (transaction) => {
    await action(transaction, await lockOwnBooking(transaction.database, access));
  });
  return getGroupView(context.database, access);
}

async function runInviteeAction(
  context: AppContext,
  { user, params }: ResourceRequest,
  action: (transaction: TransactionContext, inviteKey: InviteKey) => Promise<void>,
): Promise<GroupInvite> {
  const inviteKey = { inviteId: params.id, inviteeId: user.id };
  await runInTransaction(context, (transaction) => action(transaction, inviteKey));
  return getInviteView(context.database, inviteKey);
}

export function registerGroupActionRoutes(app: App, context: AppContext): void {
  app.route({
    ...dropAwaitedMembersEndpoint,
    handler: (request) => runOrganiserAction(context, request, dropAwaitedMembers),
  });
  app.route({
    ...confirmGroupRequoteEndpoint,
    handler: (request) =>
      runOrganiserAction(context, request, (transaction, booking) =>
        confirmGroupRequote(transaction, booking, request.body.expectedSharePesewas),
      ),
  });
  app.route({
    ...acceptGroupInviteEndpoint,
    handler: (request) =>
      runInviteeAction(context, request, (transaction, inviteKey) =>
        acceptInvite(transaction, inviteKey, request.body),
      ),
  });
  app.route({ ...declineGroupInviteEndpoint, handler: (request) => runInviteeAction(context, request, declineInvite) });
}
