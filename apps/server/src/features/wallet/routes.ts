import { getWalletEndpoint, listWalletTransactionsEndpoint } from '@campus-ride/domain/wallet/endpoints';
import type { AppContext } from '../../context.ts';
import type { App } from '../../http/fastify-app.ts';
import { listOpenWalletCharges } from '../booking-records/open-wallet-charges.ts';
import { listOutstandingDebts } from '../debt-records/queries.ts';
import { listUnfinishedPayments } from '../payment-records/queries.ts';
import { getWalletBalance, listWalletTransactions, getWalletGoodwill } from '../wallet-records/queries.ts';
import { getAvailableBalance } from './available-balance.ts';

export function registerWalletRoutes(app: App, { database, clock }: AppContext): void {
  app.route({
    ...getWalletEndpoint,
    handler: async ({ user }) => ({
      balancePesewas: await getWalletBalance(database, user.id),
      goodwillPesewas: await getWalletGoodwill(database, user.id),
      availablePesewas: await getAvailableBalance(database, user.id),
      openCharges: await listOpenWalletCharges(database, user.id),
      hasDebts: (await listOutstandingDebts(database, { userId: user.id })).length > 0,
      hasUnfinishedPayments: (await listUnfinishedPayments(database, user.id, clock.now())).length > 0,
    }),
  });
  app.route({
    ...listWalletTransactionsEndpoint,
    handler: ({ user, query }) => listWalletTransactions(database, user.id, query),
  });
}
