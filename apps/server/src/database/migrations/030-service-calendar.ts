import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table campuses
      add column service_hours jsonb not null default '[]',
      add column pickup_capacity integer check (pickup_capacity > 0);

    create table service_closures (
      id uuid primary key default gen_random_uuid(),
      campus_id uuid not null references campuses,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      message text not null,
      check (starts_at < ends_at),
      unique (campus_id, ends_at, starts_at)
    );

    create table announcements (
      id uuid primary key default gen_random_uuid(),
      campus_id uuid not null references campuses,
      audience text not null check (audience in ('everyone', 'riders', 'drivers')),
      message text not null,
      created_at timestamptz not null,
      ends_at timestamptz not null,
      last_pushed_user_id uuid
    );
    create index announcements_by_campus on announcements (campus_id, ends_at);

    create index bookings_by_pickup_time on bookings ((coalesce(scheduled_for, created_at)))
      where ended_at is null and picked_up_at is null;
    create index bookings_by_schedule on bookings (campus_id, scheduled_for)
      where ended_at is null and scheduled_for is not null;
    create index routines_by_campus on routines (campus_id) where status = 'active';

    alter table routine_occurrences add column requested_at timestamptz;
    update routine_occurrences set requested_at = bookings.created_at from bookings where bookings.id = booking_id;
  `.execute(database);
}
