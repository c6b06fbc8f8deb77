import {
  endStaffSessionEndpoint,
  getStaffSessionEndpoint,
  sendStaffPhoneCodeEndpoint,
  verifyStaffEmailCodeEndpoint,
  verifyStaffPhoneCodeEndpoint,
} from '@campus-ride/domain/console/session';
import type { AppContext } from '../context.ts';
import { listCampusesById } from '../features/campuses/queries.ts';
import { revokeStaffSession } from '../features/staff/staff-sessions.ts';
import { completeStaffSignIn, sendStaffPhoneCode, verifyStaffEmailCode } from '../features/staff/staff-sign-in.ts';
import type { App } from '../http/fastify-app.ts';

export function registerSessionRoutes(app: App, context: AppContext): void {
  app.route({ ...verifyStaffEmailCodeEndpoint, handler: ({ body }) => verifyStaffEmailCode(context, body) });
  app.route({ ...sendStaffPhoneCodeEndpoint, handler: ({ body }) => sendStaffPhoneCode(context, body.signInToken) });
  app.route({
    ...verifyStaffPhoneCodeEndpoint,
    handler: async ({ body }) => ({ sessionToken: await completeStaffSignIn(context, body) }),
  });
  app.route({
    ...getStaffSessionEndpoint,
    handler: async ({ staff: { id, name, role, campusIds, sessionExpiresAt } }) => ({
      id,
      name,
      role,
      campuses: await listCampusesById(context.database, campusIds),
      sessionExpiresAt: sessionExpiresAt.toISOString(),
    }),
  });
  app.route({
    ...endStaffSessionEndpoint,
    handler: async ({ staff }) => {
      await revokeStaffSession(context.database, staff.sessionId);
      return {};
    },
  });
}
