import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table bookings
      add column stall_status text check (stall_status in ('driverPrompted', 'riderNotified')),
      add column is_arrival_verified boolean not null default false,
      add column no_show_allowed_at timestamptz,
      add column drop_off_outcome text check (drop_off_outcome in ('atDestination', 'early', 'unverified')),
      add column end_location_text text;
    update bookings set no_show_allowed_at = greatest(arrived_at + interval '3 minutes', scheduled_for)
      where arrived_at is not null and ended_at is null;

    alter table drivers add column duty_session_id uuid references sessions on delete set null;
    create index drivers_by_duty_session on drivers (duty_session_id);

    alter table rides add column leg_started_at timestamptz;

    create table ride_positions (
      ride_id uuid not null references rides,
      recorded_at timestamptz not null,
      lat double precision not null,
      lng double precision not null,
      accuracy_meters double precision,
      primary key (ride_id, recorded_at)
    );
    create index ride_positions_by_time on ride_positions (recorded_at);

    create table ride_checks (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      booking_id uuid not null references bookings,
      reason text not null,
      created_at timestamptz not null,
      answered_at timestamptz,
      incident_id uuid references incidents on delete set null,
      is_help_requested boolean not null default false,
      is_guest_sms_queued boolean not null default false
    );
    create index ride_checks_by_booking on ride_checks (booking_id, sequence_number);
    create index ride_checks_by_incident on ride_checks (incident_id);

    create table booking_removals (
      id uuid primary key default gen_random_uuid(),
      driver_id uuid not null references drivers,
      booking_id uuid not null references bookings,
      cause text not null,
      created_at timestamptz not null
    );
    create index booking_removals_by_driver on booking_removals (driver_id);

    create table breakdown_reports (
      driver_id uuid not null references drivers,
      booking_id uuid not null references bookings,
      created_at timestamptz not null,
      primary key (driver_id, booking_id)
    );
  `.execute(database);
}
