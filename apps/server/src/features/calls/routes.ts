import { ApiError } from '@campus-ride/domain/api/api-error';
import {
  answerCallEndpoint,
  endCallEndpoint,
  getIncomingCallEndpoint,
  listMissedCallsEndpoint,
  startCallEndpoint,
} from '@campus-ride/domain/calls/endpoints';
import type { IceConfiguration } from '@campus-ride/domain/calls/schemas';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { AppContext, Clock } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { answerCall } from './answer-call.ts';
import { endCall } from './end-call.ts';
import { listMissedCalls } from './missed-calls.ts';
import { findIncomingCall } from './queries.ts';
import { startCall } from './start-call.ts';
import type { VoiceRelay } from './voice-relay.ts';

const CREDENTIAL_LIFETIME_MS = 15 * MINUTE_MS;

function getVoiceRelay({ voiceRelay }: AppContext): VoiceRelay {
  if (!voiceRelay) throw new ApiError('CALLS_UNAVAILABLE', 'TURN_URLS is not set');
  return voiceRelay;
}

function grantRelayAccess(voiceRelay: VoiceRelay, clock: Clock, userId: string): IceConfiguration {
  const expiresAt = addMilliseconds(clock.now(), CREDENTIAL_LIFETIME_MS);
  return voiceRelay.createIceConfiguration({ participantId: userId, expiresAt });
}

export function registerCallRoutes(app: App, context: AppContext): void {
  app.route({
    ...startCallEndpoint,
    handler: async ({ user, body }) => {
      const voiceRelay = getVoiceRelay(context);
      const call = await startCall(context, user.id, body);
      return { call, iceConfiguration: grantRelayAccess(voiceRelay, context.clock, user.id) };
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
      const voiceRelay = getVoiceRelay(context);
      await answerCall(context, user.id, params.id);
      return grantRelayAccess(voiceRelay, context.clock, user.id);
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
