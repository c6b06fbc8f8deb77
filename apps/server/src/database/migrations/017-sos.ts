import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table sos_events (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      actor_type text not null check (actor_type in ('rider', 'driver')),
      actor_id uuid not null references users,
      campus_id uuid not null references campuses,
      booking_id uuid references bookings,
      position jsonb,
      details jsonb not null,
      contact_name text,
      contact_phone text,
      contact_sms_id uuid unique references sms_messages on delete set null,
      link_token text unique,
      was_composer_opened boolean not null,
      triggered_at timestamptz not null,
      marked_safe_at timestamptz
    );
    create index on sos_events (actor_id, sequence_number);
    create index on sos_events (triggered_at);
  `.execute(database);
}
