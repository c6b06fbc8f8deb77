import { ApiError } from '@campus-ride/domain/api/api-error';
import { idSchema } from '@campus-ride/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { reconcileChargeReturns } from '../chargebacks/reconcile-charge-returns.ts';
import { confirmPayment } from '../payments/confirm-payment.ts';
import { confirmPayout } from '../payouts/send-payout.ts';

/** Each handler asks the gateway for the current state, and returns false if the gateway failed. */
const HANDLER_BY_EVENT_TYPE = {
  charge: confirmPayment,
  chargeReturn: reconcileChargeReturns,
  transfer: confirmPayout,
};

/** Replaces the body parsers of `scope`, since the signature covers the raw bytes. */
function registerWebhookRoute(scope: FastifyInstance, context: AppContext): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  scope.post('/api/payments/webhook', { config: { access: 'public' } }, async ({ body, headers }) => {
    if (!context.paymentGateway) throw new ApiError('NOT_FOUND', 'no payment gateway is configured');

    const rawBody = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
    const event = context.paymentGateway.parseWebhook({ rawBody, headers });
    if (event.type === 'invalidSignature') throw new ApiError('UNAUTHENTICATED', 'webhook signature is invalid');

    // The gateway account can also hold charges and transfers that this server did not create.
    if (event.type === 'ignored' || !idSchema.safeParse(event.reference).success) return {};

    // An error status makes the gateway repeat the webhook, which can arrive after reconciliation has stopped.
    const isVerified = await HANDLER_BY_EVENT_TYPE[event.type](context, event.reference);
    if (!isVerified) {
      throw new ApiError('SERVICE_UNAVAILABLE', `verification of ${event.type} ${event.reference} failed`);
    }
    return {};
  });
}

export function registerGatewayWebhookRoutes(app: App, context: AppContext): void {
  app.register((scope) => registerWebhookRoute(scope, context));
}
