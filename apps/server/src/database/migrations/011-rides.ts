import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rides (
      id uuid primary key default gen_random_uuid(),
      driver_id uuid not null references drivers,
      campus_id uuid not null references campuses,
      vehicle_model text not null,
      vehicle_color text not null,
      plate text not null,
      version integer not null default 0,
      started_at timestamptz not null,
      ended_at timestamptz,
      operator_alerted_at timestamptz
    );
    create unique index rides_active_by_driver on rides (driver_id) where ended_at is null;
    create index rides_active_by_campus on rides (campus_id) where ended_at is null;
    create index rides_by_driver on rides (driver_id);

    alter table bookings add foreign key (ride_id) references rides;

    create table waypoints (
      booking_id uuid not null references bookings,
      kind text not null check (kind in ('pickup', 'dropOff')),
      ride_id uuid not null references rides,
      sequence_number integer not null,
      added_delay_seconds double precision not null check (added_delay_seconds >= 0),
      primary key (booking_id, kind),
      unique (ride_id, sequence_number)
    );
  `.execute(database);
}
