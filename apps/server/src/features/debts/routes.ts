import { listDebtsEndpoint, settleDebtEndpoint, disputeDebtEndpoint } from '@campus-ride/domain/debts/endpoints';
import type { Debt, DebtList } from '@campus-ride/domain/debts/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { App } from '../../http/fastify-app.ts';
import { type DebtDetails, listOutstandingDebts, isBlockedByDebts } from '../debt-records/queries.ts';
import { settleDebt, disputeDebt } from './rider-actions.ts';

function buildDebtView(debt: DebtDetails): Debt {
  const { id, amountPesewas, bookingId, destinationName, supportReference } = debt;
  return {
    id,
    amountPesewas,
    bookingId,
    destinationName,
    supportReference,
    isDisputed: debt.status === 'disputed',
    canDispute: debt.disputedAt === null,
    createdAt: debt.createdAt.toISOString(),
  };
}

async function getDebtList(database: Database, userId: string): Promise<DebtList> {
  const debts = await listOutstandingDebts(database, { userId });
  return { debts: debts.map(buildDebtView), isBookingBlocked: await isBlockedByDebts(database, userId) };
}

export function registerDebtRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({ ...listDebtsEndpoint, handler: ({ user }) => getDebtList(database, user.id) });

  app.route({
    ...settleDebtEndpoint,
    handler: async ({ user, params }) => {
      await runInTransaction(context, (transaction) => settleDebt(transaction, { debtId: params.id, userId: user.id }));
      return getDebtList(database, user.id);
    },
  });

  app.route({
    ...disputeDebtEndpoint,
    handler: async ({ user, params, body }) => {
      await runInTransaction(context, (transaction) =>
        disputeDebt(transaction, { debtId: params.id, userId: user.id }, body.reason),
      );
      return getDebtList(database, user.id);
    },
  });
}
