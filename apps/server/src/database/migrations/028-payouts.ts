import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table payout_numbers (
      driver_id uuid primary key references drivers,
      phone text not null,
      network text not null check (network in ('mtn', 'telecel', 'at')),
      usable_at timestamptz not null
    );

    create table payouts (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      user_id uuid not null references wallets,
      campus_id uuid references campuses,
      refund_due_id uuid references refunds_due,
      method text not null check (method in ('transfer', 'manualPayment', 'manualReceipt')),
      status text not null check (status in ('pending', 'paid', 'failed', 'reversed')),
      amount_pesewas integer not null check (amount_pesewas > 0),
      phone text,
      network text check (network in ('mtn', 'telecel', 'at')),
      note text,
      created_at timestamptz not null,
      reconcile_at timestamptz,
      check ((method = 'transfer') = (network is not null)),
      check (method = 'transfer' or status = 'paid'),
      check (status <> 'pending' or (phone is not null and reconcile_at is not null))
    );
    create index on payouts (user_id, sequence_number);
    create index on payouts (campus_id, sequence_number);
    create index on payouts (reconcile_at) where reconcile_at is not null;

    alter table refunds_due
      add column is_phone_verified boolean not null default false,
      add column goodwill_pesewas integer not null default 0,
      add column deducted_pesewas integer not null default 0 check (deducted_pesewas between 0 and amount_pesewas),
      add column payout_id uuid references payouts;
    create index on refunds_due (user_id);
  `.execute(database);
}
