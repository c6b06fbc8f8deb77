import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

interface Refund {
  userId: string;
  /** The booking or pass purchase that is refunded. */
  subjectId: string;
  amountPesewas: number;
}

/**
 * The part of `amountPesewas` that returns as goodwill. Goodwill is spent last, so it is refunded first: the wallet is
 * then as it would be after a lower price.
 */
export async function getRefundedGoodwill(
  database: Database,
  { userId, subjectId, amountPesewas }: Refund,
): Promise<number> {
  const correctionIds = database.selectFrom('corrections').select('id').where('subjectId', '=', subjectId);
  const { unrefundedPesewas } = await database
    .selectFrom('ledgerTransactions')
    .select(
      sql<number>`coalesce(sum(spent_goodwill_pesewas - credited_goodwill_pesewas), 0)::integer`.as(
        'unrefundedPesewas',
      ),
    )
    .where('userId', '=', userId)
    // A purchase has the id of its posting. A booking is the cause of its debits, and a correction that of a refund.
    .where((builder) => builder('id', '=', subjectId).or('causeId', '=', subjectId).or('causeId', 'in', correctionIds))
    .executeTakeFirstOrThrow();
  return Math.min(amountPesewas, unrefundedPesewas);
}
