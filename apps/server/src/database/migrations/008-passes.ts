import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table passes (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      user_id uuid not null references wallets,
      campus_id uuid not null references campuses,
      product_id uuid not null references pass_products,
      kind text not null check (kind in ('bundle', 'pass')),
      ride_count integer,
      rides_left integer check (rides_left between 0 and ride_count),
      day_count integer,
      expires_at timestamptz,
      created_at timestamptz not null,
      check ((kind = 'bundle') = (ride_count is not null and rides_left is not null)),
      check ((kind = 'pass') = (day_count is not null and expires_at is not null))
    );
    create index on passes (user_id, sequence_number);

    create table pass_reservations (
      booking_id uuid not null,
      user_id uuid not null references wallets,
      pass_id uuid not null references passes,
      consumed_at timestamptz,
      primary key (booking_id, user_id)
    );
    create index on pass_reservations (pass_id) where consumed_at is null;
  `.execute(database);
}
