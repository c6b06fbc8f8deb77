import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table booking_messages (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      kind text not null check (kind in ('message', 'pickupNote')),
      booking_id uuid not null references bookings,
      ride_id uuid references rides,
      sender_id uuid not null references users,
      sender_role text not null check (sender_role in ('rider', 'driver')),
      text text not null,
      written_at timestamptz not null,
      check ((kind = 'message') = (ride_id is not null))
    );
    create index booking_messages_by_booking on booking_messages (booking_id);
    create index booking_messages_by_sender on booking_messages (sender_id);
    create index booking_messages_by_ride on booking_messages (ride_id);
    create index booking_messages_by_time on booking_messages (written_at);
    create unique index one_pickup_note_per_booking on booking_messages (booking_id) where kind = 'pickupNote';

    create table incident_messages (
      incident_id uuid not null references incidents on delete cascade,
      sequence_number bigint not null,
      kind text not null,
      sender_id uuid not null,
      sender_role text not null,
      sender_name text,
      text text not null,
      written_at timestamptz not null,
      primary key (incident_id, sequence_number)
    );

    alter table booking_ratings add reason text;
  `.execute(database);
}
