import {
  getDriverBalanceEndpoint,
  listPayoutsEndpoint,
  sendPayoutNumberCodeEndpoint,
  setPayoutNumberEndpoint,
} from '@campus-ride/domain/payouts/endpoints';
import type { DriverBalance } from '@campus-ride/domain/payouts/schemas';
import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/schema.ts';
import type { App } from '../../http/fastify-app.ts';
import { getDriverBalance, findCutoverTime } from '../earnings/driver-balance.ts';
import { findPayoutNumber, listPayouts } from './queries.ts';
import { sendPayoutNumberCode, setPayoutNumber } from './set-payout-number.ts';

async function getBalanceView(database: Database, driverId: string): Promise<DriverBalance> {
  const payoutNumber = await findPayoutNumber(database, driverId);
  return {
    balancePesewas: await getDriverBalance(database, driverId),
    cutoverAt: (await findCutoverTime(database, driverId))?.toISOString() ?? null,
    payoutNumber: payoutNumber ? { ...payoutNumber, usableAt: payoutNumber.usableAt.toISOString() } : null,
  };
}

export function registerPayoutRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({ ...getDriverBalanceEndpoint, handler: ({ user }) => getBalanceView(database, user.id) });

  app.route({
    ...listPayoutsEndpoint,
    handler: async ({ user, query }) => {
      const { items, nextCursor } = await listPayouts(database, { ...query, userId: user.id });
      return { items: items.map((payout) => ({ ...payout, createdAt: payout.createdAt.toISOString() })), nextCursor };
    },
  });

  app.route({
    ...sendPayoutNumberCodeEndpoint,
    handler: ({ user, body }) => sendPayoutNumberCode(context, user.id, body.phone),
  });

  app.route({
    ...setPayoutNumberEndpoint,
    handler: async ({ user, body }) => {
      await setPayoutNumber(context, user.id, body);
      return getBalanceView(database, user.id);
    },
  });
}
