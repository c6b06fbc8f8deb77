import {
  cancelPaymentEndpoint,
  createPaymentEndpoint,
  getPaymentEndpoint,
  listUnfinishedPaymentsEndpoint,
} from '@campus-ride/domain/payments/endpoints';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { getOwnPayment, listUnfinishedPayments } from '../payment-records/queries.ts';
import { assertMobileMoneyAvailable } from './call-gateway.ts';
import { cancelPayment } from './cancel-payment.ts';
import { createPayment } from './create-payment.ts';
import { registerPaymentPageRoutes } from './page-routes.ts';
import { buildPaymentView } from './payment-view.ts';
import { pollPayment } from './poll-payment.ts';

export function registerPaymentRoutes(app: App, context: AppContext): void {
  const { database, clock, config } = context;

  app.route({
    ...createPaymentEndpoint,
    handler: async ({ user, body }) => {
      assertMobileMoneyAvailable(context);
      const payment = await runInTransaction(context, (transaction) => createPayment(transaction, user.id, body));
      return buildPaymentView(config, payment);
    },
  });
  app.route({
    ...listUnfinishedPaymentsEndpoint,
    handler: async ({ user }) => {
      const payments = await listUnfinishedPayments(database, user.id, clock.now());
      return { payments: payments.map((payment) => buildPaymentView(config, payment)) };
    },
  });
  app.route({
    ...getPaymentEndpoint,
    handler: async ({ user, params }) => {
      const payment = await getOwnPayment(database, { id: params.id, userId: user.id }, clock.now());
      return buildPaymentView(config, await pollPayment(context, payment));
    },
  });
  app.route({
    ...cancelPaymentEndpoint,
    handler: async ({ user, params }) => {
      const payment = await getOwnPayment(database, { id: params.id, userId: user.id }, clock.now());
      return buildPaymentView(config, await cancelPayment(context, payment));
    },
  });

  app.register((scope) => registerPaymentPageRoutes(scope, context));
}
