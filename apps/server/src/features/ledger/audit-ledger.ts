import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { DRIVER_ACCOUNTS } from '../../database/tables/wallet.ts';

/** Compares the one value of `totalQuery` with the sum of the ledger entries that match `entryFilter`. */
function buildTotalQuery(
  recordsName: string,
  totalQuery: RawBuilder<unknown>,
  entryFilter: RawBuilder<unknown>,
): RawBuilder<{ message: string }> {
  return sql`
    select format('%s total %s, but their entries sum to %s', ${recordsName}::text, records.total, entries.total)
      as message
    from (select coalesce((${totalQuery}), 0) as total) as records, (
      select coalesce(sum(amount_pesewas), 0) as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where ${entryFilter}
    ) as entries
    where records.total <> entries.total`;
}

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
    select format('driver %s has balance %s, but their entries sum to %s', driver_id, coalesce(balance_pesewas, 0),
      coalesce(total, 0)) as message
    from driver_balances
    full join (
      select owner_id as driver_id, sum(amount_pesewas) as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where account = any(${DRIVER_ACCOUNTS}) and not is_before_cutover
      group by owner_id
    ) as entries using (driver_id)
    where coalesce(balance_pesewas, 0) <> coalesce(total, 0)`,

  sql<{ message: string }>`
    select format('%s booking %s has fare %s, but %s was settled', status, id, expected, coalesce(total, 0)) as message
    from (
      -- Nobody pays the part of a pass cover that exceeds pass_seat_earnings_pesewas.
      select id, bookings.status, fare_pesewas - sum(greatest(0, pass_cover_pesewas - pass_seat_earnings_pesewas))
        as expected
      from bookings left join booking_charges on booking_id = id
      group by id
    ) as fares
    left join (
      select cause_id, sum(amount_pesewas) as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where type = 'fare' and account = 'driverEarnings'
      group by cause_id
    ) as settlements on cause_id = id
    where coalesce(total, 0) <> case when status = 'completed' then expected else 0 end`,

  sql<{ message: string }>`
    select format('booking %s has commission %s on %s, at %s basis points', id, sum(commission_pesewas),
      sum(gross_pesewas), commission_basis_points) as message
    from settled_charges join bookings on id = booking_id
    group by id, user_id
    having sum(commission_pesewas) <> sum(gross_pesewas) * commission_basis_points / 10000`,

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
      coalesce(refunded_pesewas, 0), booking_id, coalesce(total, 0)) as message
    from (select * from booking_charges where refunded_pesewas > 0) as refunded_charges
    full join (
      -- The cause of a refund from before the cutover is its booking.
      select coalesce(subject_id, cause_id) as booking_id, postings.user_id, -sum(entries.amount_pesewas) as total
      from ledger_transactions as postings
      join ledger_entries as entries on transaction_id = postings.id
      left join corrections on (corrections.id, corrections.user_id) = (cause_id, postings.user_id)
      where account in ('refundExpense', 'driverRefunds')
      group by 1, 2
    ) as refunds using (booking_id, user_id)
    where coalesce(total, 0) <> coalesce(refunded_pesewas, 0)`,

  sql<{ message: string }>`
    select format('%s charge %s has amount %s, but %s was credited', status, reference, credited_pesewas,
      coalesce(total, 0)) as message
    from payment_attempts
    left join (
      select cause_id, -amount_pesewas as total
      from ledger_transactions join ledger_entries on transaction_id = id
      where type = 'payment' and account = 'gateway'
    ) as credits on cause_id = reference
    where coalesce(total, 0) <> case when status = 'succeeded' then credited_pesewas else 0 end`,

  sql<{ message: string }>`
    select format('%s booking %s still reserves pass %s', status, id, pass_id) as message
    from pass_reservations
    join bookings on bookings.id = booking_id
    where ended_at is not null and (status <> 'completed' or consumed_at is null)`,

  buildTotalQuery(
    'unpaid refunds',
    sql`select sum(amount_pesewas - deducted_pesewas) from refunds_due where paid_at is null and payout_id is null`,
    sql`account = 'refundsDue'`,
  ),
  buildTotalQuery(
    'pending payouts',
    sql`select sum(amount_pesewas) from payouts where status = 'pending'`,
    sql`account = 'payoutsHeld'`,
  ),
  buildTotalQuery(
    'driver payouts',
    sql`select sum(case when method = 'manualReceipt' then amount_pesewas else -amount_pesewas end)
      from payouts where refund_due_id is null and status in ('pending', 'paid')`,
    sql`account = 'driverPayouts'`,
  ),
  buildTotalQuery(
    'chargebacks',
    sql`select sum(charged_back_pesewas) from payment_attempts`,
    sql`type = 'chargeback' and account = 'gateway'`,
  ),
  buildTotalQuery(
    'chargeback debts',
    sql`select -sum(amount_pesewas) from debts where gateway_reference is not null and closed_at is null`,
    sql`account = 'debts'`,
  ),
];

/** Returns a message for each violation, with amounts in pesewas. */
export async function auditLedger(database: Database): Promise<string[]> {
  const results = await Array.fromAsync(AUDIT_QUERIES, (query) => query.execute(database));
  return results.flatMap(({ rows }) => rows.map((row) => row.message));
}
