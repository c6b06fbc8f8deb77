import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table campuses (
      id uuid primary key default gen_random_uuid(),
      slug text not null unique,
      name text not null,
      version integer not null default 1,
      is_live boolean not null,
      boundary jsonb not null,
      short_max_meters integer not null check (short_max_meters > 0),
      max_detour_seconds integer not null check (max_detour_seconds >= 0),
      advance_discount_minutes integer not null check (advance_discount_minutes >= 0),
      operator_sms_number text not null,
      off_campus_seat_price_pesewas integer not null check (off_campus_seat_price_pesewas > 0),
      off_campus_min_seat_count integer not null check (off_campus_min_seat_count > 0)
    );

    create table fare_tables (
      campus_id uuid not null references campuses,
      band text not null check (band in ('short', 'long')),
      shared_solo_pesewas integer not null check (shared_solo_pesewas > 0),
      shared_party_pesewas integer not null check (shared_party_pesewas > 0),
      own_car_pesewas integer not null check (own_car_pesewas > 0),
      discounted_pesewas integer not null check (discounted_pesewas between 1 and shared_solo_pesewas),
      primary key (campus_id, band)
    );

    create table stops (
      id uuid primary key default gen_random_uuid(),
      campus_id uuid not null references campuses,
      name_key text not null,
      name text not null,
      category text not null check (category in ('residence', 'academic', 'service', 'other')),
      road_name text,
      lat double precision not null,
      lng double precision not null,
      is_active boolean not null,
      unique (campus_id, name_key)
    );

    create table pass_products (
      id uuid primary key default gen_random_uuid(),
      campus_id uuid not null references campuses,
      slug text not null,
      kind text not null check (kind in ('bundle', 'pass')),
      ride_count integer check (ride_count > 0),
      day_count integer check (day_count > 0),
      price_pesewas integer not null check (price_pesewas > 0),
      is_active boolean not null,
      unique (campus_id, slug),
      check ((kind = 'bundle') = (ride_count is not null)),
      check ((kind = 'pass') = (day_count is not null))
    );

    create table road_networks (
      campus_id uuid primary key references campuses,
      network json not null
    );

    create table campus_maps (
      campus_id uuid primary key references campuses,
      roads json not null,
      parks text[] not null,
      water text[] not null,
      buildings text[] not null
    );
  `.execute(database);
}
