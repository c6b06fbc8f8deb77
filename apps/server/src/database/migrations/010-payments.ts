import { sql, type Kysely } from 'kysely';

const createTables = sql`
  create table payments (
    id uuid primary key,
    user_id uuid not null references wallets,
    amount_pesewas integer not null check (amount_pesewas > 0),
    pass_product jsonb,
    page_token text not null unique,
    return_target text not null check (return_target in ('native', 'web')),
    created_at timestamptz not null,
    expires_at timestamptz not null
  );
  create index on payments (user_id, expires_at);

  create table payment_attempts (
    reference uuid primary key default gen_random_uuid(),
    payment_id uuid not null references payments,
    attempt_number integer not null,
    network text not null check (network in ('mtn', 'telecel', 'at')),
    phone text,
    status text not null check (status in (
      'processing', 'awaitingApproval', 'awaitingCode', 'declined', 'mismatched', 'succeeded'
    )),
    message text,
    code_submission_count integer not null default 0,
    created_at timestamptz not null,
    polled_at timestamptz not null,
    reconcile_at timestamptz,
    unique (payment_id, attempt_number)
  );
  create index on payment_attempts (reconcile_at) where reconcile_at is not null;
`;

const createSettledChargesView = sql`
  create view settled_charges as
  select bookings.id as booking_id, bookings.campus_id, bookings.driver_id, ledger_transactions.user_id,
    bookings.ended_at as completed_at, bookings.drop_off ->> 'name' as destination_name,
    ledger_transactions.type, ledger_transactions.created_at as posted_at, amounts.*
  from bookings
  join ledger_transactions on ledger_transactions.cause_id = bookings.id
    and ledger_transactions.type in ('fare', 'debitReversal')
  cross join lateral (
    select
      coalesce(-sum(amount_pesewas) filter (where account = 'driverCash'), 0)::integer as cash_pesewas,
      -- A reversal credits refundsDue instead of a closed wallet.
      coalesce(-sum(amount_pesewas) filter (where account in ('wallet', 'refundsDue')), 0)::integer as wallet_pesewas,
      coalesce(-sum(amount_pesewas) filter (where account = 'passSales'), 0)::integer as pass_pesewas
    from ledger_entries
    where transaction_id = ledger_transactions.id
  ) as amounts
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables.execute(database);
  await createSettledChargesView.execute(database);
}
