import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table drivers (
      user_id uuid primary key references users,
      campus_id uuid not null references campuses,
      vehicle_model text not null,
      vehicle_color text not null,
      plate text not null,
      seat_capacity integer not null default 4 check (seat_capacity > 0),
      rating_sum integer not null default 0,
      rating_count integer not null default 0,
      state_version integer not null default 1,
      on_duty_since timestamptz,
      suggested_stop_id uuid references stops,
      suspended_at timestamptz,
      payout_phone text,
      created_at timestamptz not null,
      check (suspended_at is null or on_duty_since is null)
    );
    create index drivers_on_duty on drivers (campus_id) where on_duty_since is not null;

    -- Each row is rewritten every few seconds. Free page space and no secondary index keep those updates heap-only.
    create table driver_positions (
      driver_id uuid primary key references drivers,
      marker_id text not null default left(gen_random_uuid()::text, 8),
      lat double precision not null,
      lng double precision not null,
      heading_degrees smallint,
      is_accurate boolean not null,
      recorded_at timestamptz not null,
      reported_at timestamptz not null
    ) with (fillfactor = 50);
  `.execute(database);
}
