import {
  creditPaymentEndpoint,
  exportDriverBalancesEndpoint,
  getGatewayBalanceEndpoint,
  getLedgerAuditEndpoint,
  getMoneyOverviewEndpoint,
  listCampusPaymentsEndpoint,
  listCampusPayoutsEndpoint,
  listRefundsDueEndpoint,
  markRefundPaidEndpoint,
  payDriverEndpoint,
  sendRefundDueEndpoint,
  startLedgerAuditEndpoint,
} from '@campus-ride/domain/console/money';
import type { AppContext } from '../context.ts';
import { auditLedgerJob } from '../features/money-management/jobs.ts';
import { findLatestLedgerAudit } from '../features/money-management/ledger-audits.ts';
import {
  recordManualRefund,
  resolveMismatchedPayment,
  sendRefundDue,
  settleDriverBalance,
} from '../features/money-management/money-operations.ts';
import { formatBalancesCsv, getMoneyOverview } from '../features/money-management/money-overview.ts';
import { assertMobileMoneyAvailable, callGateway } from '../features/payments/call-gateway.ts';
import { listPayouts } from '../features/payouts/queries.ts';
import { listRefundsDue } from '../features/refunds/refunds-due.ts';
import { listPayments } from '../features/support/list-payments.ts';
import type { App } from '../http/fastify-app.ts';
import { runChangeOnce } from './run-change-once.ts';
import { runChange } from './run-change.ts';

function serializeCreatedAt<Row extends { createdAt: Date }>(row: Row): Omit<Row, 'createdAt'> & { createdAt: string } {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

function registerOverviewRoutes(app: App, context: AppContext): void {
  const { database, clock } = context;

  app.route({
    ...getMoneyOverviewEndpoint,
    handler: ({ params }) => getMoneyOverview(database, params.campusId, clock.now()),
  });

  app.route({
    ...exportDriverBalancesEndpoint,
    handler: async ({ params }) => {
      const { drivers } = await getMoneyOverview(database, params.campusId, clock.now());
      return { csv: formatBalancesCsv(drivers) };
    },
  });

  app.route({
    ...getGatewayBalanceEndpoint,
    handler: async () => ({ balancePesewas: await callGateway(context, (gateway) => gateway.getBalance()) }),
  });

  app.route({
    ...getLedgerAuditEndpoint,
    handler: async ({ staff }) => ({ audit: await findLatestLedgerAudit(database, staff) }),
  });

  app.route({
    ...startLedgerAuditEndpoint,
    handler: () =>
      runChange(context, (transaction) => transaction.enqueueJob(auditLedgerJob, {}, { singletonKey: 'ledger' })),
  });
}

function registerListRoutes(app: App, { database }: AppContext): void {
  app.route({
    ...listCampusPayoutsEndpoint,
    handler: async ({ params, query }) => {
      const page = await listPayouts(database, { ...query, campusIds: [params.campusId] });
      return { ...page, items: page.items.map(serializeCreatedAt) };
    },
  });

  app.route({
    ...listCampusPaymentsEndpoint,
    handler: async ({ params, query }) => {
      const page = await listPayments(database, { ...query, campusIds: [params.campusId] });
      return { ...page, items: page.items.map(serializeCreatedAt) };
    },
  });

  app.route({
    ...listRefundsDueEndpoint,
    handler: async ({ params }) =>
      (await listRefundsDue(database, { campusIds: [params.campusId] })).map(serializeCreatedAt),
  });
}

function registerChangeRoutes(app: App, context: AppContext): void {
  app.route({
    ...payDriverEndpoint,
    handler: ({ staff: actor, params, body: { reason, ...payout } }) => {
      if (payout.method === 'transfer') assertMobileMoneyAvailable(context);
      return runChange(context, (transaction) =>
        settleDriverBalance(transaction, { ...payout, driverId: params.id }, { actor, reason }),
      );
    },
  });

  app.route({
    ...creditPaymentEndpoint,
    handler: ({ staff: actor, params, body: { reason, ...credit } }) =>
      runChange(context, (transaction) =>
        resolveMismatchedPayment(transaction, { ...credit, paymentId: params.id }, { actor, reason }),
      ),
  });

  app.route({
    ...sendRefundDueEndpoint,
    handler: ({ staff: actor, params, body: { reason, ...transfer } }) => {
      assertMobileMoneyAvailable(context);
      return runChange(context, (transaction) =>
        sendRefundDue(transaction, { ...transfer, refundId: params.id }, { actor, reason }),
      );
    },
  });

  app.route({
    ...markRefundPaidEndpoint,
    handler: (request) =>
      runChangeOnce(context, request, (transaction, operatorRequest) =>
        recordManualRefund(transaction, request.params.id, operatorRequest),
      ),
  });
}

export function registerMoneyRoutes(app: App, context: AppContext): void {
  registerOverviewRoutes(app, context);
  registerListRoutes(app, context);
  registerChangeRoutes(app, context);
}
