import {
  listPassesEndpoint,
  listPassProductsEndpoint,
  purchasePassEndpoint,
} from '@campus-ride/domain/passes/endpoints';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { App } from '../../http/fastify-app.ts';
import { listActivePasses, listPassProducts } from '../pass-records/queries.ts';
import { purchasePass } from './purchase-pass.ts';

export function registerPassRoutes(app: App, context: AppContext): void {
  const { database, clock } = context;

  app.route({
    ...listPassProductsEndpoint,
    handler: async ({ user }) => ({ products: await listPassProducts(database, user.id) }),
  });
  app.route({
    ...listPassesEndpoint,
    handler: async ({ user }) => ({ passes: await listActivePasses(database, user.id, clock.now()) }),
  });
  app.route({
    ...purchasePassEndpoint,
    handler: async ({ user, body }) => {
      await runInTransaction(context, (transaction) => purchasePass(transaction, user.id, body));
      return {};
    },
  });
}
