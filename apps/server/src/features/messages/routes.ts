import {
  listMessagesEndpoint,
  sendMessageEndpoint,
  setPickupNoteEndpoint,
} from '@campus-ride/domain/messages/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { listMessages } from './queries.ts';
import { sendMessage } from './send-message.ts';
import { setPickupNote } from './set-pickup-note.ts';

export function registerMessageRoutes(app: App, context: AppContext): void {
  app.route({
    ...listMessagesEndpoint,
    handler: ({ user, params }) => listMessages(context.database, { bookingId: params.id, userId: user.id }),
  });
  app.route({
    ...sendMessageEndpoint,
    handler: ({ user, params, body }) => sendMessage(context, { bookingId: params.id, userId: user.id }, body),
  });
  app.route({
    ...setPickupNoteEndpoint,
    handler: ({ user, params, body }) => setPickupNote(context, { bookingId: params.id, userId: user.id }, body.text),
  });
}
