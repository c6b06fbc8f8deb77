import {
  creditRiderEndpoint,
  getRiderDetailsEndpoint,
  listRiderBookingsEndpoint,
  listRidersEndpoint,
  refundPassEndpoint,
  reinstateRiderEndpoint,
  releaseRiderPhoneEndpoint,
  resetRiderEmailEndpoint,
  resetRiderPhoneEndpoint,
  resolveDebtEndpoint,
  suspendRiderEndpoint,
} from '@campus-ride/domain/console/riders';
import { searchRecordsEndpoint } from '@campus-ride/domain/console/search';
import type { AppContext } from '../context.ts';
import { changeAccount, type AccountChange } from '../features/account-management/change-account.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { creditAccount, refundPassPurchase, resolveRiderDebt } from '../features/money-management/correct-balance.ts';
import type { AuthenticatedStaff } from '../features/staff/staff-sessions.ts';
import { getAccountInScope, listCampusAccounts, type ScopedAccount } from '../features/support/account-summaries.ts';
import { listPayerBookings } from '../features/support/booking-summaries.ts';
import { getRiderDetails } from '../features/support/get-rider-details.ts';
import { searchRecords } from '../features/support/search-records.ts';
import type { App } from '../http/fastify-app.ts';
import { runChangeOnce } from './run-change-once.ts';
import { runChange } from './run-change.ts';

function registerReadRoutes(app: App, context: AppContext): void {
  const { database } = context;

  async function openAccount(staff: AuthenticatedStaff, id: string): Promise<ScopedAccount> {
    const account = await getAccountInScope(database, id, staff);
    await recordAuditView(context, staff, { type: 'rider', id }, account.campusId);
    return account;
  }

  app.route({ ...searchRecordsEndpoint, handler: ({ staff, query }) => searchRecords(database, query.query, staff) });
  app.route({
    ...listRidersEndpoint,
    handler: ({ params, query }) => listCampusAccounts(database, params.campusId, query),
  });
  app.route({
    ...getRiderDetailsEndpoint,
    handler: async ({ staff, params }) => getRiderDetails(context, await openAccount(staff, params.id), staff),
  });
  app.route({
    ...listRiderBookingsEndpoint,
    handler: async ({ staff, params, query }) => {
      await openAccount(staff, params.id);
      return listPayerBookings(database, params.id, { ...query, campusIds: staff.campusIds });
    },
  });
}

function registerAccountRoutes(app: App, context: AppContext): void {
  function runAccountChange(
    { staff, params, body }: { staff: AuthenticatedStaff; params: { id: string }; body: { reason: string } },
    change: AccountChange,
  ): ReturnType<typeof runChange> {
    return runChange(context, (transaction) =>
      changeAccount(transaction, params.id, change, { actor: staff, reason: body.reason }),
    );
  }

  app.route({ ...suspendRiderEndpoint, handler: (request) => runAccountChange(request, { type: 'suspend' }) });
  app.route({ ...reinstateRiderEndpoint, handler: (request) => runAccountChange(request, { type: 'reinstate' }) });
  app.route({
    ...releaseRiderPhoneEndpoint,
    handler: (request) => runAccountChange(request, { type: 'releasePhone' }),
  });
  app.route({
    ...resetRiderPhoneEndpoint,
    handler: (request) => {
      const change = { type: 'resetPhone', phone: request.body.phone } as const;
      return runChangeOnce(context, request, (transaction, operatorRequest) =>
        changeAccount(transaction, request.params.id, change, operatorRequest),
      );
    },
  });
  app.route({
    ...resetRiderEmailEndpoint,
    handler: (request) => {
      const change = { type: 'resetEmail', email: request.body.email } as const;
      return runChangeOnce(context, request, (transaction, operatorRequest) =>
        changeAccount(transaction, request.params.id, change, operatorRequest),
      );
    },
  });
}

function registerBalanceRoutes(app: App, context: AppContext): void {
  app.route({
    ...creditRiderEndpoint,
    handler: ({ staff: actor, params, body }) =>
      runChange(context, (transaction) => creditAccount(transaction, { ...body, userId: params.id, actor })),
  });
  app.route({
    ...refundPassEndpoint,
    handler: ({ staff: actor, params, body }) =>
      runChange(context, (transaction) => refundPassPurchase(transaction, { ...body, purchaseId: params.id, actor })),
  });
  app.route({
    ...resolveDebtEndpoint,
    handler: (request) =>
      runChangeOnce(context, request, (transaction, operatorRequest) =>
        resolveRiderDebt(transaction, { ...request.body, ...operatorRequest, debtId: request.params.id }),
      ),
  });
}

export function registerRiderRoutes(app: App, context: AppContext): void {
  registerReadRoutes(app, context);
  registerAccountRoutes(app, context);
  registerBalanceRoutes(app, context);
}
