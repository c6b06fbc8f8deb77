import {
  getBookingInviteEndpoint,
  getGroupEndpoint,
  getGroupInviteEndpoint,
  listGroupInvitesEndpoint,
  lookUpInviteeEndpoint,
} from '@campus-ride/domain/groups/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { registerGroupActionRoutes } from './action-routes.ts';
import { getBookingInviteView, getGroupView, getInviteView, listInviteViews } from './group-views.ts';
import { lookUpInvitee } from './look-up-invitee.ts';

export function registerGroupRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({ ...lookUpInviteeEndpoint, handler: ({ user, body }) => lookUpInvitee(context, user, body.phone) });
  app.route({
    ...getGroupEndpoint,
    handler: ({ user, params }) => getGroupView(database, { bookingId: params.id, userId: user.id }),
  });
  app.route({ ...listGroupInvitesEndpoint, handler: ({ user }) => listInviteViews(database, user.id) });
  app.route({
    ...getGroupInviteEndpoint,
    handler: ({ user, params }) => getInviteView(database, { inviteId: params.id, inviteeId: user.id }),
  });
  app.route({
    ...getBookingInviteEndpoint,
    handler: ({ user, params }) => getBookingInviteView(database, { bookingId: params.id, userId: user.id }),
  });
  registerGroupActionRoutes(app, context);
}
