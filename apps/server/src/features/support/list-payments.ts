import { type PageQuery, type Page, buildPage } from '@campus-ride/domain/api/pagination';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { PaymentRow, PaymentAttemptRow } from '../../database/tables/payments.ts';
import { type CampusScope, buildScopeFilter } from '../campuses/campus-scope.ts';

export interface PaymentListing
  extends
    Pick<PaymentRow, 'id' | 'supportReference' | 'userId' | 'amountPesewas' | 'passProduct' | 'createdAt'>,
    Pick<PaymentAttemptRow, 'reference' | 'network' | 'status' | 'paidPesewas' | 'returnedPesewas' | 'isDisputed'> {
  payerName: string | null;
}

interface PaymentFilter extends CampusScope, PageQuery {
  id?: string;
  userId?: string;
  status?: PaymentAttemptRow['status'];
}

/** The payments that reached the gateway, newest first, each with its mismatched, successful or latest attempt. */
export async function listPayments(database: Database, filter: PaymentFilter): Promise<Page<PaymentListing>> {
  const { id, userId, status, cursor, limit } = filter;
  let query = database
    .selectFrom('payments')
    .innerJoin('users', 'users.id', 'payments.userId')
    .innerJoinLateral(
      (builder) =>
        builder
          .selectFrom('paymentAttempts')
          .select(['reference', 'network', 'status', 'paidPesewas', 'returnedPesewas', 'isDisputed'])
          .whereRef('paymentId', '=', 'payments.id')
          .orderBy(sql`status <> 'mismatched'`)
          .orderBy(sql`status <> 'succeeded'`)
          .orderBy('attemptNumber', 'desc')
          .limit(1)
          .as('attempt'),
      (join) => join.onTrue(),
    )
    .selectAll('attempt')
    .select([
      'payments.id',
      'supportReference',
      'userId',
      'amountPesewas',
      'passProduct',
      'payments.createdAt',
      'users.name as payerName',
    ])
    .where((builder) => builder.and({ 'payments.id': id, userId, status }))
    .where(buildScopeFilter(filter, 'payments.campusId'))
    .orderBy('payments.createdAt', 'desc')
    .orderBy('payments.id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    query = query.where(
      sql<boolean>`(payments.created_at, payments.id) < (select created_at, id from payments where id = ${cursor})`,
    );
  }
  return buildPage(await query.execute(), limit);
}
