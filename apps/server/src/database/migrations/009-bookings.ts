import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table bookings (
      id uuid primary key,
      rider_id uuid not null references users,
      campus_id uuid not null references campuses,
      status text not null default 'requested'
        check (status in ('requested', 'matched', 'driverArriving', 'onTrip', 'completed', 'cancelled', 'noDriver')),
      version integer not null default 1,
      pickup jsonb not null,
      pickup_label text,
      drop_off jsonb not null,
      drop_off_label text,
      distance_meters integer not null check (distance_meters > 0),
      duration_seconds integer not null,
      route_polyline text not null,
      tariff jsonb not null,
      seat_count integer not null check (seat_count between 1 and 4),
      is_shared boolean not null,
      base_fare_pesewas integer not null,
      fare_pesewas integer not null check (fare_pesewas between 0 and base_fare_pesewas),
      discount_kind text check (discount_kind in ('advance', 'wallet')),
      pickup_code text not null,
      guest_name text,
      guest_phone text,
      routine_id uuid,
      is_group boolean not null default false,
      is_awaiting_group boolean not null default false,
      late_rider_ids uuid[] not null default '{}',
      driver_id uuid references users,
      ride_id uuid,
      match_kind text check (match_kind in ('pooled', 'ownCar')),
      rematch_count integer not null default 0,
      cancellation_reason text,
      created_at timestamptz not null,
      scheduled_for timestamptz,
      reminded_at timestamptz,
      warned_at timestamptz,
      search_started_at timestamptz,
      search_deadline_at timestamptz,
      arrived_at timestamptz,
      picked_up_at timestamptz,
      ended_at timestamptz,
      end_position jsonb,
      check (not (is_shared and seat_count = 4)),
      check ((guest_name is null) = (guest_phone is null)),
      check (status not in ('matched', 'driverArriving', 'onTrip', 'completed') or driver_id is not null),
      check ((status in ('completed', 'cancelled', 'noDriver')) = (ended_at is not null)),
      check ((status = 'cancelled') = (cancellation_reason is not null))
    );
    create index bookings_by_rider on bookings (rider_id);
    create index bookings_by_driver on bookings (driver_id, ended_at) where driver_id is not null;
    create index bookings_by_campus on bookings (campus_id, ended_at);
    create index bookings_by_ride on bookings (ride_id) where ride_id is not null;

    create table booking_events (
      id bigint generated always as identity primary key,
      booking_id uuid not null references bookings,
      type text not null,
      status text not null,
      driver_id uuid references users,
      created_at timestamptz not null
    );
    create index booking_events_by_booking on booking_events (booking_id);

    create table booking_charges (
      booking_id uuid not null references bookings,
      user_id uuid not null references users,
      charge_id uuid not null default gen_random_uuid(),
      status text not null default 'pending' check (status in ('pending', 'cashDue', 'paid', 'void')),
      payment_method text not null check (payment_method in ('wallet', 'cash', 'pass')),
      remainder_method text not null check (remainder_method in ('wallet', 'cash')),
      share_pesewas integer not null,
      pass_cover_pesewas integer not null check (pass_cover_pesewas between 0 and share_pesewas),
      amount_due_pesewas integer not null generated always as (share_pesewas - pass_cover_pesewas) stored,
      is_cash_fallback boolean not null default false,
      wallet_balance_after_pesewas integer,
      closed_at timestamptz,
      refunded_at timestamptz,
      primary key (booking_id, user_id),
      check (payment_method = 'pass' or (payment_method = remainder_method and pass_cover_pesewas = 0)),
      check ((status = 'pending') = (closed_at is null))
    );
    create index booking_charges_by_user on booking_charges (user_id, closed_at, booking_id);
    create index booking_charges_with_cash_due on booking_charges (booking_id) where status = 'cashDue';

    create table booking_ratings (
      booking_id uuid not null,
      user_id uuid not null,
      star_count integer not null check (star_count between 1 and 5),
      created_at timestamptz not null,
      primary key (booking_id, user_id),
      foreign key (booking_id, user_id) references booking_charges
    );

    create table problem_reports (
      id uuid primary key,
      booking_id uuid not null references bookings,
      user_id uuid not null references users,
      category text not null,
      description text not null,
      created_at timestamptz not null
    );
    create index problem_reports_by_time on problem_reports (created_at);
    create index problem_reports_by_user on problem_reports (user_id, created_at);
  `.execute(database);
}
