import {
  sendEmailCodeEndpoint,
  sendPhoneCodeEndpoint,
  signOutEndpoint,
  verifyEmailCodeEndpoint,
  verifyPhoneCodeEndpoint,
} from '@campus-ride/domain/auth/endpoints';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { sendEmailCode } from './send-email-code.ts';
import { revokeSession } from './sessions.ts';
import { completeSignIn, sendSignInPhoneCode, verifyEmailCode } from './sign-in.ts';

export function registerAuthRoutes(app: App, context: AppContext): void {
  app.route({ ...sendEmailCodeEndpoint, handler: ({ body, ip }) => sendEmailCode(context, body.email, ip) });
  app.route({ ...verifyEmailCodeEndpoint, handler: ({ body }) => verifyEmailCode(context, body.email, body) });
  app.route({ ...sendPhoneCodeEndpoint, handler: ({ body, ip }) => sendSignInPhoneCode(context, body, ip) });
  app.route({ ...verifyPhoneCodeEndpoint, handler: ({ body }) => completeSignIn(context, body) });
  app.route({
    ...signOutEndpoint,
    handler: async ({ params }) => {
      await runInTransaction(context, (transaction) => revokeSession(transaction, params.id));
      return {};
    },
  });
}
