import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table driver_searches (
      booking_id uuid primary key references bookings,
      campus_id uuid not null references campuses,
      next_attempt_at timestamptz not null
    );
    create index driver_searches_by_campus on driver_searches (campus_id);

    create table offers (
      id uuid primary key default gen_random_uuid(),
      booking_id uuid not null references bookings,
      driver_id uuid not null references drivers,
      status text not null default 'open'
        check (status in ('open', 'accepted', 'declined', 'expired', 'withdrawn', 'cancelled')),
      expires_at timestamptz not null
    );
    create unique index offers_open_by_driver on offers (driver_id) where status = 'open';
    create unique index offers_open_by_booking on offers (booking_id) where status = 'open';
    create index offers_by_booking on offers (booking_id);

    create index bookings_by_search_time on bookings (campus_id, search_started_at) where search_started_at is not null;
  `.execute(database);
}
