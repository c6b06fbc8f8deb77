import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** Each query selects one message per violation. It is one statement, so concurrent writes cannot fail it. */
const AUDIT_QUERIES = [
  sql<{ message: string }>`
    select format('entries of transaction %s sum to %s, expected 0', transaction_id, sum(amount_pesewas)) as message
    from ledger_entries
    group by transaction_id
    having sum(amount_pesewas) <> 0`,

  sql<{ message: string }>`
    select format('wallet %s has balance %s, but its entries sum to %s', user_id, balance_pesewas, coalesce(total, 0))
      as message
    from wallets
    left join (
      select owner_id, sum(amount_pesewas) as total from ledger_entries where account = 'wallet' group by owner_id
    ) as entries on owner_id = user_id
    where balance_pesewas <> coalesce(total, 0)`,

  sql<{ message: string }>`
    select format('%s booking %s has fare %s, but %s was settled', status, id, fare_pesewas, coalesce(total, 0))
      as message
    from bookings
    left join (
      select cause_id, sum(amount_pesewas) as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where type = 'fare' and account = 'driverEarnings'
      group by cause_id
    ) as settlements on cause_id = id
    where coalesce(total, 0) <> case when status = 'completed' then fare_pesewas else 0 end`,

  sql<{ message: string }>`
    select format('user %s pays %s by %s for booking %s, but %s was debited', user_id, amount_due_pesewas,
      remainder_method, booking_id, total) as message
    from booking_charges
    join (
      select booking_id, user_id, sum(wallet_pesewas) as total from settled_charges group by booking_id, user_id
    ) as debits using (booking_id, user_id)
    where total <> case when remainder_method = 'wallet' then amount_due_pesewas else 0 end`,

  sql<{ message: string }>`
    select format('user %s has a refund of %s for booking %s, but %s was refunded', user_id,
      coalesce(amount_due_pesewas, 0), booking_id, coalesce(total, 0)) as message
    from (select * from booking_charges where refunded_at is not null) as refunded_charges
    full join (
      select cause_id as booking_id, user_id, -amount_pesewas as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where account = 'refundExpense'
    ) as refunds using (booking_id, user_id)
    where coalesce(total, 0) <> coalesce(amount_due_pesewas, 0)`,

  sql<{ message: string }>`
    select format('%s charge %s has amount %s, but %s was credited', status, reference, amount_pesewas,
      coalesce(total, 0)) as message
    from payment_attempts
    join payments on payments.id = payment_id
    left join (
      select cause_id, -amount_pesewas as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where type = 'payment' and account = 'gateway'
    ) as credits on cause_id = reference
    where coalesce(total, 0) <> case when status = 'succeeded' then amount_pesewas else 0 end`,

  sql<{ message: string }>`
    select format('%s booking %s still reserves pass %s', status, id, pass_id) as message
    from pass_reservations
    join bookings on bookings.id = booking_id
    where ended_at is not null and (status <> 'completed' or consumed_at is null)`,

  sql<{ message: string }>`
    select format('unpaid refunds total %s, but their entries sum to %s', refunds.total, entries.total) as message
    from (select coalesce(sum(amount_pesewas), 0) as total from refunds_due where paid_at is null) as refunds,
      (select coalesce(sum(amount_pesewas), 0) as total from ledger_entries where account = 'refundsDue') as entries
    where refunds.total <> entries.total`,
];

/** Returns a message for each violation, with amounts in pesewas. */
export async function auditLedger(database: Database): Promise<string[]> {
  const results = await Array.fromAsync(AUDIT_QUERIES, (query) => query.execute(database));
  return results.flatMap(({ rows }) => rows.map((row) => row.message));
}
