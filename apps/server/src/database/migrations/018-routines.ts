import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table routines (
      id uuid primary key,
      rider_id uuid not null references users,
      campus_id uuid not null references campuses,
      status text not null default 'active' check (status in ('active', 'paused')),
      pickup jsonb not null,
      drop_off jsonb not null,
      seat_count integer not null check (seat_count between 1 and 4),
      is_shared boolean not null,
      time text not null,
      weekdays integer[] not null check (cardinality(weekdays) > 0 and weekdays <@ '{1,2,3,4,5,6,7}'),
      end_date text,
      payment_method text not null check (payment_method in ('wallet', 'cash', 'pass')),
      remainder_method text not null check (remainder_method in ('wallet', 'cash')),
      activated_at timestamptz not null,
      next_run_at timestamptz,
      check (status = 'active' or next_run_at is null)
    );
    create index routines_by_rider on routines (rider_id);
    create index routines_by_next_run on routines (next_run_at);

    create table routine_occurrences (
      routine_id uuid not null references routines on delete cascade,
      date text not null,
      outcome text not null check (outcome in ('booked', 'skipped', 'failed')),
      booking_id uuid unique references bookings,
      primary key (routine_id, date),
      check ((outcome = 'booked') = (booking_id is not null))
    );

    alter table bookings add foreign key (routine_id) references routines on delete set null;
    create index bookings_by_routine on bookings (routine_id, ended_at) where routine_id is not null;
  `.execute(database);
}
