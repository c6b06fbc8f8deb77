import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table drivers add column missed_offer_count integer not null default 0;

    alter table offers
      add column created_at timestamptz,
      add column expected_pickup_at timestamptz,
      add column rider_cancelled_at timestamptz;
    create index offers_by_rider_cancellation on offers (rider_cancelled_at) where rider_cancelled_at is not null;
  `.execute(database);
}
