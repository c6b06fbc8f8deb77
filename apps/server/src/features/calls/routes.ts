import {
  answerCallEndpoint,
  endCallEndpoint,
  getIncomingCallEndpoint,
  listMissedCallsEndpoint,
  startCallEndpoint,
} from '@campus-ride/domain/calls/endpoints';
import type { IceConfiguration } from '@campus-ride/domain/calls/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { answerCall } from './answer-call.ts';
import { endCall } from './end-call.ts';
import { listMissedCalls } from './missed-calls.ts';
import { findIncomingCall } from './queries.ts';
import { startCall } from './start-call.ts';

const CREDENTIAL_LIFETIME_MS = 15 * MINUTE_MS;

function grantRelayAccess({ voiceRelay, clock }: AppContext, userId: string): IceConfiguration {
  const expiresAt = addMilliseconds(clock.now(), CREDENTIAL_LIFETIME_MS);
  return voiceRelay.createIceConfiguration({ participantId: userId, expiresAt });
}

export function registerCallRoutes(app: App, context: AppContext): void {
  app.route({
    ...startCallEndpoint,
    handler: async ({ user, body }) => {
      const call = await startCall(context, user.id, body);
      return { call, iceConfiguration: grantRelayAccess(context, user.id) };
    },
  });
  app.route({
    ...getIncomingCallEndpoint,
    handler: async ({ user }) => ({ call: await findIncomingCall(context.database, user.id, context.clock.now()) }),
  });
  app.route({ ...listMissedCallsEndpoint, handler: ({ user }) => listMissedCalls(context.database, user.id) });
  app.route({
    ...answerCallEndpoint,
    handler: async ({ user, params }) => {
      await answerCall(context, user.id, params.id);
      return grantRelayAccess(context, user.id);
    },
  });
  app.route({
    ...endCallEndpoint,
    handler: async ({ user, params, body }) => {
      await endCall(context, user.id, params.id, body.reason);
      return {};
    },
  });
}
