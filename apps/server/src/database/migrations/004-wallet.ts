import { sql, type Kysely } from 'kysely';

const createTables = sql`
  create table wallets (
    user_id uuid primary key references users,
    balance_pesewas integer not null default 0 check (balance_pesewas >= 0),
    closed_at timestamptz,
    check (closed_at is null or balance_pesewas = 0)
  );

  create table ledger_transactions (
    id uuid primary key default gen_random_uuid(),
    type text not null check (type in (
      'payment', 'fare', 'debitReversal', 'passPurchase', 'refund', 'walletClosure', 'payout'
    )),
    user_id uuid not null references wallets,
    cause_id uuid not null,
    created_at timestamptz not null,
    unique (cause_id, type, user_id)
  );

  create table ledger_entries (
    transaction_id uuid not null references ledger_transactions,
    account text not null check (account in (
      'wallet', 'gateway', 'passSales', 'driverEarnings', 'driverCash', 'refundExpense', 'refundsDue', 'payouts'
    )),
    owner_id uuid,
    amount_pesewas integer not null check (amount_pesewas <> 0),
    primary key (transaction_id, account),
    check ((account in ('wallet', 'driverEarnings', 'driverCash')) = (owner_id is not null))
  );

  create table wallet_transactions (
    id uuid primary key references ledger_transactions,
    sequence_number bigint generated always as identity,
    user_id uuid not null references wallets,
    type text not null check (type in ('topUp', 'fare', 'passPurchase', 'refund')),
    amount_pesewas integer not null,
    description text not null,
    network text check (network in ('mtn', 'telecel', 'at')),
    booking_id uuid,
    created_at timestamptz not null
  );
  create index on wallet_transactions (user_id, sequence_number);

  create table refunds_due (
    id uuid primary key references ledger_transactions,
    user_id uuid not null references wallets,
    amount_pesewas integer not null check (amount_pesewas > 0),
    payout_phone text,
    gateway_reference uuid,
    created_at timestamptz not null,
    paid_at timestamptz
  );
  create index on refunds_due (created_at) where paid_at is null;
`;

const createLedgerTriggers = sql`
  create function reject_ledger_change() returns trigger language plpgsql as $$
  begin
    raise exception '% is append-only', tg_table_name;
  end $$;

  create trigger append_only before update or delete or truncate on ledger_transactions
    execute function reject_ledger_change();
  create trigger append_only before update or delete or truncate on ledger_entries
    execute function reject_ledger_change();

  create function reject_unbalanced_entries() returns trigger language plpgsql as $$
  begin
    if exists (select from inserted_entries group by transaction_id having sum(amount_pesewas) <> 0) then
      raise exception 'the entries of a ledger transaction must sum to zero';
    end if;
    return null;
  end $$;

  create trigger sum_to_zero after insert on ledger_entries referencing new table as inserted_entries
    execute function reject_unbalanced_entries();
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables.execute(database);
  await createLedgerTriggers.execute(database);
}
