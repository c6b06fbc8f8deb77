import { sql, type Kysely } from 'kysely';

const createCorrections = sql`
  create table corrections (
    id uuid not null,
    user_id uuid not null references wallets,
    kind text not null check (kind in ('fareRefund', 'goodwill', 'passRefund', 'paymentCredit')),
    subject_id uuid not null,
    amount_pesewas integer not null check (amount_pesewas >= 0),
    driver_id uuid references drivers,
    reason text,
    created_at timestamptz not null,
    primary key (id, user_id)
  );
  create index on corrections (subject_id);
  create index on corrections (user_id);

  alter table booking_charges
    add column refunded_pesewas integer not null default 0 check (refunded_pesewas between 0 and amount_due_pesewas),
    add column is_bundle_ride_restored boolean not null default false;
  update booking_charges
  set refunded_pesewas = amount_due_pesewas, is_bundle_ride_restored = amount_due_pesewas = 0
  where refunded_at is not null;

  alter table wallets
    add column goodwill_pesewas integer not null default 0 check (goodwill_pesewas between 0 and balance_pesewas);

  alter table wallet_transactions
    drop constraint wallet_transactions_type_check,
    add check (type in ('topUp', 'fare', 'passPurchase', 'refund', 'goodwill', 'chargeback', 'debtPayment'));
`;

const createPassPurchases = sql`
  create table pass_purchases (
    id uuid primary key references ledger_transactions,
    sequence_number bigint generated always as identity,
    pass_id uuid not null references passes,
    terms jsonb not null,
    price_pesewas integer not null,
    unused_pesewas integer,
    refunded_pesewas integer not null default 0 check (refunded_pesewas between 0 and price_pesewas),
    withdrawn_at timestamptz,
    check ((withdrawn_at is null) = (unused_pesewas is null))
  );
  create index on pass_purchases (pass_id);

  -- The only record of a purchase's terms was its description: "10-ride bundle" or "7-day pass".
  insert into pass_purchases (id, pass_id, terms, price_pesewas)
  select activity.id, pass.id, jsonb_build_object('kind', terms.kind, size_key, size), -amount_pesewas
  from wallet_transactions as activity
  join (values ('%-ride bundle', 'bundle', 'rideCount'), ('%-day pass', 'pass', 'dayCount'))
    as terms (pattern, kind, size_key) on description like pattern and type = 'passPurchase'
  cross join lateral (select split_part(description, '-', 1)::integer as size) as sizes
  cross join lateral (
    select id from passes
    where user_id = activity.user_id and kind = terms.kind and created_at <= activity.created_at
      and (kind = 'pass' or ride_count = size)
    order by sequence_number desc
    limit 1
  ) as pass
  order by activity.sequence_number;
`;

const addChargebacks = sql`
  alter table payments add column campus_id uuid references campuses;
  update payments set campus_id = (select campus_id from users where id = user_id);
  create index on payments (campus_id, created_at);

  alter table payment_attempts
    add column paid_pesewas integer,
    add column credited_pesewas integer not null default 0,
    add column returned_pesewas integer not null default 0,
    add column charged_back_pesewas integer not null default 0
      check (charged_back_pesewas between 0 and credited_pesewas),
    add column is_disputed boolean not null default false;
  update payment_attempts set paid_pesewas = amount_pesewas, credited_pesewas = amount_pesewas
  from payments where payments.id = payment_id and status = 'succeeded';
`;

const createDebts = sql`
  alter table booking_charges
    drop constraint booking_charges_status_check,
    add check (status in ('pending', 'cashDue', 'paid', 'void', 'unpaid', 'waived'));

  create table debts (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    user_id uuid not null references wallets,
    campus_id uuid references campuses,
    booking_id uuid references bookings,
    gateway_reference uuid references payment_attempts,
    amount_pesewas integer not null check (amount_pesewas > 0),
    status text not null default 'open' check (status in ('open', 'disputed', 'paid', 'waived')),
    dispute_reason text,
    resolution_reason text,
    created_at timestamptz not null,
    disputed_at timestamptz,
    closed_at timestamptz,
    unique (booking_id, user_id),
    check ((booking_id is null) <> (gateway_reference is null)),
    check ((status in ('paid', 'waived')) = (closed_at is not null))
  );
  create index on debts (user_id);
  create unique index on debts (gateway_reference) where closed_at is null;
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createCorrections.execute(database);
  await createPassPurchases.execute(database);
  await addChargebacks.execute(database);
  await createDebts.execute(database);
}
