import { ApiError } from '@campus-ride/domain/api/api-error';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { PassPurchaseRow } from '../../database/tables/passes.ts';

export interface StoredPassPurchase extends PassPurchaseRow {
  userId: string;
  campusId: string;
  createdAt: Date;
  ridesLeft: number | null;
  expiresAt: Date | null;
  /** The days that later purchases added to the same pass. They are used after this purchase's days. */
  laterDayCount: number;
}

interface UnusedPart {
  /** 0 for a bundle. */
  durationMs: number;
  valuePesewas: number;
}

/** Newest first. The `causeId` of a mobile money purchase is its gateway reference. */
export function listPassPurchases(
  database: Database,
  filter: { id: string } | { userId: string } | { causeId: string; type: 'payment' },
): Promise<StoredPassPurchase[]> {
  const postings = database
    .selectFrom('ledgerTransactions')
    .selectAll()
    .where((builder) => builder.and(filter));
  return database
    .selectFrom('passPurchases')
    .innerJoin(postings.as('postings'), 'postings.id', 'passPurchases.id')
    .innerJoin('passes', 'passes.id', 'passId')
    .selectAll('passPurchases')
    .select(['passes.userId', 'passes.campusId', 'postings.createdAt', 'ridesLeft', 'expiresAt'])
    .select(
      sql<number>`(
        select coalesce(sum((terms ->> 'dayCount')::integer), 0)::integer from pass_purchases as later
        where pass_id = passes.id and withdrawn_at is null and later.sequence_number > pass_purchases.sequence_number
      )`.as('laterDayCount'),
    )
    .orderBy('passPurchases.sequenceNumber', 'desc')
    .execute();
}

export async function getPassPurchase(database: Database, id: string): Promise<StoredPassPurchase> {
  const [purchase] = await listPassPurchases(database, { id });
  if (!purchase) throw new ApiError('NOT_FOUND', `pass purchase ${id} does not exist`);
  return purchase;
}

/** Values the remaining rides or days in proportion to the price. A day that has started counts as unused. */
export function calculateUnusedPart(purchase: StoredPassPurchase, now: Date): UnusedPart {
  const { terms, pricePesewas, ridesLeft, expiresAt, laterDayCount } = purchase;
  if (purchase.withdrawnAt) return { durationMs: 0, valuePesewas: 0 };
  if (terms.kind === 'bundle') {
    return { durationMs: 0, valuePesewas: Math.floor((pricePesewas * (ridesLeft ?? 0)) / terms.rideCount) };
  }

  const remainingMs = (expiresAt ?? now).getTime() - now.getTime() - laterDayCount * DAY_MS;
  const durationMs = Math.max(0, Math.min(remainingMs, terms.dayCount * DAY_MS));
  return { durationMs, valuePesewas: Math.floor((pricePesewas * Math.ceil(durationMs / DAY_MS)) / terms.dayCount) };
}

export async function addPassRefund(database: Database, purchaseId: string, amountPesewas: number): Promise<void> {
  await database
    .updateTable('passPurchases')
    .set((builder) => ({ refundedPesewas: builder('refundedPesewas', '+', amountPesewas) }))
    .where('id', '=', purchaseId)
    .execute();
}

/** True if the booking used a pass whose refund also paid for rides that had been taken. */
export async function isCoveredByPassRefund(
  database: Database,
  charge: { bookingId: string; userId: string },
): Promise<boolean> {
  const purchase = await database
    .selectFrom('passReservations')
    .innerJoin('passPurchases', 'passPurchases.passId', 'passReservations.passId')
    .select('id')
    .where('bookingId', '=', charge.bookingId)
    .where('userId', '=', charge.userId)
    .whereRef('refundedPesewas', '>', 'unusedPesewas')
    .executeTakeFirst();
  return purchase !== undefined;
}
